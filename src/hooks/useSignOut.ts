import {compact} from 'lodash';
import {useTranslation} from 'react-i18next';

import {useRuntime, useServices} from '../core/contexts';
import {showErrorMessage} from '../core/toast';
import {listQueuedRequests} from '../queries/requestQueue';
import {findCachedUser} from '../queries/users';
import type {ApiRequest} from '../services/api/requests';
import {buildWithdrawalRequests} from '../services/auth/unsentChanges';
import {listPendingPhotos} from '../services/database/photoQueries';
import {countUnsyncedWorkouts} from '../services/database/workoutQueries';
import {useConfirmation} from './useConfirmation';

/** Returns a function that asks first, and warns about whatever has not reached the server. */
export function useSignOut(): () => Promise<void> {
  const {t} = useTranslation();
  const {auth} = useRuntime();
  const {adapters, database, queryClient, recorder} = useServices();
  const requestConfirmation = useConfirmation();

  async function listUnsentRequests(): Promise<ApiRequest[]> {
    const requests = await buildWithdrawalRequests(database, adapters.clock.getTimeMs());
    return [...requests, ...listQueuedRequests(queryClient)];
  }

  return async () => {
    if (recorder.store.getState()) {
      showErrorMessage(t('signOut.recordingInProgress'));
      return;
    }
    const unsyncedCount = await countUnsyncedWorkouts(database);
    const photoCount = (await listPendingPhotos(database)).length;
    const warnings = compact([
      findCachedUser(queryClient)?.emailStatus === 'claimed' && t('email.signOutWarning'),
      unsyncedCount > 0 && t('signOut.unsynced', {count: unsyncedCount}),
      photoCount > 0 && t('photos.signOutWarning', {count: photoCount}),
      (await listUnsentRequests()).length > 0 && t('account.unsentChanges'),
    ]);
    const isConfirmed = await requestConfirmation({
      title: t('signOut.title'),
      message: warnings.join('\n\n') || t('signOut.synced'),
      confirmLabel: t('signOut.action'),
      isDestructive: warnings.length > 0,
    });
    if (isConfirmed) {
      await auth.signOut(await listUnsentRequests());
    }
  };
}
