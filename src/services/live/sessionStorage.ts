/** Keeps the live session across a restart of the app, so that a shared link continues to work. */
import type {LiveSession} from '../api/live.api';
import type {Database} from '../database/database';
import {readJsonValue, writeJsonValue} from '../database/keyValueQueries';

const STORAGE_KEY = 'liveSession';

export async function findStoredSession(
  database: Database,
  workoutId: string,
): Promise<LiveSession | null> {
  const session = await readJsonValue<LiveSession>(database, STORAGE_KEY);
  return session?.workoutId === workoutId ? session : null;
}

export async function storeSession(database: Database, session: LiveSession | null): Promise<void> {
  await writeJsonValue(database, STORAGE_KEY, session).catch(() => {
    // With full storage, sharing still works until the app restarts.
  });
}
