import {and, eq, isNull} from 'drizzle-orm';
import {isEqual, pick} from 'lodash';
import {v4 as generateUuid} from 'uuid';

import type {WorkoutFields} from '../../domain/workout';
import type {MutationResult, ServerWorkout, Tombstone, WorkoutMutation} from '../api/workouts.api';
import type {QueryRunner} from '../database/database';
import {tombstones, tracks, workouts} from '../database/schema';
import {buildFieldColumns} from '../database/workoutRows';
import {hasTombstone, replaceWithTombstone} from '../database/workoutWrites';

/** Values that change only when a merge on the server has replaced or extended the track. */
function getTrackSignature(fields: WorkoutFields): Partial<WorkoutFields> {
  const untrimmedMetrics = fields.trim?.originalMetrics ?? fields;
  return pick(untrimmedMetrics, 'summaryPolyline', 'avgHr', 'avgCadence', 'avgStrideM');
}

/** Stores the server's version, unless this phone has a change that it has not uploaded yet. */
export async function applyServerWorkout(
  transaction: QueryRunner,
  serverWorkout: ServerWorkout,
): Promise<void> {
  const {id, revision, updatedAt, hasTrack, ...fields} = serverWorkout;
  if (await hasTombstone(transaction, id)) {
    return;
  }
  const row = await transaction.select().from(workouts).where(eq(workouts.id, id)).get();
  if (row?.mutationId) {
    // A null revision makes the next upload a create, which carries the track that the server lacks.
    const isTrackMissing = row.hasTrack && !hasTrack;
    await transaction
      .update(workouts)
      .set({revision: isTrackMissing ? null : revision})
      .where(eq(workouts.id, id));
    return;
  }
  if (row && !isEqual(getTrackSignature(row.fields), getTrackSignature(fields))) {
    await transaction.delete(tracks).where(eq(tracks.workoutId, id));
  }
  const values = {
    ...buildFieldColumns(fields),
    revision,
    hasTrack,
    updatedAtMs: Date.parse(updatedAt),
  };
  await transaction
    .insert(workouts)
    .values({id, ...values})
    .onConflictDoUpdate({target: workouts.id, set: values});
}

export async function applyServerTombstone(
  transaction: QueryRunner,
  {workoutId, mergedIntoId}: Tombstone,
): Promise<void> {
  await replaceWithTombstone(transaction, {workoutId, mergedIntoId, isSynced: true});
}

export async function applyMutationResult(
  transaction: QueryRunner,
  {workoutId, mutationId}: WorkoutMutation,
  result: MutationResult,
): Promise<void> {
  // An edit made during the request has a new mutationId, and stays pending.
  const isUploadedVersion = and(eq(workouts.id, workoutId), eq(workouts.mutationId, mutationId));
  switch (result.status) {
    case 'stored':
      await transaction.update(workouts).set({mutationId: null}).where(isUploadedVersion);
      return applyServerWorkout(transaction, result.workout);
    case 'deleted':
      return applyServerTombstone(transaction, result);
    case 'rejected':
      await transaction
        .update(workouts)
        .set({fieldErrors: result.fieldErrors})
        .where(isUploadedVersion);
  }
}

/**
 * After a restore from a backup the server may lack any workout, edit or deletion, so all of them
 * become pending. The pull that follows turns the workouts that it does have into small edits.
 */
export async function markEverythingUnsynced(transaction: QueryRunner): Promise<void> {
  await transaction
    .update(workouts)
    .set({revision: null, mutationId: generateUuid(), fieldErrors: null});
  await transaction
    .update(tombstones)
    .set({isSynced: false})
    .where(isNull(tombstones.mergedIntoId));
}
