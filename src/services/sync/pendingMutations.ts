import {and, eq, isNotNull, isNull} from 'drizzle-orm';
import {omit} from 'lodash';
import {v4 as generateUuid} from 'uuid';

import type {WorkoutMutation} from '../api/workouts.api';
import type {QueryRunner} from '../database/database';
import {tombstones, type WorkoutRow, workouts} from '../database/schema';
import {findTrack} from '../database/workoutQueries';

const MAX_BATCH_MUTATION_COUNT = 100;
const MAX_BATCH_BYTES = 1_000_000;

async function buildMutation(queryRunner: QueryRunner, row: WorkoutRow): Promise<WorkoutMutation> {
  const header = {
    mutationId: row.mutationId!,
    workoutId: row.id,
    updatedAt: new Date(row.updatedAtMs).toISOString(),
  };
  if (row.revision === null) {
    return {
      ...header,
      kind: 'create',
      workout: row.fields,
      track: await findTrack(queryRunner, row.id),
    };
  }
  const editableFields = omit(row.fields, 'source', 'routeId', 'deviceId', 'deviceName', 'goal');
  return {...header, kind: 'edit', workout: editableFields};
}

async function buildDeletionBatch(
  queryRunner: QueryRunner,
  nowMs: number,
): Promise<WorkoutMutation[]> {
  const rows = await queryRunner
    .select()
    .from(tombstones)
    .where(eq(tombstones.isSynced, false))
    .limit(MAX_BATCH_MUTATION_COUNT);
  const updatedAt = new Date(nowMs).toISOString();
  return rows.map(({workoutId}) => ({
    kind: 'delete',
    mutationId: generateUuid(),
    workoutId,
    updatedAt,
  }));
}

/** A workout that alone exceeds MAX_BATCH_BYTES gets a batch of its own. */
async function buildUploadBatch(queryRunner: QueryRunner): Promise<WorkoutMutation[]> {
  const rows = await queryRunner
    .select()
    .from(workouts)
    .where(and(isNotNull(workouts.mutationId), isNull(workouts.fieldErrors)))
    .orderBy(workouts.startAtMs)
    .limit(MAX_BATCH_MUTATION_COUNT);
  const batch: WorkoutMutation[] = [];
  let batchBytes = 0;
  for (const row of rows) {
    const mutation = await buildMutation(queryRunner, row);
    batchBytes += JSON.stringify(mutation).length;
    if (batch.length > 0 && batchBytes > MAX_BATCH_BYTES) {
      break;
    }
    batch.push(mutation);
  }
  return batch;
}

/** Deletions go first, so that a new workout is not merged into one that is about to be deleted. */
export async function buildNextBatch(
  queryRunner: QueryRunner,
  nowMs: number,
): Promise<WorkoutMutation[]> {
  const deletions = await buildDeletionBatch(queryRunner, nowMs);
  return deletions.length > 0 ? deletions : buildUploadBatch(queryRunner);
}
