import {isEmpty} from 'lodash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {FormScreen} from '../../components/form/FormScreen';
import {ProfileFields, useProfileForm} from '../../components/profile/ProfileFields';
import {useAthlete} from '../../hooks/useAthlete';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import type {RootScreenProps} from '../../navigation/types';
import {useUpdateUser} from '../../queries/users';
import {pickChangedFields} from './profileChanges';
import {ProfilePhotoCard} from './ProfilePhotoCard';

export function EditProfileScreen({navigation}: RootScreenProps<'EditProfile'>) {
  const {t} = useTranslation();
  // Fixed at mount, so that saving does not undo an edit that arrives from another phone.
  const [initialProfile] = useState(useAthlete());
  const updateUser = useUpdateUser();
  const form = useProfileForm(initialProfile, profile => {
    const changes = pickChangedFields(initialProfile, profile);
    if (!isEmpty(changes)) {
      updateUser(changes);
    }
    navigation.goBack();
  });
  useDiscardGuard(form.dirty && !form.isSubmitting);
  return (
    <FormScreen title={t('editProfile.title')} form={form} submitLabel={t('common.save')}>
      <ProfilePhotoCard />
      <ProfileFields form={form} />
    </FormScreen>
  );
}
