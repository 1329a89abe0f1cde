import {and, eq, isNull} from 'drizzle-orm';
import {omit, pick} from 'lodash';
import {v4 as generateUuid} from 'uuid';

import type {WorkoutFields} from '../../domain/workout';
import type {MutationResult, ServerWorkout, Tombstone, WorkoutMutation} from '../api/workouts.api';
import type {QueryRunner} from '../database/database';
import {listStoredEdits, removeConfirmedEdits} from '../database/editTimes';
import type {ServerState, WorkoutRow} from '../database/schema';
import {tombstones, tracks, workouts} from '../database/schema';
import {findWorkoutRow, hasTombstone} from '../database/workoutQueries';
import {buildFieldColumns} from '../database/workoutRows';
import {replaceWithTombstone} from '../database/workoutWrites';

const SERVER_STATE_FIELDS = ['baseUpdatedAt', 'editedAt', 'trackVersion', 'suggestedTrim'] as const;

function splitServerWorkout(serverWorkout: ServerWorkout): {
  fields: WorkoutFields;
  serverState: ServerState;
} {
  const serverState = pick(serverWorkout, SERVER_STATE_FIELDS);
  return {
    fields: omit(serverWorkout, [
      'id',
      'revision',
      'updatedAt',
      'hasTrack',
      ...SERVER_STATE_FIELDS,
    ]),
    serverState,
  };
}

/** Release 1.0.0 stored no track version, so there any change may have replaced the track. */
function isTrackOutdated(row: WorkoutRow, {revision, trackVersion}: ServerWorkout): boolean {
  const isVersionUnknown = row.serverState === null && row.revision !== null;
  return (
    trackVersion > (row.serverState?.trackVersion ?? 0) ||
    (isVersionUnknown && row.revision !== revision)
  );
}

/** Stores the server's version, unless this phone has a change that it has not uploaded yet. */
export async function applyServerWorkout(
  transaction: QueryRunner,
  serverWorkout: ServerWorkout,
): Promise<void> {
  const {id, revision, updatedAt, hasTrack} = serverWorkout;
  const {fields, serverState} = splitServerWorkout(serverWorkout);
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
  if (row && hasTrack && isTrackOutdated(row, serverWorkout)) {
    await transaction.delete(tracks).where(eq(tracks.workoutId, id));
  }
  const values = {
    ...buildFieldColumns(fields),
    revision,
    hasTrack,
    serverState,
    pendingEdits: null,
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

/** An edit made during the request has a new mutationId, and stays pending. */
async function confirmMutation(
  transaction: QueryRunner,
  mutation: WorkoutMutation,
  serverWorkout: ServerWorkout,
): Promise<void> {
  const row = await findWorkoutRow(transaction, mutation.workoutId);
  const isRow = eq(workouts.id, mutation.workoutId);
  if (row?.mutationId === mutation.mutationId) {
    await transaction
      .update(workouts)
      .set({mutationId: null, revision: serverWorkout.revision})
      .where(isRow);
  } else if (row?.pendingEdits && mutation.kind !== 'delete') {
    const pendingEdits = removeConfirmedEdits(
      row.pendingEdits,
      mutation.editTimes ?? {},
      serverWorkout,
    );
    await transaction.update(workouts).set({pendingEdits}).where(isRow);
  }
}

export async function applyMutationResult(
  transaction: QueryRunner,
  mutation: WorkoutMutation,
  result: MutationResult,
): Promise<void> {
  const {kind, workoutId, mutationId} = mutation;
  const isUploadedVersion = and(eq(workouts.id, workoutId), eq(workouts.mutationId, mutationId));
  switch (result.status) {
    case 'stored':
      await confirmMutation(transaction, mutation, result.workout);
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
  const {id, serverState, pendingEdits} = workouts;
  for (const row of await transaction.select({id, serverState, pendingEdits}).from(workouts)) {
    await transaction
      .update(workouts)
      .set({
        revision: null,
        mutationId: generateUuid(),
        pendingEdits: row.serverState
          ? {...listStoredEdits(row.serverState), ...row.pendingEdits}
          : row.pendingEdits,
        fieldErrors: null,
      })
      .where(eq(id, row.id));
  }
  await transaction
    .update(tombstones)
    .set({isSynced: false})
    .where(isNull(tombstones.mergedIntoId));
}
