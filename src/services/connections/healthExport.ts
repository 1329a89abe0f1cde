import {buildHealthExport, isSameWorkout} from '../../domain/connections/healthWorkout';
import type {TimeSegment} from '../../domain/track/sampledTrack';
import type {Workout} from '../../domain/workout';
import type {CoreServices} from '../coreServices';

/** `duplicate`: another app, such as a watch's, has already written the same workout. */
export type HealthExportResult = 'saved' | 'duplicate' | 'refused';

export async function exportHealthWorkout(
  {adapters: {healthStore}, workouts}: CoreServices,
  workout: Workout,
): Promise<HealthExportResult> {
  const summary = buildHealthExport(workout, null);
  const storedWorkouts = await healthStore.listWorkoutsDuring(summary);
  if (storedWorkouts.some(stored => stored.exportId === null && isSameWorkout(summary, stored))) {
    return 'duplicate';
  }
  const track = workout.hasTrack ? await workouts.loadTrack(workout.id) : null;
  return (await healthStore.saveWorkout(buildHealthExport(workout, track))) ? 'saved' : 'refused';
}

/** A watch often writes its workout only after the phone has exported the same one. */
export async function deleteDuplicateExports(
  {adapters: {healthStore}}: CoreServices,
  watchWorkout: TimeSegment,
): Promise<void> {
  for (const stored of await healthStore.listWorkoutsDuring(watchWorkout)) {
    if (stored.exportId !== null && isSameWorkout(stored, watchWorkout)) {
      await healthStore.deleteExport(stored.exportId);
    }
  }
}
