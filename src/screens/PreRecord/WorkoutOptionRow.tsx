import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {ListRow, SwitchRow} from '../../components/ListRow';
import {useAthlete} from '../../hooks/useAthlete';
import {useWorkoutTemplates} from '../../hooks/useWorkoutTemplates';
import {formatStepSummary} from '../../utils/stepText';
import type {RecordingOptionProps} from './optionProps';

export function WorkoutOptionRow({options: {planSession}, onChange}: RecordingOptionProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {units} = useAthlete();
  const {saved} = useWorkoutTemplates();
  if (planSession?.isOutsidePlan && planSession.name) {
    return (
      <SwitchRow
        icon="timer-edit-outline"
        title={planSession.name}
        subtitle={t('templates.chosenHint', {steps: formatStepSummary(planSession.steps, units)})}
        isOn
        onChange={() => onChange({planSession: null})}
      />
    );
  }
  return (
    <ListRow
      icon="timer-edit-outline"
      title={t('templates.option')}
      subtitle={
        saved.length > 0 ? t('templates.savedHint', {count: saved.length}) : t('templates.noneHint')
      }
      onPress={() => navigation.navigate('WorkoutTemplates')}
    />
  );
}
