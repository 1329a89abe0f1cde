import {useTranslation} from 'react-i18next';

import {i18n} from '../core/i18n';
import type {VoiceSettings} from '../domain/athlete';
import type {Units} from '../domain/units';
import {useAthlete, useVoiceSettings} from '../hooks/useAthlete';
import {SegmentedField} from './form/SegmentedField';

type CueInterval = Pick<VoiceSettings, 'intervalKind' | 'intervalValue'>;

const INTERVAL_KINDS = ['distance', 'time'] as const;
const INTERVAL_VALUES = {distance: [0.5, 1, 2, 5], time: [1, 2, 5, 10]};
const DEFAULT_INTERVAL_VALUES = {distance: 1, time: 5};

export function formatCueInterval(
  {intervalKind, intervalValue}: CueInterval,
  units: Units,
): string {
  return `${intervalValue} ${i18n.t(intervalKind === 'time' ? 'units.minutes' : `units.distance.${units}`)}`;
}

/** Edits the account's cue interval. */
export function CueIntervalPicker() {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const [{intervalKind, intervalValue}, updateVoiceSettings] = useVoiceSettings();
  return (
    <>
      <SegmentedField
        label={t('cueInterval.kindLabel')}
        options={INTERVAL_KINDS.map(kind => ({value: kind, label: t(`metrics.${kind}`)}))}
        value={intervalKind}
        onChange={kind =>
          updateVoiceSettings({intervalKind: kind, intervalValue: DEFAULT_INTERVAL_VALUES[kind]})
        }
      />
      <SegmentedField
        label={t('cueInterval.valueLabel')}
        options={INTERVAL_VALUES[intervalKind].map(value => ({
          value,
          label: formatCueInterval({intervalKind, intervalValue: value}, units),
        }))}
        value={intervalValue}
        onChange={value => updateVoiceSettings({intervalValue: value})}
      />
    </>
  );
}
