import {eq} from 'drizzle-orm';
import {v4 as generateUuid} from 'uuid';

import {type ColumnarTrack, encodeTrack, type Track} from '../../domain/track/trackPoint';
import type {WorkoutFields} from '../../domain/workout';
import type {EditKey} from '../../domain/workoutEdit';
import type {QueryRunner} from './database';
import {addPendingEdits} from './editTimes';
import {tombstones, tracks, type WorkoutRow, workouts} from './schema';
import {isWorkoutIdUsed} from './workoutQueries';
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
    pendingEdits: {},
  });
  if (hasTrack) {
    await insertTrack(transaction, id, encodeTrack(track));
  }
}

/** `editedKeys` are what the user changed; the other new values in `fields` follow from them. */
export async function updateWorkoutRow(
  transaction: QueryRunner,
  row: WorkoutRow,
  {fields, editedKeys}: {fields: WorkoutFields; editedKeys: EditKey[]},
  nowMs: number,
): Promise<void> {
  const hasUnkeyedChange = row.mutationId !== null && row.pendingEdits === null;
  await transaction
    .update(workouts)
    .set({
      ...buildFieldColumns(fields),
      ...(hasUnkeyedChange
        ? {updatedAtMs: Math.max(nowMs, row.updatedAtMs + 1)}
        : {pendingEdits: addPendingEdits(row, editedKeys, nowMs)}),
      mutationId: generateUuid(),
      fieldErrors: null,
    })
    .where(eq(workouts.id, row.id));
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
