import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../core/contexts';
import {showErrorMessage} from '../../core/toast';
import {getActivityType} from '../../domain/activityCatalog';
import type {RecordingOptions} from '../../domain/recording/recording';
import {useConfirmation} from '../../hooks/useConfirmation';
import type {Unsubscribe} from '../../platform/subscription';
import {useRefreshPermissions} from '../../queries/permissions';

type StartStep = 'options' | 'locationDenied' | 'countdown';

interface RecordingStart {
  step: StartStep;
  beginCountdown(): Promise<void>;
  startRecording(): void;
  cancelStart(): void;
}

/** The steps from the Start button to a running recording. */
export function useRecordingStart(options: RecordingOptions): RecordingStart {
  const {t} = useTranslation();
  const {recorder, adapters, preferences} = useServices();
  const requestConfirmation = useConfirmation();
  const refreshPermissions = useRefreshPermissions();
  const [step, setStep] = useState<StartStep>('options');
  const releaseExecution = useRef<Unsubscribe>(undefined);
  const {activityTypeId} = options;

  useEffect(() => () => releaseExecution.current?.(), []);

  function cancelStart(): void {
    releaseExecution.current?.();
    setStep('options');
  }

  /** A user who allows location only now has not seen the screen's background warning. */
  async function requestLocation(): Promise<StartStep> {
    const {permissions} = adapters;
    if ((await permissions.checkPermission('location')) === 'granted') {
      return 'countdown';
    }
    const status = await permissions.requestPermission('location');
    refreshPermissions();
    if (status !== 'granted') {
      return 'locationDenied';
    }
    const canStart =
      (await permissions.checkPermission('backgroundLocation')) === 'granted' ||
      (await requestConfirmation({
        title: t('preRecord.backgroundWarning.title'),
        message: t('preRecord.missing.backgroundLocation.message'),
        confirmLabel: t('preRecord.backgroundWarning.confirm'),
        cancelLabel: t('preRecord.backgroundWarning.cancel'),
      }));
    return canStart ? 'countdown' : 'options';
  }

  async function beginCountdown(): Promise<void> {
    const {usesGps} = getActivityType(activityTypeId);
    const nextStep = usesGps ? await requestLocation() : 'countdown';
    if (nextStep === 'countdown') {
      // Acquired now, because the user may lock the phone before the countdown ends.
      const releasePrevious = releaseExecution.current;
      releaseExecution.current = recorder.backgroundExecution.retainExecution(activityTypeId);
      releasePrevious?.();
    }
    setStep(nextStep);
  }

  function startRecording(): void {
    preferences.setState({lastActivityTypeId: activityTypeId});
    recorder.startRecording(options).then(releaseExecution.current, () => {
      showErrorMessage(t('preRecord.startFailed'));
      cancelStart();
    });
  }

  return {step, beginCountdown, startRecording, cancelStart};
}
