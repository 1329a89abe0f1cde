import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {BottomSheet} from '../../components/BottomSheet';
import {Button} from '../../components/Button';
import {CueIntervalPicker, formatCueInterval} from '../../components/CueIntervalPicker';
import {List, ListRow, SwitchRow} from '../../components/ListRow';
import {getActivityType} from '../../domain/activityCatalog';
import {selectCueSettings} from '../../domain/recording/cueSchedule';
import {canCoachSession, supportsAutoPause} from '../../domain/recording/recording';
import {useAthlete, useVoiceSettings} from '../../hooks/useAthlete';
import {usePreferences} from '../../hooks/usePreferences';
import {GoalOptionRow} from './GoalOptionRow';
import {LiveTrackingOptionRow} from './LiveTrackingOptionRow';
import type {RecordingOptionProps} from './optionProps';
import {PlanSessionOptionRow} from './PlanSessionOptionRow';
import {RouteOptionRow} from './RouteOptionRow';
import {WorkoutOptionRow} from './WorkoutOptionRow';

function CueRows({activityTypeId}: {activityTypeId: number}) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const [voiceSettings, updateVoiceSettings] = useVoiceSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {usesGps} = getActivityType(activityTypeId);
  const interval = formatCueInterval(selectCueSettings(voiceSettings, usesGps), units);
  const needsDistance = !usesGps && voiceSettings.intervalKind === 'distance';
  return (
    <>
      <SwitchRow
        icon="volume-high"
        title={t('preRecord.audioCues')}
        subtitle={voiceSettings.stats.map(stat => t(`cueStats.${stat}`)).join(' · ')}
        isOn={voiceSettings.enabled}
        onChange={enabled => updateVoiceSettings({enabled})}
      />
      {voiceSettings.enabled && (
        <ListRow
          icon="timer-outline"
          title={t('cueInterval.title')}
          subtitle={t(needsDistance ? 'cueInterval.indoorSummary' : 'cueInterval.summary', {
            interval,
          })}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <BottomSheet
        title={t('cueInterval.title')}
        isVisible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}>
        <CueIntervalPicker />
        <Button label={t('common.done')} onPress={() => setIsSheetOpen(false)} />
      </BottomSheet>
    </>
  );
}

export function OptionRows(optionProps: RecordingOptionProps) {
  const {t} = useTranslation();
  const [preferences, updatePreferences] = usePreferences();
  const {activityTypeId} = optionProps.options;
  const {usesGps} = getActivityType(activityTypeId);
  return (
    <List>
      <PlanSessionOptionRow {...optionProps} />
      {canCoachSession(activityTypeId) && <WorkoutOptionRow {...optionProps} />}
      {usesGps && <RouteOptionRow {...optionProps} />}
      <GoalOptionRow {...optionProps} />
      {usesGps && <LiveTrackingOptionRow {...optionProps} />}
      <CueRows activityTypeId={activityTypeId} />
      {supportsAutoPause(activityTypeId) && (
        <SwitchRow
          icon="pause-circle-outline"
          title={t('preRecord.autoPause')}
          subtitle={t('preRecord.autoPauseHint')}
          isOn={preferences.isAutoPauseEnabled}
          onChange={isAutoPauseEnabled => updatePreferences({isAutoPauseEnabled})}
        />
      )}
      <SwitchRow
        icon="cellphone-screenshot"
        title={t('preRecord.keepAwake')}
        subtitle={t('preRecord.keepAwakeHint')}
        isOn={preferences.isKeepAwakeEnabled}
        onChange={isKeepAwakeEnabled => updatePreferences({isKeepAwakeEnabled})}
      />
    </List>
  );
}
