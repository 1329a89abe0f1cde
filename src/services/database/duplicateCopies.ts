import {sql} from 'drizzle-orm';

import type {QueryRunner} from './database';
import {workouts} from './schema';

/** Each watch workout that awaits upload, with the phone's recording that the server will join to it. */
const UNMERGED_PAIRS = sql`from ${workouts} as watch
  join ${workouts} as phone on phone.id = json_extract(watch.fields, '$.replacesWorkoutId')
  where watch.mutation_id is not null and watch.revision is null
    and watch.field_errors is null and phone.field_errors is null`;

/** Lists and totals leave out the shorter copy of such a pair. Every index covers `rowid`. */
export const IS_LISTED = sql`${workouts}.rowid not in (
  select case
    when (ifnull(watch.distance_m, 0), watch.moving_s) < (ifnull(phone.distance_m, 0), phone.moving_s)
    then watch.rowid else phone.rowid end
  ${UNMERGED_PAIRS})`;

/** The other copies of the workout with `workoutId`, until the server has joined them. */
export async function listUnmergedCopyIds(
  queryRunner: QueryRunner,
  workoutId: string,
): Promise<string[]> {
  const rows = await queryRunner.values<[string, string]>(
    sql`select watch.id, phone.id ${UNMERGED_PAIRS} and ${workoutId} in (watch.id, phone.id)`,
  );
  return rows.flat().filter(id => id !== workoutId);
}
