import {useTranslation} from 'react-i18next';

import {useRuntime, useServices} from '../core/contexts';
import {showErrorMessage} from '../core/toast';
import {countUnsyncedWorkouts} from '../services/database/workoutQueries';
import {useConfirmation} from './useConfirmation';

/** Returns a function that asks first, and warns about workouts that exist only on this phone. */
export function useSignOut(): () => Promise<void> {
  const {t} = useTranslation();
  const {auth} = useRuntime();
  const {database, recorder} = useServices();
  const requestConfirmation = useConfirmation();

  return async () => {
    if (recorder.store.getState()) {
      showErrorMessage(t('signOut.recordingInProgress'));
      return;
    }
    const unsyncedCount = await countUnsyncedWorkouts(database);
    const isConfirmed = await requestConfirmation({
      title: t('signOut.title'),
      message:
        unsyncedCount > 0 ? t('signOut.unsynced', {count: unsyncedCount}) : t('signOut.synced'),
      confirmLabel: t('signOut.action'),
      isDestructive: unsyncedCount > 0,
    });
    if (isConfirmed) {
      await auth.signOut();
    }
  };
}
