import {useTranslation} from 'react-i18next';

import {Button, IconButton} from '../../components/Button';
import {Logo} from '../../components/Logo';
import {ProfileFields, useProfileForm} from '../../components/profile/ProfileFields';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {CardSkeleton} from '../../components/Skeleton';
import type {User} from '../../domain/athlete';
import {useCurrentUserQuery, useUpdateUser} from '../../hooks/useAthlete';
import {useSignOut} from '../../hooks/useSignOut';

function ProfileSetupForm({user}: {user: User}) {
  const {t} = useTranslation();
  const form = useProfileForm(user, useUpdateUser());
  return (
    <>
      <ProfileFields form={form} />
      <Button
        label={t('common.continue')}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
}

/** Also shows the loading and error states of the first profile download after sign-in. */
export function ProfileSetupScreen() {
  const {t} = useTranslation();
  const userQuery = useCurrentUserQuery();
  const signOut = useSignOut();
  return (
    <Screen
      kind="plain"
      title={userQuery.data ? t('profile.setupTitle') : <Logo />}
      actions={
        <IconButton icon="logout" label={t('signOut.action')} variant="onDark" onPress={signOut} />
      }>
      <QueryBoundary query={userQuery} skeleton={<CardSkeleton />}>
        {user => <ProfileSetupForm user={user} />}
      </QueryBoundary>
    </Screen>
  );
}
