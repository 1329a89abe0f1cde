import {compact} from 'lodash';
import {useTranslation} from 'react-i18next';

import {usesPace} from '../../domain/activityCatalog';
import {calculateAverageSpeedMps, type WorkoutFields} from '../../domain/workout';
import {useAthlete} from '../../hooks/useAthlete';
import {useIsNarrowWindow} from '../../hooks/useIsNarrowWindow';
import {
  formatCalories,
  formatDuration,
  formatElevation,
  formatHeartRate,
  formatPaceOrSpeed,
  formatWorkoutDistance,
} from '../../utils/format';
import {StatGrid} from '../StatValue';

interface WorkoutStatsProps {
  workout: Pick<
    WorkoutFields,
    'activityTypeId' | 'distanceM' | 'movingS' | 'elevGainM' | 'avgHr' | 'calories'
  >;
}

/** The headline metrics that a workout has. */
export function WorkoutStats({workout}: WorkoutStatsProps) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const {activityTypeId, distanceM, elevGainM, avgHr, calories} = workout;
  const speedMps = calculateAverageSpeedMps(workout);
  const speedLabel = t(usesPace(activityTypeId) ? 'metrics.avgPace' : 'metrics.avgSpeed');
  const hrLabel = t(useIsNarrowWindow() ? 'cueStats.heartRate' : 'metrics.avgHeartRate');
  const stats = compact([
    distanceM !== null && {
      label: t('metrics.distance'),
      ...formatWorkoutDistance(distanceM, activityTypeId, units),
    },
    {
      label: t(distanceM ? 'metrics.movingTime' : 'metrics.time'),
      value: formatDuration(workout.movingS),
    },
    speedMps !== null && {label: speedLabel, ...formatPaceOrSpeed(speedMps, activityTypeId, units)},
    elevGainM !== null && {label: t('metrics.elevationGain'), ...formatElevation(elevGainM, units)},
    avgHr !== null && {label: hrLabel, ...formatHeartRate(avgHr)},
    calories !== null && {label: t('metrics.calories'), ...formatCalories(calories)},
  ]);
  return <StatGrid stats={stats} />;
}
