import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {Card} from '../../components/Card';
import {CardMap} from '../../components/CardMap';
import {TextField} from '../../components/form/TextField';
import {buildStartMarker, buildTrackPolylines} from '../../components/mapShapes';
import {WorkoutStats} from '../../components/workout/WorkoutStats';
import {useServices} from '../../core/contexts';
import {hasDistance} from '../../domain/activityCatalog';
import type {Coordinate} from '../../domain/geo';
import type {RecordingSnapshot} from '../../domain/recording/recording';
import {calculateWorkoutCalories} from '../../domain/workout';
import {useAthlete} from '../../hooks/useAthlete';
import type {Form} from '../../hooks/useForm';
import {useTheme} from '../../theme/useTheme';
import {parseDistanceInput} from '../../utils/distanceInput';
import {getDistanceUnit} from '../../utils/format';
import type {SaveWorkoutValues} from './useSaveWorkoutForm';

interface RecordingSummaryCardProps {
  snapshot: RecordingSnapshot;
  form: Form<SaveWorkoutValues>;
}

function TrackMap({segments}: {segments: Coordinate[][]}) {
  const {colors} = useTheme();
  const mapProps = useMemo(() => {
    const fitCoordinates = segments.flat();
    return {
      fitCoordinates,
      polylines: buildTrackPolylines(segments, colors.primary),
      markers: fitCoordinates.slice(0, 1).map(buildStartMarker),
    };
  }, [segments, colors]);
  return <CardMap {...mapProps} />;
}

/** The metrics follow the distance that the user types for a workout without GPS. */
export function RecordingSummaryCard({snapshot, form}: RecordingSummaryCardProps) {
  const {t} = useTranslation();
  const {recorder} = useServices();
  const athlete = useAthlete();
  const {activityTypeId} = snapshot.options;
  const hasDistanceField = snapshot.gpsStatus === 'unused' && hasDistance(activityTypeId);
  const distanceUnit = getDistanceUnit(activityTypeId, athlete.units);
  const distanceM = hasDistanceField
    ? parseDistanceInput(form.values.distance, distanceUnit)
    : snapshot.distanceM || null;
  const summary = {...snapshot, activityTypeId, distanceM};
  const resumeAction = {label: t('recording.resume'), onPress: () => recorder.resumeRecording()};

  return (
    <Card
      title={t('saveWorkout.summaryTitle')}
      action={snapshot.canResume ? resumeAction : undefined}>
      {snapshot.polylines.length > 0 && <TrackMap segments={snapshot.polylines} />}
      <WorkoutStats workout={{...summary, calories: calculateWorkoutCalories(summary, athlete)}} />
      {hasDistanceField && (
        <TextField
          {...form.bindTextField('distance')}
          label={t('metrics.distance')}
          placeholder={t('workoutForm.optional')}
          hint={t('saveWorkout.distanceHint')}
          unit={distanceUnit.label}
          inputMode="decimal"
        />
      )}
    </Card>
  );
}
