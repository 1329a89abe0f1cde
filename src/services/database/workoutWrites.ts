import {eq} from 'drizzle-orm';
import {v4 as generateUuid} from 'uuid';

import {type ColumnarTrack, encodeTrack, type Track} from '../../domain/track/trackPoint';
import type {EditableWorkoutFields, WorkoutFields} from '../../domain/workout';
import type {QueryRunner} from './database';
import {tombstones, tracks, workouts} from './schema';
import {findWorkoutRow, isWorkoutIdUsed} from './workoutQueries';
import {buildFieldColumns} from './workoutRows';

export interface NewWorkout {
  id: string;
  fields: WorkoutFields;
  track: Track | null;
}

export async function insertTrack(
  queryRunner: QueryRunner,
  workoutId: string,
  track: ColumnarTrack,
): Promise<void> {
  await queryRunner.insert(tracks).values({workoutId, track}).onConflictDoNothing();
}

/** Does nothing for an id that exists or was deleted, so a repeated delivery is harmless. */
export async function insertWorkout(
  transaction: QueryRunner,
  {id, fields, track}: NewWorkout,
  nowMs: number,
): Promise<void> {
  if (await isWorkoutIdUsed(transaction, id)) {
    return;
  }
  const hasTrack = track !== null && track.points.length > 0;
  // After a reinstall a device delivers a known id again, which must lose to the user's edits.
  const isFromDevice = fields.source === 'import' || fields.deviceName !== null;
  await transaction.insert(workouts).values({
    ...buildFieldColumns(fields),
    id,
    hasTrack,
    updatedAtMs: isFromDevice ? Date.parse(fields.startAt) : nowMs,
    mutationId: generateUuid(),
  });
  if (hasTrack) {
    await insertTrack(transaction, id, encodeTrack(track));
  }
}

export async function updateWorkoutFields(
  transaction: QueryRunner,
  workoutId: string,
  changes: Partial<EditableWorkoutFields>,
  nowMs: number,
): Promise<void> {
  const row = await findWorkoutRow(transaction, workoutId);
  if (!row) {
    throw new Error(`workout ${workoutId} does not exist`);
  }
  await transaction
    .update(workouts)
    .set({
      ...buildFieldColumns({...row.fields, ...changes}),
      // An edit must beat the version that it changed, even if this phone's clock is behind.
      updatedAtMs: Math.max(nowMs, row.updatedAtMs + 1),
      mutationId: generateUuid(),
      fieldErrors: null,
    })
    .where(eq(workouts.id, workoutId));
}

export async function replaceWithTombstone(
  transaction: QueryRunner,
  tombstone: typeof tombstones.$inferInsert,
): Promise<void> {
  await transaction.delete(workouts).where(eq(workouts.id, tombstone.workoutId));
  await transaction.delete(tracks).where(eq(tracks.workoutId, tombstone.workoutId));
  await transaction
    .insert(tombstones)
    .values(tombstone)
    .onConflictDoUpdate({target: tombstones.workoutId, set: tombstone});
}
