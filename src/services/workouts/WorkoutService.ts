import {isEmpty} from 'lodash';
import mitt from 'mitt';

import type {Athlete} from '../../domain/athlete';
import {decodeTrack, type Track} from '../../domain/track/trackPoint';
import {affectsTotals, type WorkoutEdit} from '../../domain/workoutEdit';
import {fetchTrack} from '../api/workouts.api';
import type {QueryRunner} from '../database/database';
import {listUnmergedCopyIds} from '../database/duplicateCopies';
import {findMergedWorkoutRow, findTrack, hasTombstone} from '../database/workoutQueries';
import {
  insertTrack,
  insertWorkout,
  type NewWorkout,
  replaceWithTombstone,
  updateWorkoutRow,
} from '../database/workoutWrites';
import type {SyncDependencies} from '../sync/syncDependencies';
import type {WorkoutSync} from '../sync/WorkoutSync';
import {buildWorkoutChange} from './workoutChange';

interface Dependencies extends SyncDependencies {
  workoutSync: WorkoutSync;
  getAthlete(): Athlete;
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

  /** Applies `edit` to the workout as it is now, which may differ from what the form showed. */
  async updateWorkout(workoutId: string, edit: WorkoutEdit): Promise<void> {
    if (isEmpty(edit)) {
      return;
    }
    const {clock, getAthlete} = this.dependencies;
    const track = affectsTotals(edit) ? await this.loadTrackForEdit(workoutId, edit) : null;
    await this.commitChange(async transaction => {
      const row = await findMergedWorkoutRow(transaction, workoutId);
      if (!row) {
        throw new Error(`workout ${workoutId} does not exist`);
      }
      const change = buildWorkoutChange(row.fields, edit, track, getAthlete());
      await updateWorkoutRow(transaction, row, change, clock.getTimeMs());
    });
  }

  async deleteWorkout(workoutId: string, additionalWork?: TransactionWork): Promise<void> {
    await this.commitChange(async transaction => {
      await additionalWork?.(transaction);
      for (const id of [workoutId, ...(await listUnmergedCopyIds(transaction, workoutId))]) {
        await replaceWithTombstone(transaction, {workoutId: id, isSynced: false});
      }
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

  /** Only a trim needs a download. The server measures everything else again anyway. */
  private async loadTrackForEdit(workoutId: string, edit: WorkoutEdit): Promise<Track | null> {
    const {database} = this.dependencies;
    const row = await findMergedWorkoutRow(database, workoutId);
    const {trim = row?.fields.trim} = edit;
    const canLoad = row && (trim || (await findTrack(database, row.id)));
    return canLoad ? this.loadTrack(row.id) : null;
  }

  private async commitChange(work: TransactionWork): Promise<void> {
    const {database, cache, workoutSync} = this.dependencies;
    await database.runTransaction(work);
    cache.invalidateWorkouts();
    workoutSync.syncWorkouts();
  }
}
