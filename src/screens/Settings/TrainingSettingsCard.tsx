import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Card} from '../../components/Card';
import {formatCueInterval} from '../../components/CueIntervalPicker';
import {DistanceGoalSheet} from '../../components/DistanceGoalSheet';
import {List, ListRow} from '../../components/ListRow';
import {UnitsField} from '../../components/profile/UnitsField';
import {Tag} from '../../components/Tag';
import {useAthlete, useVoiceSettings} from '../../hooks/useAthlete';
import {usePremium, usePremiumAction} from '../../hooks/usePremium';
import {useUpdateUser} from '../../queries/users';
import {formatShortDistance} from '../../utils/format';

export function TrainingSettingsCard() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {units, weeklyGoalM} = useAthlete();
  const updateUser = useUpdateUser();
  const [voiceSettings] = useVoiceSettings();
  const {isPremium} = usePremium();
  const openZones = usePremiumAction('zones', () => navigation.navigate('HeartRateZones'));
  const [isGoalSheetOpen, setIsGoalSheetOpen] = useState(false);
  const voiceSummary = voiceSettings.enabled
    ? t('settings.cuesOn', {interval: formatCueInterval(voiceSettings, units)})
    : t('settings.cuesOff');
  return (
    <Card title={t('settings.trainingTitle')}>
      <UnitsField value={units} onChange={value => updateUser({units: value})} />
      <List>
        <ListRow
          icon="flag-checkered"
          title={t('distanceGoal.week.title')}
          subtitle={
            weeklyGoalM ? formatShortDistance(weeklyGoalM, units).text : t('settings.noGoal')
          }
          onPress={() => setIsGoalSheetOpen(true)}
        />
        <ListRow
          icon="account-voice"
          title={t('voiceSettings.title')}
          subtitle={voiceSummary}
          onPress={() => navigation.navigate('VoiceSettings')}
        />
        <ListRow
          icon="heart-pulse"
          title={t('settings.heartRateZones')}
          trailing={isPremium ? undefined : <Tag tone="warning" label={t('account.premium')} />}
          onPress={openZones}
        />
      </List>
      <DistanceGoalSheet
        period="week"
        isVisible={isGoalSheetOpen}
        onClose={() => setIsGoalSheetOpen(false)}
      />
    </Card>
  );
}
