import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {DayField} from '../../components/form/DayField';
import {List, RadioRow} from '../../components/ListRow';
import type {Plan} from '../../domain/plans/plan';
import {expandBlocks} from '../../domain/steps/step';
import {useAthlete} from '../../hooks/useAthlete';
import {useToday} from '../../hooks/useToday';
import {useWorkoutTemplates} from '../../hooks/useWorkoutTemplates';
import {putCustomSession} from '../../services/api/planChanges.api';
import {formatMainSet} from '../../utils/sessionText';
import {ChangeFormScreen} from './ChangeFormScreen';

export function CustomSessionForm({plan, initialDate}: {plan: Plan; initialDate?: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {units} = useAthlete();
  const today = useToday();
  const {saved, classics} = useWorkoutTemplates();
  const workouts = [...saved, ...classics].map(({id, name, blocks}) => ({
    id,
    name,
    steps: expandBlocks(blocks),
  }));
  // The first one stands in until the user chooses, and if the chosen one is deleted.
  const getWorkout = (workoutId: string) =>
    workouts.find(({id}) => id === workoutId) ?? workouts[0]!;
  return (
    <ChangeFormScreen
      kind="custom"
      initialValues={{date: initialDate ?? today, workoutId: ''}}
      sendChange={(api, {date, workoutId}) => {
        const {name, steps} = getWorkout(workoutId);
        return putCustomSession(api, {planId: plan.id, date, name, steps});
      }}>
      {form => (
        <>
          <DayField
            form={form}
            name="date"
            label={t('planChanges.date')}
            firstDate={today}
            lastDate={plan.targetDate}
          />
          <List>
            {workouts.map(({id, name, steps}) => (
              <RadioRow
                key={id}
                title={name}
                subtitle={formatMainSet({kind: 'interval', steps}, units)}
                isSelected={id === getWorkout(form.values.workoutId).id}
                onPress={() => form.setFieldValue('workoutId', id)}
              />
            ))}
          </List>
          <Button
            label={t('planChanges.custom.build')}
            icon="plus"
            variant="secondary"
            isCompact
            onPress={() => navigation.navigate('WorkoutBuilder')}
          />
        </>
      )}
    </ChangeFormScreen>
  );
}
