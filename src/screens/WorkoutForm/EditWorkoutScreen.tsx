import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {WorkoutBoundary} from '../../components/workout/WorkoutBoundary';
import {useServices} from '../../core/contexts';
import {
  needsRemeasuring,
  recalculateCalories,
  remeasureWorkout,
} from '../../domain/activityTypeChange';
import {isTrimmable} from '../../domain/trim';
import type {EditableWorkoutFields, Workout} from '../../domain/workout';
import {useAthlete} from '../../hooks/useAthlete';
import {useForm} from '../../hooks/useForm';
import type {RootScreenProps} from '../../navigation/types';
import {
  buildWorkoutFormSchema,
  convertWorkoutToValues,
  parseManualFields,
  pickDetails,
  type WorkoutFormValues,
} from './workoutForm';
import {WorkoutFormLayout} from './WorkoutFormLayout';

function EditWorkoutForm({workout}: {workout: Workout}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {adapters, workouts} = useServices();
  const athlete = useAthlete();
  const [initialValues] = useState(() => convertWorkoutToValues(workout, athlete));
  const hasMetricFields = !isTrimmable(workout);

  async function buildMetricChanges(
    values: WorkoutFormValues,
  ): Promise<Partial<EditableWorkoutFields>> {
    const {activityTypeId} = values;
    if (hasMetricFields) {
      return parseManualFields(values, athlete, workout);
    }
    if (activityTypeId === workout.activityTypeId) {
      return {};
    }
    const changedWorkout = {...workout, activityTypeId};
    return needsRemeasuring(workout, activityTypeId)
      ? remeasureWorkout(changedWorkout, await workouts.loadTrack(workout.id), athlete)
      : recalculateCalories(changedWorkout, athlete);
  }

  const form = useForm({
    initialValues,
    validationSchema: () =>
      buildWorkoutFormSchema(athlete.units, adapters.clock.getTimeMs(), workout),
    onSubmit: async values => {
      await workouts.updateWorkout(workout.id, {
        ...pickDetails(values),
        ...(await buildMetricChanges(values)),
        activityTypeId: values.activityTypeId,
      });
      navigation.goBack();
    },
  });

  return (
    <WorkoutFormLayout
      title={t('workoutDetail.edit')}
      submitLabel={t('workoutForm.saveChanges')}
      form={form}
      hasStartField={hasMetricFields && !workout.hasTrack}
      hasMetricFields={hasMetricFields}
    />
  );
}

export function EditWorkoutScreen({route}: RootScreenProps<'EditWorkout'>) {
  const {t} = useTranslation();
  return (
    <WorkoutBoundary workoutId={route.params.workoutId} title={t('workoutDetail.edit')}>
      {workout => <EditWorkoutForm workout={workout} />}
    </WorkoutBoundary>
  );
}
