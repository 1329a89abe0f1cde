import {useTranslation} from 'react-i18next';

import {useServices} from '../core/contexts';
import {showErrorToast} from '../core/toast';
import {useRecordingConfirmation} from './useRecordingConfirmation';

/** Returns a function that asks first, and then discards the recording. */
export function useDiscardRecording(): () => Promise<void> {
  const {t} = useTranslation();
  const {recorder} = useServices();
  const requestConfirmation = useRecordingConfirmation();

  return async () => {
    const isConfirmed = await requestConfirmation({
      title: t('saveWorkout.discardTitle'),
      message: t('saveWorkout.discardMessage'),
      confirmLabel: t('saveWorkout.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await recorder.discardRecording().catch(showErrorToast);
    }
  };
}
