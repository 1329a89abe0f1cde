import type {WorkoutSync} from './WorkoutSync';

/** The server writes every export, which would otherwise silently lack this phone's changes. */
export async function syncBeforeExport(workoutSync: WorkoutSync): Promise<void> {
  await workoutSync.syncWorkouts();
  const {error} = workoutSync.store.getState();
  if (error) {
    throw error;
  }
}
