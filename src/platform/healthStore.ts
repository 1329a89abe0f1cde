import type {HealthWorkout, HealthWorkoutExport} from '../domain/connections/healthWorkout';

export interface HealthWorkoutEntry {
  externalId: string;
  /** The bundle id or package name of the app that wrote the workout. */
  sourceId: string;
  /** Reads the samples, which is too slow to do for a workout that will be skipped. */
  loadWorkout(): Promise<HealthWorkout>;
}

export interface HealthWorkoutPage {
  entries: HealthWorkoutEntry[];
  nextCursor: string;
  hasMore: boolean;
}

/** HealthKit or Health Connect. Reads and writes need the `health` permission. */
export interface HealthStore {
  /** The store's name as users know it. */
  name: string;
  /** False while an iPhone is locked, and in the background without Android's permission for it. */
  isAccessible(): Promise<boolean>;
  /** The workouts added after `cursor`, or all for null. A workout may be listed again. */
  listWorkouts(cursor: string | null): Promise<HealthWorkoutPage>;
  /** Replaces an earlier export of the workout. Returns false if the user allows reading only. */
  saveWorkout(workout: HealthWorkoutExport): Promise<boolean>;
  sumDietaryEnergyKcal(startMs: number, endMs: number): Promise<number>;
  openSettings(): void;
}
