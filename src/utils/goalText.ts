import {i18n} from '../core/i18n';
import {METERS_PER_KILOMETER, type Units} from '../domain/units';
import type {RunGoal} from '../domain/workout';
import {
  buildMeasurement,
  formatCalories,
  formatDistance,
  formatDuration,
  formatPace,
  type Measurement,
} from './format';

export function formatGoalValue({kind, value}: RunGoal, units: Units): Measurement {
  switch (kind) {
    case 'pace':
      return formatPace(METERS_PER_KILOMETER / value, units);
    case 'distance':
      return formatDistance(value, units);
    case 'duration':
      return buildMeasurement(formatDuration(value));
    case 'calories':
      return formatCalories(value);
  }
}

/** For example "Hold 5:35 /km". */
export function describeGoal(goal: RunGoal, units: Units): string {
  return i18n.t(`goals.summary.${goal.kind}`, {target: formatGoalValue(goal, units).text});
}
