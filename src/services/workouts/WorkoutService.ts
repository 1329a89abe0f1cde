import mitt from 'mitt';

import {decodeTrack, type Track} from '../../domain/track/trackPoint';
import type {EditableWorkoutFields} from '../../domain/workout';
import {fetchTrack} from '../api/workouts.api';
import type {QueryRunner} from '../database/database';
import {findTrack, hasTombstone} from '../database/workoutQueries';
import {
  insertTrack,
  insertWorkout,
  type NewWorkout,
  replaceWithTombstone,
  updateWorkoutFields,
} from '../database/workoutWrites';
import type {SyncDependencies} from '../sync/syncDependencies';
import type {WorkoutSync} from '../sync/WorkoutSync';

interface Dependencies extends SyncDependencies {
  workoutSync: WorkoutSync;
}

type TransactionWork = (transaction: QueryRunner) => Promise<void>;

/** Every local change to a workout: it is stored in SQLite, shown, and then synced. */
export class WorkoutService {
  readonly events = mitt<{created: NewWorkout}>();

  constructor(private readonly dependencies: Dependencies) {}

  /** `additionalWork` commits or fails together with the new workout. */
  async createWorkout(workout: NewWorkout, additionalWork?: TransactionWork): Promise<void> {
    await this.commitChange(async transaction => {
      await additionalWork?.(transaction);
      await insertWorkout(transaction, workout, this.dependencies.clock.getTimeMs());
    });
    this.events.emit('created', workout);
  }

  async updateWorkout(workoutId: string, changes: Partial<EditableWorkoutFields>): Promise<void> {
    const nowMs = this.dependencies.clock.getTimeMs();
    await this.commitChange(transaction =>
      updateWorkoutFields(transaction, workoutId, changes, nowMs),
    );
  }

  async deleteWorkout(workoutId: string, additionalWork?: TransactionWork): Promise<void> {
    await this.commitChange(async transaction => {
      await additionalWork?.(transaction);
      await replaceWithTombstone(transaction, {workoutId, isSynced: false});
    });
  }

  /** Returns the untrimmed track, and downloads it if this phone does not have it yet. */
  async loadTrack(workoutId: string): Promise<Track> {
    const {api, database} = this.dependencies;
    const storedTrack = await findTrack(database, workoutId);
    if (storedTrack) {
      return decodeTrack(storedTrack);
    }
    const downloadedTrack = await fetchTrack(api, workoutId);
    await database.runTransaction(async transaction => {
      if (!(await hasTombstone(transaction, workoutId))) {
        await insertTrack(transaction, workoutId, downloadedTrack);
      }
    });
    return decodeTrack(downloadedTrack);
  }

  private async commitChange(work: TransactionWork): Promise<void> {
    const {database, cache, workoutSync} = this.dependencies;
    await database.runTransaction(work);
    cache.invalidateWorkouts();
    workoutSync.syncWorkouts();
  }
}
