import {useTranslation} from 'react-i18next';

import {IconButton} from '../../components/Button';
import {FormScreen} from '../../components/form/FormScreen';
import {Logo} from '../../components/Logo';
import {ProfileFields, useProfileForm} from '../../components/profile/ProfileFields';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {CardSkeleton} from '../../components/Skeleton';
import type {User} from '../../domain/athlete';
import {usePreferences} from '../../hooks/usePreferences';
import {useSignOut} from '../../hooks/useSignOut';
import {useCurrentUserQuery, useUpdateUser} from '../../queries/users';

function SignOutButton() {
  const {t} = useTranslation();
  const signOut = useSignOut();
  return (
    <IconButton icon="logout" label={t('signOut.action')} variant="onDark" onPress={signOut} />
  );
}

function ProfileSetupForm({user}: {user: User}) {
  const {t} = useTranslation();
  const updateUser = useUpdateUser();
  const [, updatePreferences] = usePreferences();
  const form = useProfileForm(user, profile => {
    updatePreferences({isGoalPending: true});
    updateUser(profile);
  });
  return (
    <FormScreen
      kind="plain"
      title={t('profile.setupTitle')}
      actions={<SignOutButton />}
      form={form}
      submitLabel={t('common.continue')}>
      <ProfileFields form={form} />
    </FormScreen>
  );
}

/** Also shows the loading and error states of the first profile download after sign-in. */
export function ProfileSetupScreen() {
  const userQuery = useCurrentUserQuery();
  return userQuery.data ? (
    <ProfileSetupForm user={userQuery.data} />
  ) : (
    <Screen kind="plain" title={<Logo />} actions={<SignOutButton />}>
      <QueryBoundary query={userQuery} skeleton={<CardSkeleton />}>
        {() => null}
      </QueryBoundary>
    </Screen>
  );
}
