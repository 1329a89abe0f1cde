import {eq} from 'drizzle-orm';

import type {KeyValueStore} from '../../platform/storage';
import type {QueryRunner} from './database';
import {keyValues} from './schema';

export function createDatabaseKeyValueStore(runner: QueryRunner): KeyValueStore {
  return {
    async getItem(key) {
      const row = await runner.select().from(keyValues).where(eq(keyValues.key, key)).get();
      return row?.value ?? null;
    },
    async setItem(key, value) {
      await runner
        .insert(keyValues)
        .values({key, value})
        .onConflictDoUpdate({target: keyValues.key, set: {value}});
    },
    async removeItem(key) {
      await runner.delete(keyValues).where(eq(keyValues.key, key));
    },
  };
}

export async function readJsonValue<T>(runner: QueryRunner, key: string): Promise<T | null> {
  const json = await createDatabaseKeyValueStore(runner).getItem(key);
  return json === null ? null : JSON.parse(json);
}

export async function writeJsonValue(
  runner: QueryRunner,
  key: string,
  value: unknown,
): Promise<void> {
  await createDatabaseKeyValueStore(runner).setItem(key, JSON.stringify(value));
}
