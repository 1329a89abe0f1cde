import {useNavigation} from '@react-navigation/native';
import {useDeferredValue, useMemo, useState} from 'react';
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
import {
  calculateUntrimmedLengthS,
  getTrimRange,
  getUntrimmedMetrics,
  type TrimRange,
  trimWorkout,
} from '../../domain/trim';
import {MIN_WORKOUT_DURATION_S, type Workout} from '../../domain/workout';
import {useAthlete} from '../../hooks/useAthlete';
import {useConfirmation} from '../../hooks/useConfirmation';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useForm} from '../../hooks/useForm';
import type {RootScreenProps} from '../../navigation/types';
import {useTrackQuery} from '../../queries/workouts';
import {formatDuration} from '../../utils/format';
import {TrimControls} from './TrimControls';
import {TrimMap} from './TrimMap';

interface TrimProps {
  workout: Workout;
  suggestedRange?: TrimRange;
}

function TrimForm({workout, suggestedRange, track}: TrimProps & {track: Track}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {workouts} = useServices();
  const athlete = useAthlete();
  const requestConfirmation = useConfirmation();
  const [initialRange] = useState(() => suggestedRange ?? getTrimRange(workout, track));
  const lengthS = useMemo(() => calculateUntrimmedLengthS(workout, track), [workout, track]);

  function confirmShortWorkout(durationS: number): Promise<boolean> {
    return requestConfirmation({
      title: t('trim.shortTitle'),
      message: t('trim.shortMessage', {duration: formatDuration(durationS)}),
      confirmLabel: t('trim.trimAnyway'),
    });
  }

  const form = useForm({
    initialValues: initialRange,
    validationSchema: object(),
    onSubmit: async range => {
      const keptS = range.endOffsetS - range.startOffsetS;
      if (
        keptS < Math.min(MIN_WORKOUT_DURATION_S, lengthS) &&
        !(await confirmShortWorkout(keptS))
      ) {
        return;
      }
      await workouts.updateWorkout(workout.id, {trim: range});
      navigation.goBack();
    },
  });
  // Measuring a long track takes longer than a frame, so the preview may lag behind the handles.
  const previewRange = useDeferredValue(form.values);
  const preview = useMemo(
    () => trimWorkout(workout, track, previewRange, athlete),
    [workout, track, previewRange, athlete],
  );
  const {summaryPolyline} = getUntrimmedMetrics(workout);
  useDiscardGuard(form.dirty && !form.isSubmitting);

  return (
    <FormScreen
      title={t('trim.title')}
      form={form}
      submitLabel={t('trim.save')}
      isSubmitDisabled={!form.dirty && !suggestedRange}>
      <TrimMap untrimmedPolyline={summaryPolyline} keptPolyline={preview.summaryPolyline} />
      <Card>
        <TrimControls range={form.values} durationS={lengthS} onChange={form.setValues} />
      </Card>
      <Card>
        <WorkoutStats workout={preview} />
        <AppText variant="caption" color="textMuted">
          {t('trim.hint')}
        </AppText>
      </Card>
    </FormScreen>
  );
}

function TrackLoader({workout, suggestedRange}: TrimProps) {
  const {t} = useTranslation();
  const trackQuery = useTrackQuery(workout);
  return trackQuery.data ? (
    <TrimForm workout={workout} suggestedRange={suggestedRange} track={trackQuery.data} />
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
      {workout => <TrackLoader workout={workout} suggestedRange={route.params.suggestedRange} />}
    </WorkoutBoundary>
  );
}
