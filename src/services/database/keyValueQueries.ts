import {eq} from 'drizzle-orm';

import type {QueryRunner} from './database';
import {keyValues} from './schema';

export async function readJsonValue<T>(queryRunner: QueryRunner, key: string): Promise<T | null> {
  const row = await queryRunner.select().from(keyValues).where(eq(keyValues.key, key)).get();
  return row ? JSON.parse(row.value) : null;
}

export async function writeJsonValue(
  queryRunner: QueryRunner,
  key: string,
  data: unknown,
): Promise<void> {
  const value = JSON.stringify(data);
  await queryRunner
    .insert(keyValues)
    .values({key, value})
    .onConflictDoUpdate({target: keyValues.key, set: {value}});
}
