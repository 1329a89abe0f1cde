import {useTranslation} from 'react-i18next';
import {object} from 'yup';

import {useRuntime, useServices} from '../../core/contexts';
import {showErrorMessage, showSuccessMessage} from '../../core/toast';
import {useConfirmation} from '../../hooks/useConfirmation';
import {type Form, useForm} from '../../hooks/useForm';
import {deleteAccount} from '../../services/api/account.api';
import type {Schemas} from '../../services/api/schemas';
import {passwordSchema} from '../../utils/validation';

const deleteAccountSchema = object({currentPassword: passwordSchema});

export function useDeleteAccountForm(): Form<Schemas['AccountDeletionRequest']> {
  const {t} = useTranslation();
  const runtime = useRuntime();
  const {api, recorder, userId} = useServices();
  const requestConfirmation = useConfirmation();
  return useForm({
    initialValues: {currentPassword: ''},
    validationSchema: deleteAccountSchema,
    onSubmit: async values => {
      if (recorder.store.getState()) {
        showErrorMessage(t('deleteAccount.recordingInProgress'));
        return;
      }
      const isConfirmed = await requestConfirmation({
        title: t('deleteAccount.confirmTitle'),
        message: t('deleteAccount.confirmMessage'),
        confirmLabel: t('deleteAccount.confirm'),
        cancelLabel: t('deleteAccount.cancel'),
        isDestructive: true,
      });
      if (isConfirmed) {
        await deleteAccount(api, values).catch(error => {
          // After a lost response, the retry finds the account already deleted.
          if (!runtime.auth.store.getState().isDeleted) {
            throw error;
          }
        });
        await runtime.eraseAccount(userId);
        showSuccessMessage(t('deleteAccount.deleted'));
      }
    },
  });
}
