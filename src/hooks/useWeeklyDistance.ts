import {sumBy} from 'lodash';

import {isRun} from '../domain/activityCatalog';
import {addDays} from '../domain/dates';
import {useWorkoutsBetweenQuery} from '../queries/workouts';
import {useToday} from './useToday';

const RECENT_WEEK_COUNT = 4;

/** The metres run per week over the last four weeks. Undefined while the workouts load. */
export function useWeeklyDistance(): number | undefined {
  const today = useToday();
  const workouts = useWorkoutsBetweenQuery(addDays(today, 1 - 7 * RECENT_WEEK_COUNT), today).data;
  const runs = workouts?.filter(workout => isRun(workout.activityTypeId));
  return runs && sumBy(runs, run => run.distanceM ?? 0) / RECENT_WEEK_COUNT;
}
