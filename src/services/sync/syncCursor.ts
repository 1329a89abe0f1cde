import type {QueryRunner} from '../database/database';
import {readJsonValue, writeJsonValue} from '../database/keyValueQueries';

const STORAGE_KEY = 'syncCursor';

export interface SyncCursor {
  syncEpoch: string;
  revision: number;
  /** Pages of the first download remain. Absent means false. */
  isInitialDownload?: boolean;
}

/** Null until the first page is stored. */
export function readSyncCursor(queryRunner: QueryRunner): Promise<SyncCursor | null> {
  return readJsonValue(queryRunner, STORAGE_KEY);
}

export function writeSyncCursor(queryRunner: QueryRunner, cursor: SyncCursor): Promise<void> {
  return writeJsonValue(queryRunner, STORAGE_KEY, cursor);
}

export function isInitialDownload(cursor: SyncCursor | null): boolean {
  return cursor === null || cursor.isInitialDownload === true;
}
