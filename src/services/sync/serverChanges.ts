import {and, eq, isNull} from 'drizzle-orm';
import {isEqual} from 'lodash';
import {v4 as generateUuid} from 'uuid';

import {getTrackSignature} from '../../domain/trackSignature';
import type {MutationResult, ServerWorkout, Tombstone, WorkoutMutation} from '../api/workouts.api';
import type {QueryRunner} from '../database/database';
import {tombstones, tracks, workouts} from '../database/schema';
import {findWorkoutRow, hasTombstone} from '../database/workoutQueries';
import {buildFieldColumns} from '../database/workoutRows';
import {replaceWithTombstone} from '../database/workoutWrites';

/** Stores the server's version, unless this phone has a change that it has not uploaded yet. */
export async function applyServerWorkout(
  transaction: QueryRunner,
  serverWorkout: ServerWorkout,
): Promise<void> {
  const {id, revision, updatedAt, hasTrack, ...fields} = serverWorkout;
  if (await hasTombstone(transaction, id)) {
    return;
  }
  const row = await findWorkoutRow(transaction, id);
  if (row?.mutationId) {
    // A null revision makes the next upload a create, which carries the track that the server lacks.
    const isTrackMissing = row.hasTrack && !hasTrack;
    await transaction
      .update(workouts)
      .set({revision: isTrackMissing ? null : revision})
      .where(eq(workouts.id, id));
    return;
  }
  if (row && hasTrack && !isEqual(getTrackSignature(row.fields), getTrackSignature(fields))) {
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

/** A merged duplicate stays until its pending edit is uploaded, for the merge target to gain it. */
export async function applyServerTombstone(
  transaction: QueryRunner,
  {workoutId, mergedIntoId}: Tombstone,
): Promise<void> {
  const duplicateRow = mergedIntoId ? await findWorkoutRow(transaction, workoutId) : undefined;
  if (duplicateRow?.mutationId && !duplicateRow.fieldErrors) {
    return;
  }
  await replaceWithTombstone(transaction, {workoutId, mergedIntoId, isSynced: true});
}

export async function applyMutationResult(
  transaction: QueryRunner,
  {kind, workoutId, mutationId}: WorkoutMutation,
  result: MutationResult,
): Promise<void> {
  // An edit made during the request has a new mutationId, and stays pending.
  const isUploadedVersion = and(eq(workouts.id, workoutId), eq(workouts.mutationId, mutationId));
  switch (result.status) {
    case 'stored':
      await transaction.update(workouts).set({mutationId: null}).where(isUploadedVersion);
      return applyServerWorkout(transaction, result.workout);
    case 'deleted':
      await transaction.update(workouts).set({mutationId: null}).where(isUploadedVersion);
      return applyServerTombstone(transaction, result);
    case 'rejected':
      if (kind === 'delete') {
        // The server cannot hold an id that it rejects, and a retry would block every upload.
        return replaceWithTombstone(transaction, {workoutId, isSynced: true});
      }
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
