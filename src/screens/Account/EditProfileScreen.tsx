import {isEmpty} from 'lodash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {FormError} from '../../components/form/FormError';
import {ProfileFields, useProfileForm} from '../../components/profile/ProfileFields';
import {Screen} from '../../components/Screen';
import {useAthlete, useUpdateUser} from '../../hooks/useAthlete';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import type {RootScreenProps} from '../../navigation/types';
import {pickChangedFields} from './profileChanges';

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
    <Screen
      title={t('editProfile.title')}
      footer={
        <>
          {form.submitCount > 0 && !form.isValid && (
            <FormError message={t('editProfile.invalid')} />
          )}
          <Button
            label={t('common.save')}
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }>
      <ProfileFields form={form} />
    </Screen>
  );
}
