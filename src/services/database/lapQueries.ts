import {and, desc, gt, lt, sql} from 'drizzle-orm';

import type {Workout} from '../../domain/workout';
import type {QueryRunner} from './database';
import {workouts} from './schema';
import {convertRowToWorkout} from './workoutRows';

const MAX_SESSION_COUNT = 50;
const MAX_AGE_MS = 365 * 24 * 3600 * 1000;

/** The workouts with repeats in the year before `startAtMs`, newest first. */
export async function listEarlierSessions(
  queryRunner: QueryRunner,
  startAtMs: number,
): Promise<Workout[]> {
  const hasRepeats = sql`exists (select 1 from json_each(${workouts.fields}, '$.laps') as lap
    where json_extract(lap.value, '$.step.kind') = 'fast')`;
  const rows = await queryRunner
    .select()
    .from(workouts)
    .where(
      and(
        lt(workouts.startAtMs, startAtMs),
        gt(workouts.startAtMs, startAtMs - MAX_AGE_MS),
        hasRepeats,
      ),
    )
    .orderBy(desc(workouts.startAtMs))
    .limit(MAX_SESSION_COUNT);
  return rows.map(convertRowToWorkout);
}
