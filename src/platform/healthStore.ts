import type {HealthWorkout, HealthWorkoutExport} from '../domain/connections/healthWorkout';
import type {TimeSegment} from '../domain/track/sampledTrack';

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

export interface StoredHealthWorkout extends TimeSegment {
  /** The id of the workout that Waypace exported. Null for another app's workout. */
  exportId: string | null;
}

/** HealthKit or Health Connect. Reads and writes need the `health` permission. */
export interface HealthStore {
  /** The store's name as users know it. */
  name: string;
  /** A read that the user has refused finds nothing, instead of failing. */
  hidesReadRefusal: boolean;
  /** False while an iPhone is locked, and in the background without Android's permission for it. */
  isAccessible(): Promise<boolean>;
  /** The workouts added after `cursor`, or all for null. A workout may be listed again. */
  listWorkouts(cursor: string | null): Promise<HealthWorkoutPage>;
  /** Every app's workouts that overlap `segment`. Empty if the user does not allow reading. */
  listWorkoutsDuring(segment: TimeSegment): Promise<StoredHealthWorkout[]>;
  /** Replaces an earlier export of the workout. Returns false if the user allows reading only. */
  saveWorkout(workout: HealthWorkoutExport): Promise<boolean>;
  /** Does nothing if the user allows reading only. */
  deleteExport(exportId: string): Promise<void>;
  sumDietaryEnergyKcal(startMs: number, endMs: number): Promise<number>;
  openSettings(): void;
}
