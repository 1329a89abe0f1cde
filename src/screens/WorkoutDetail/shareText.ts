import {i18n} from '../../core/i18n';
import type {Units} from '../../domain/units';
import {calculateAverageSpeedMps, type WorkoutFields} from '../../domain/workout';
import {formatDuration, formatPaceOrSpeed, formatWorkoutDistance} from '../../utils/format';

/** It holds no position, notes, effort or heart rate, which are for the owner only. */
export function buildShareText(workout: WorkoutFields, units: Units): string {
  const {title, distanceM, activityTypeId} = workout;
  const duration = formatDuration(workout.movingS);
  if (!distanceM) {
    return i18n.t('workoutDetail.shareDuration', {title, duration});
  }
  return i18n.t('workoutDetail.shareDistance', {
    title,
    duration,
    distance: formatWorkoutDistance(distanceM, activityTypeId, units).text,
    pace: formatPaceOrSpeed(calculateAverageSpeedMps(workout), activityTypeId, units).text,
  });
}
