import {intersection, xor} from 'lodash';
import {useTranslation} from 'react-i18next';

import {Card} from '../../components/Card';
import {CueIntervalPicker} from '../../components/CueIntervalPicker';
import type {IconName} from '../../components/Icon';
import {List, SwitchRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import type {CueStat} from '../../domain/athlete';
import {useVoiceSettings} from '../../hooks/useAthlete';
import {CUE_STATS} from '../../services/cues/intervalCue';
import {VoiceChoice} from './VoiceChoice';

const STAT_ICONS: Record<CueStat, IconName> = {
  distance: 'map-marker-distance',
  duration: 'timer-outline',
  pace: 'speedometer',
  elevation: 'image-filter-hdr-outline',
  heartRate: 'heart-pulse',
  cadence: 'shoe-print',
  calories: 'fire',
};

export function VoiceSettingsScreen() {
  const {t} = useTranslation();
  const [{enabled, stats}, updateVoiceSettings] = useVoiceSettings();

  function toggleStat(stat: CueStat): void {
    updateVoiceSettings({stats: intersection(CUE_STATS, xor(stats, [stat]))});
  }

  return (
    <Screen title={t('voiceSettings.title')}>
      <Card>
        <List>
          <SwitchRow
            icon={enabled ? 'volume-high' : 'volume-off'}
            title={t('preRecord.audioCues')}
            subtitle={t(enabled ? 'voiceSettings.enabledHint' : 'voiceSettings.disabledHint')}
            isOn={enabled}
            onChange={isOn => updateVoiceSettings({enabled: isOn})}
          />
        </List>
        <VoiceChoice />
      </Card>
      <Card title={t('cueInterval.title')}>
        <CueIntervalPicker />
      </Card>
      <Card title={t('voiceSettings.statsTitle')}>
        <List>
          {CUE_STATS.map(stat => (
            <SwitchRow
              key={stat}
              icon={STAT_ICONS[stat]}
              title={t(`cueStats.${stat}`)}
              isOn={stats.includes(stat)}
              onChange={() => toggleStat(stat)}
            />
          ))}
        </List>
      </Card>
    </Screen>
  );
}
