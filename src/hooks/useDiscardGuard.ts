import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useConfirmation} from './useConfirmation';

/** Returns a function that resolves with true if the user agrees to lose their changes. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const {t} = useTranslation();
  const requestConfirmation = useConfirmation();
  return () =>
    requestConfirmation({
      title: t('discardChanges.title'),
      message: t('discardChanges.message'),
      confirmLabel: t('discardChanges.confirm'),
      cancelLabel: t('discardChanges.cancel'),
      isDestructive: true,
    });
}

/** Asks before leaving the screen. For a form, pass `form.dirty && !form.isSubmitting`. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();

  usePreventRemove(hasUnsavedChanges, async ({data}) => {
    if (await confirmDiscard()) {
      navigation.dispatch(data.action);
    }
  });
}
