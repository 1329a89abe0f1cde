import {compact} from 'lodash';

import {getActivityCategory, getActivityType} from './activityCatalog';
import {METERS_PER_KILOMETER} from './units';
import type {RunGoal, WorkoutMetrics} from './workout';

export type GoalKind = RunGoal['kind'];
type GoalTotals = Pick<WorkoutMetrics, 'distanceM' | 'movingS' | 'calories'>;

export function listGoalKinds(activityTypeId: number): GoalKind[] {
  const {usesGps} = getActivityType(activityTypeId);
  const {isOnFoot} = getActivityCategory(activityTypeId);
  return compact([usesGps && isOnFoot && 'pace', usesGps && 'distance', 'duration', 'calories']);
}

/** In whole seconds, and negative when behind. */
export function calculateSecondsAhead(
  targetPaceSPerKm: number,
  {distanceM, movingS}: Omit<GoalTotals, 'calories'>,
): number {
  return Math.round((targetPaceSPerKm * (distanceM ?? 0)) / METERS_PER_KILOMETER - movingS);
}

/** In the unit of `RunGoal.value`. The pace of no distance is Infinity. */
export function getAchievedValue(kind: GoalKind, totals: GoalTotals): number {
  const {distanceM, movingS, calories} = totals;
  switch (kind) {
    case 'pace':
      return distanceM ? (movingS * METERS_PER_KILOMETER) / distanceM : Infinity;
    case 'distance':
      return distanceM ?? 0;
    case 'duration':
      return movingS;
    case 'calories':
      return calories ?? 0;
  }
}

/** For a distance, duration or calories goal. Rounded down, so 100 means that it is reached. */
export function calculateGoalPercent({kind, value}: RunGoal, totals: GoalTotals): number {
  return Math.min(Math.floor((100 * getAchievedValue(kind, totals)) / value), 100);
}
