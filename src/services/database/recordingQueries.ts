import {gt} from 'drizzle-orm';

import type {RecordedPoint} from '../../domain/recording/RecordingTrack';
import type {QueryRunner} from './database';
import {recordedPoints, type RecordingRow, recordings} from './schema';

export async function findRecording(queryRunner: QueryRunner): Promise<RecordingRow | undefined> {
  return queryRunner.select().from(recordings).get();
}

export async function insertRecording(queryRunner: QueryRunner, row: RecordingRow): Promise<void> {
  await queryRunner.insert(recordings).values(row);
}

export async function updateRecording(
  queryRunner: QueryRunner,
  changes: Partial<RecordingRow>,
): Promise<void> {
  await queryRunner.update(recordings).set(changes);
}

export async function deleteRecording(transaction: QueryRunner): Promise<void> {
  await transaction.delete(recordedPoints);
  await transaction.delete(recordings);
}

export async function deleteRecordedPointsAfter(
  queryRunner: QueryRunner,
  timeMs: number,
): Promise<void> {
  await queryRunner.delete(recordedPoints).where(gt(recordedPoints.t, timeMs));
}

export async function listRecordedPoints(queryRunner: QueryRunner): Promise<RecordedPoint[]> {
  return queryRunner.select().from(recordedPoints).orderBy(recordedPoints.t);
}

export async function insertRecordedPoint(
  queryRunner: QueryRunner,
  point: RecordedPoint,
): Promise<void> {
  await queryRunner.insert(recordedPoints).values(point).onConflictDoNothing();
}
