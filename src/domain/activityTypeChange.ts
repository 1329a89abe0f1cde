import {getActivityCategory} from './activityCatalog';
import type {Athlete} from './athlete';
import type {Track} from './track/trackPoint';
import {buildTrimChanges, buildUndoTrimChanges, getTrimRange} from './trim';
import {
  calculateWorkoutCalories,
  calculateWorkoutMetrics,
  type EditableWorkoutFields,
  type Workout,
  type WorkoutMetrics,
} from './workout';

/** Another speed limit counts other points. An import keeps the totals that its file stated. */
export function needsRemeasuring(workout: Workout, activityTypeId: number): boolean {
  const hasSameSpeedLimit =
    getActivityCategory(workout.activityTypeId).maxSpeedMps ===
    getActivityCategory(activityTypeId).maxSpeedMps;
  return workout.source === 'gps' && workout.hasTrack && !hasSameSpeedLimit;
}

/** Every metric from the track, for the untrimmed workout too. */
export function remeasureWorkout(
  workout: Workout,
  track: Track,
  athlete: Athlete,
): Partial<EditableWorkoutFields> {
  const untrimmedWorkout = {...workout, ...buildUndoTrimChanges(workout)};
  const metrics = calculateWorkoutMetrics(track, untrimmedWorkout, athlete);
  // A speed limit that rejects every point would leave no distance and no map.
  if (metrics.summaryPolyline === null) {
    return recalculateCalories(workout, athlete);
  }
  return buildTrimChanges({...untrimmedWorkout, ...metrics}, track, getTrimRange(workout), athlete);
}

/** The calories alone, for the untrimmed workout too. */
export function recalculateCalories(
  workout: Workout,
  athlete: Athlete,
): Partial<EditableWorkoutFields> {
  const {trim} = workout;
  const calculateCalories = (metrics: WorkoutMetrics): number =>
    calculateWorkoutCalories({...workout, ...metrics}, athlete);
  return {
    calories: calculateCalories(workout),
    trim: trim && {
      ...trim,
      originalMetrics: {...trim.originalMetrics, calories: calculateCalories(trim.originalMetrics)},
    },
  };
}
