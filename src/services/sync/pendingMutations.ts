import {and, eq, isNotNull, isNull, notInArray} from 'drizzle-orm';
import {v4 as generateUuid} from 'uuid';

import type {WorkoutMutation} from '../api/workouts.api';
import type {QueryRunner} from '../database/database';
import {tombstones, workouts} from '../database/schema';
import {buildWorkoutMutation} from './workoutMutation';

const MAX_BATCH_MUTATION_COUNT = 100;
const MAX_BATCH_BYTES = 1_000_000;

async function buildDeletionBatch(
  queryRunner: QueryRunner,
  nowMs: number,
  skippedIds: string[],
): Promise<WorkoutMutation[]> {
  const rows = await queryRunner
    .select()
    .from(tombstones)
    .where(and(eq(tombstones.isSynced, false), notInArray(tombstones.workoutId, skippedIds)))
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
async function buildUploadBatch(
  queryRunner: QueryRunner,
  skippedIds: string[],
): Promise<WorkoutMutation[]> {
  const rows = await queryRunner
    .select()
    .from(workouts)
    .where(
      and(
        isNotNull(workouts.mutationId),
        isNull(workouts.fieldErrors),
        notInArray(workouts.id, skippedIds),
      ),
    )
    .orderBy(workouts.startAtMs)
    .limit(MAX_BATCH_MUTATION_COUNT);
  const batch: WorkoutMutation[] = [];
  let batchBytes = 0;
  for (const row of rows) {
    const mutation = await buildWorkoutMutation(queryRunner, row);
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
  skippedIds: string[],
): Promise<WorkoutMutation[]> {
  const deletions = await buildDeletionBatch(queryRunner, nowMs, skippedIds);
  return deletions.length > 0 ? deletions : buildUploadBatch(queryRunner, skippedIds);
}
