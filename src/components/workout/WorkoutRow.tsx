import {useNavigation} from '@react-navigation/native';

import {calculateAverageSpeedMps, type Workout} from '../../domain/workout';
import {useAthlete} from '../../hooks/useAthlete';
import {useToday} from '../../hooks/useToday';
import {formatRelativeDate} from '../../utils/dateFormats';
import {
  formatCalories,
  formatDistance,
  formatDuration,
  formatPaceOrSpeed,
} from '../../utils/format';
import {AppText} from '../AppText';
import {getActivityIcon} from '../Icon';
import {Column} from '../Layout';
import {ListRow} from '../ListRow';
import {PolylineThumbnail} from '../PolylineThumbnail';
import {SyncStatusTag} from './SyncStatusTag';

export function WorkoutRow({workout}: {workout: Workout}) {
  const navigation = useNavigation();
  const {units} = useAthlete();
  const {activityTypeId, distanceM} = workout;
  const date = formatRelativeDate(workout.localDate, useToday());
  const duration = formatDuration(workout.movingS);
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
        <Column align="flex-end">
          <AppText variant="button">
            {distanceM ? formatDistance(distanceM, units).text : duration}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {secondaryMetric.text}
          </AppText>
        </Column>
      }
      onPress={() => navigation.navigate('WorkoutDetail', {workoutId: workout.id})}>
      <SyncStatusTag syncStatus={workout.syncStatus} />
    </ListRow>
  );
}
