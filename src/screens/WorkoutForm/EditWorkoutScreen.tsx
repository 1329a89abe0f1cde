import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {WorkoutBoundary} from '../../components/workout/WorkoutBoundary';
import {useServices} from '../../core/contexts';
import {decodeSummaryPolyline} from '../../domain/polyline';
import {isTrimmable} from '../../domain/trim';
import type {Workout} from '../../domain/workout';
import {useAthlete} from '../../hooks/useAthlete';
import {useForm} from '../../hooks/useForm';
import type {RootScreenProps} from '../../navigation/types';
import {usePaceConfirmation} from './usePaceConfirmation';
import {buildWorkoutEdit, buildWorkoutFormSchema, convertWorkoutToValues} from './workoutForm';
import {WorkoutFormLayout} from './WorkoutFormLayout';

function EditWorkoutForm({workout}: {workout: Workout}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {adapters, workouts} = useServices();
  const athlete = useAthlete();
  const [initialValues] = useState(() => convertWorkoutToValues(workout, athlete.units));
  const hasMetricFields = !isTrimmable(workout);
  const segments = workout.summaryPolyline ? decodeSummaryPolyline(workout.summaryPolyline) : [];

  const confirmPace = usePaceConfirmation();

  const form = useForm({
    initialValues,
    validationSchema: () =>
      buildWorkoutFormSchema(athlete.units, adapters.clock.getTimeMs(), workout),
    onSubmit: async values => {
      const edit = buildWorkoutEdit(values, initialValues, athlete.units);
      if (('movingS' in edit || 'distanceM' in edit) && !(await confirmPace(values))) {
        return;
      }
      await workouts.updateWorkout(workout.id, edit);
      navigation.goBack();
    },
  });

  return (
    <WorkoutFormLayout
      title={t('workoutDetail.edit')}
      submitLabel={t('workoutForm.saveChanges')}
      form={form}
      map={{workoutId: workout.id, segments}}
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
