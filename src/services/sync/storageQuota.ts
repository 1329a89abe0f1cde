import {sql} from 'drizzle-orm';

import {STORAGE_QUOTA_CODE} from '../../core/apiError';
import type {QueryRunner} from '../database/database';
import {workouts} from '../database/schema';

/** Makes the workouts that the account had no room for pending again. */
export async function retryWorkoutsOverQuota(transaction: QueryRunner): Promise<void> {
  await transaction
    .update(workouts)
    .set({fieldErrors: null})
    .where(sql`${workouts.fieldErrors} ->> '$[0].code' = ${STORAGE_QUOTA_CODE}`);
}
