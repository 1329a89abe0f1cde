import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as generateUuid} from 'uuid';

import {useServices} from '../../core/contexts';
import {useAthlete} from '../../hooks/useAthlete';
import {useForm} from '../../hooks/useForm';
import {usePreferences} from '../../hooks/usePreferences';
import type {RootScreenProps} from '../../navigation/types';
import {buildManualValues, buildManualWorkout} from './manualWorkout';
import {usePaceConfirmation} from './usePaceConfirmation';
import {buildWorkoutFormSchema} from './workoutForm';
import {WorkoutFormLayout} from './WorkoutFormLayout';

export function ManualEntryScreen({navigation, route}: RootScreenProps<'ManualEntry'>) {
  const {t} = useTranslation();
  const {adapters, workouts} = useServices();
  const athlete = useAthlete();
  const [{lastActivityTypeId, lastPrivacy}, updatePreferences] = usePreferences();
  const [workoutId] = useState(() => generateUuid());

  const [initialValues] = useState(() =>
    buildManualValues(
      route.params?.activityTypeId ?? lastActivityTypeId,
      lastPrivacy,
      adapters.clock.getTimeMs(),
    ),
  );
  const confirmPace = usePaceConfirmation();

  const form = useForm({
    initialValues,
    validationSchema: () => buildWorkoutFormSchema(athlete.units, adapters.clock.getTimeMs()),
    onSubmit: async values => {
      if (!(await confirmPace(values))) {
        return;
      }
      const fields = buildManualWorkout(values, athlete);
      await workouts.createWorkout({id: workoutId, fields, track: null});
      updatePreferences({lastPrivacy: values.privacy});
      navigation.popTo('Tabs');
      navigation.navigate('WorkoutDetail', {workoutId});
    },
  });

  return (
    <WorkoutFormLayout
      title={t('home.logWorkout')}
      submitLabel={t('saveWorkout.title')}
      form={form}
      hasStartField
      hasMetricFields
    />
  );
}
