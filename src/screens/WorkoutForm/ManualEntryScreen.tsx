import moment from 'moment';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as generateUuid} from 'uuid';

import {useServices} from '../../core/contexts';
import {WORKOUT_DEFAULTS, type WorkoutFields} from '../../domain/workout';
import {useAthlete} from '../../hooks/useAthlete';
import {useForm} from '../../hooks/useForm';
import {usePreferences} from '../../hooks/usePreferences';
import type {RootScreenProps} from '../../navigation/types';
import {buildDefaultTitle} from '../../utils/workoutTitle';
import {
  buildWorkoutFormSchema,
  parseManualFields,
  pickDetails,
  type WorkoutFormValues,
} from './workoutForm';
import {WorkoutFormLayout} from './WorkoutFormLayout';

export function ManualEntryScreen({navigation, route}: RootScreenProps<'ManualEntry'>) {
  const {t} = useTranslation();
  const {adapters, workouts} = useServices();
  const athlete = useAthlete();
  const [{lastActivityTypeId, lastPrivacy}, updatePreferences] = usePreferences();
  const [workoutId] = useState(() => generateUuid());

  function buildInitialValues(): WorkoutFormValues {
    const activityTypeId = route.params?.activityTypeId ?? lastActivityTypeId;
    const startDate = moment(adapters.clock.getTimeMs()).startOf('minute').toDate();
    const title = buildDefaultTitle(activityTypeId, startDate);
    return {
      ...pickDetails({...WORKOUT_DEFAULTS, title, privacy: lastPrivacy}),
      activityTypeId,
      startAtMs: startDate.getTime(),
      duration: {hours: '', minutes: '', seconds: ''},
      distance: '',
      calories: '',
    };
  }

  const [initialValues] = useState(buildInitialValues);
  const form = useForm({
    initialValues,
    validationSchema: () => buildWorkoutFormSchema(athlete.units, adapters.clock.getTimeMs()),
    onSubmit: async values => {
      const fields: WorkoutFields = {
        ...WORKOUT_DEFAULTS,
        ...pickDetails(values),
        ...parseManualFields(values, athlete),
        activityTypeId: values.activityTypeId,
        source: 'manual',
      };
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
