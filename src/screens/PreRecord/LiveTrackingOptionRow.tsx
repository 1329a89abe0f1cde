import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {SwitchRow} from '../../components/ListRow';
import {usePremium, usePremiumAction} from '../../hooks/usePremium';
import type {RecordingOptionProps} from './optionProps';

export function LiveTrackingOptionRow({options, onChange}: RecordingOptionProps) {
  const {t} = useTranslation();
  const {isPremium} = usePremium();
  const isOn = options.isLiveTrackingEnabled;
  const toggleLiveTracking = usePremiumAction('liveTracking', () =>
    onChange({isLiveTrackingEnabled: !isOn}),
  );
  const hint = t(isOn ? 'liveTracking.onHint' : 'liveTracking.offHint');

  // Premium can expire while Pre-record is open.
  useEffect(() => {
    if (isOn && !isPremium) {
      onChange({isLiveTrackingEnabled: false});
    }
  }, [isOn, isPremium, onChange]);

  return (
    <SwitchRow
      icon="access-point"
      title={t('liveTracking.title')}
      subtitle={isPremium ? hint : t('premium.lockedHint', {hint})}
      isOn={isOn}
      onChange={toggleLiveTracking}
    />
  );
}
