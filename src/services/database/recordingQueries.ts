import type {RecordedPoint} from '../../domain/recording/RecordingTrack';
import type {QueryRunner} from './database';
import {recordedPoints, type RecordingRow, recordings} from './schema';

export async function findRecording(runner: QueryRunner): Promise<RecordingRow | undefined> {
  return runner.select().from(recordings).get();
}

export async function insertRecording(runner: QueryRunner, row: RecordingRow): Promise<void> {
  await runner.insert(recordings).values(row);
}

export async function updateRecording(
  runner: QueryRunner,
  changes: Partial<RecordingRow>,
): Promise<void> {
  await runner.update(recordings).set(changes);
}

export async function deleteRecording(transaction: QueryRunner): Promise<void> {
  await transaction.delete(recordedPoints);
  await transaction.delete(recordings);
}

export async function listRecordedPoints(runner: QueryRunner): Promise<RecordedPoint[]> {
  return runner.select().from(recordedPoints).orderBy(recordedPoints.t);
}

export async function insertRecordedPoint(
  runner: QueryRunner,
  point: RecordedPoint,
): Promise<void> {
  await runner.insert(recordedPoints).values(point).onConflictDoNothing();
}
