import {useNavigation} from '@react-navigation/native';
import {useDeferredValue, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {FormScreen} from '../../components/form/FormScreen';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {CardSkeleton} from '../../components/Skeleton';
import {WorkoutBoundary} from '../../components/workout/WorkoutBoundary';
import {WorkoutStats} from '../../components/workout/WorkoutStats';
import {useServices} from '../../core/contexts';
import type {Track} from '../../domain/track/trackPoint';
import {buildTrimChanges, getTrimRange, getUntrimmedMetrics} from '../../domain/trim';
import type {Workout} from '../../domain/workout';
import {useAthlete} from '../../hooks/useAthlete';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useForm} from '../../hooks/useForm';
import type {RootScreenProps} from '../../navigation/types';
import {useTrackQuery} from '../../queries/workouts';
import {TrimControls} from './TrimControls';
import {TrimMap} from './TrimMap';

function TrimForm({workout, track}: {workout: Workout; track: Track}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {workouts} = useServices();
  const athlete = useAthlete();
  const form = useForm({
    initialValues: getTrimRange(workout),
    validationSchema: object(),
    onSubmit: async range => {
      await workouts.updateWorkout(workout.id, buildTrimChanges(workout, track, range, athlete));
      navigation.goBack();
    },
  });
  // Measuring a long track takes longer than a frame, so the preview may lag behind the handles.
  const previewRange = useDeferredValue(form.values);
  const preview = useMemo(
    () => buildTrimChanges(workout, track, previewRange, athlete),
    [workout, track, previewRange, athlete],
  );
  const {durationS, summaryPolyline} = getUntrimmedMetrics(workout);
  useDiscardGuard(form.dirty && !form.isSubmitting);

  return (
    <FormScreen
      title={t('trim.title')}
      form={form}
      submitLabel={t('trim.save')}
      isSubmitDisabled={!form.dirty}>
      <TrimMap untrimmedPolyline={summaryPolyline} keptPolyline={preview.summaryPolyline} />
      <Card>
        <TrimControls range={form.values} durationS={durationS} onChange={form.setValues} />
      </Card>
      <Card>
        <WorkoutStats workout={{...workout, ...preview}} />
        <AppText variant="caption" color="textMuted">
          {t('trim.hint')}
        </AppText>
      </Card>
    </FormScreen>
  );
}

function TrackLoader({workout}: {workout: Workout}) {
  const {t} = useTranslation();
  const trackQuery = useTrackQuery(workout);
  return trackQuery.data ? (
    <TrimForm workout={workout} track={trackQuery.data} />
  ) : (
    <Screen title={t('trim.title')}>
      <QueryBoundary query={trackQuery} skeleton={<CardSkeleton />}>
        {() => null}
      </QueryBoundary>
    </Screen>
  );
}

export function TrimWorkoutScreen({route}: RootScreenProps<'TrimWorkout'>) {
  const {t} = useTranslation();
  return (
    <WorkoutBoundary workoutId={route.params.workoutId} title={t('trim.title')}>
      {workout => <TrackLoader workout={workout} />}
    </WorkoutBoundary>
  );
}
