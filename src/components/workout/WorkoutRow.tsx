import {useNavigation} from '@react-navigation/native';

import {calculateAverageSpeedMps, type Workout} from '../../domain/workout';
import {useAthlete} from '../../hooks/useAthlete';
import {useToday} from '../../hooks/useToday';
import {formatRelativeDate} from '../../utils/dateFormats';
import {
  formatCalories,
  formatPaceOrSpeed,
  formatRoundedDuration,
  formatWorkoutDistance,
} from '../../utils/format';
import {AppText} from '../AppText';
import {getActivityIcon} from '../Icon';
import {Column} from '../Layout';
import {ListRow} from '../ListRow';
import {PolylineThumbnail} from '../PolylineThumbnail';
import {SyncStatusTag} from './SyncStatusTag';

/** Two metrics at the end of a list row. */
export function RowMetrics({primary, secondary}: {primary: string; secondary: string}) {
  return (
    <Column align="flex-end">
      <AppText variant="button">{primary}</AppText>
      <AppText variant="caption" color="textMuted">
        {secondary}
      </AppText>
    </Column>
  );
}

export function WorkoutRow({workout}: {workout: Workout}) {
  const navigation = useNavigation();
  const {units} = useAthlete();
  const {activityTypeId, distanceM} = workout;
  const date = formatRelativeDate(workout.localDate, useToday());
  // Beside a day, "6:07" would read as a time of day.
  const duration = formatRoundedDuration(workout.movingS).text;
  const secondaryMetric = distanceM
    ? formatPaceOrSpeed(calculateAverageSpeedMps(workout), activityTypeId, units)
    : formatCalories(workout.calories);
  return (
    <ListRow
      title={workout.title}
      subtitle={distanceM ? `${date} · ${duration}` : date}
      leading={
        <PolylineThumbnail
          polyline={workout.summaryPolyline}
          icon={getActivityIcon(activityTypeId)}
        />
      }
      trailing={
        <RowMetrics
          primary={
            distanceM ? formatWorkoutDistance(distanceM, activityTypeId, units).text : duration
          }
          secondary={secondaryMetric.text}
        />
      }
      onPress={() => navigation.navigate('WorkoutDetail', {workoutId: workout.id})}>
      <SyncStatusTag syncStatus={workout.syncStatus} />
    </ListRow>
  );
}
