import {calculateRunningSpeedMps} from '../domain/routes/route';
import {useRecentWorkoutsQuery} from '../queries/workouts';

const PACE_WORKOUT_COUNT = 20;

/** 6:40 per kilometre. */
const DEFAULT_SPEED_MPS = 2.5;

/** The speed of the user's recent runs, or an easy one if there are none. */
export function useRunningSpeed(): {speedMps: number; isPersonal: boolean} {
  const speedMps = calculateRunningSpeedMps(useRecentWorkoutsQuery(PACE_WORKOUT_COUNT).data ?? []);
  return {speedMps: speedMps ?? DEFAULT_SPEED_MPS, isPersonal: speedMps !== null};
}
