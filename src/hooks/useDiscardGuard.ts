import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useConfirmation} from '../components/ConfirmDialog';

/** Asks before leaving the screen. For a form, pass `form.dirty && !form.isSubmitting`. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();

  usePreventRemove(hasUnsavedChanges, async ({data}) => {
    const isConfirmed = await requestConfirmation({
      title: t('discardChanges.title'),
      message: t('discardChanges.message'),
      confirmLabel: t('discardChanges.confirm'),
      cancelLabel: t('discardChanges.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });
}
