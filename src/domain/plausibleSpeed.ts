import {getActivityCategory, hasDistance} from './activityCatalog';
import {isTooFastForRunning} from './track/runningSpeed';

/** False for an average speed that nobody reaches in that activity. */
export function isPlausibleSpeed(
  activityTypeId: number,
  distanceM: number,
  movingS: number,
): boolean {
  const {isOnFoot, maxSpeedMps} = getActivityCategory(activityTypeId);
  const isTooFast =
    distanceM > maxSpeedMps * movingS || (isOnFoot && isTooFastForRunning(distanceM, movingS));
  return !hasDistance(activityTypeId) || !isTooFast;
}
