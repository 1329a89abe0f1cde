import {and, between, count, desc, eq, inArray, isNotNull, max, type SQL, sql} from 'drizzle-orm';

import type {ShoeUsage} from '../../domain/connections/shoes';
import type {DayTotals, WorkoutFilter} from '../../domain/history';
import type {ColumnarTrack} from '../../domain/track/trackPoint';
import type {Workout} from '../../domain/workout';
import type {QueryRunner} from './database';
import {tombstones, tracks, type WorkoutRow, workouts} from './schema';
import {convertRowToWorkout} from './workoutRows';

export type WorkoutCursor = Pick<Workout, 'startAt' | 'id'>;

export async function findWorkoutRow(
  runner: QueryRunner,
  workoutId: string,
): Promise<WorkoutRow | undefined> {
  return runner.select().from(workouts).where(eq(workouts.id, workoutId)).get();
}

export async function hasTombstone(runner: QueryRunner, workoutId: string): Promise<boolean> {
  return (await runner.$count(tombstones, eq(tombstones.workoutId, workoutId))) > 0;
}

/** True for a workout that exists, was deleted or was merged. */
export async function isWorkoutIdUsed(runner: QueryRunner, workoutId: string): Promise<boolean> {
  return (await findWorkoutRow(runner, workoutId)) !== undefined || hasTombstone(runner, workoutId);
}

/** Follows a merge, so the id of a duplicate finds the workout that it became part of. */
export async function findWorkout(runner: QueryRunner, workoutId: string): Promise<Workout | null> {
  const tombstone = await runner
    .select()
    .from(tombstones)
    .where(eq(tombstones.workoutId, workoutId))
    .get();
  const row = await findWorkoutRow(runner, tombstone?.mergedIntoId ?? workoutId);
  return row ? convertRowToWorkout(row) : null;
}

function buildFilterCondition({activityTypeIds, dateRange}: WorkoutFilter): SQL | undefined {
  return and(
    activityTypeIds && inArray(workouts.activityTypeId, activityTypeIds),
    dateRange && between(workouts.localDate, dateRange.firstDate, dateRange.lastDate),
  );
}

/** Newest first, starting after `cursor`. */
export async function listWorkouts(
  runner: QueryRunner,
  {limit, cursor, filter = {}}: {limit: number; cursor?: WorkoutCursor; filter?: WorkoutFilter},
): Promise<Workout[]> {
  const isAfterCursor =
    cursor &&
    sql`(${workouts.startAtMs}, ${workouts.id}) < (${Date.parse(cursor.startAt)}, ${cursor.id})`;
  const rows = await runner
    .select()
    .from(workouts)
    .where(and(isAfterCursor, buildFilterCondition(filter)))
    .orderBy(desc(workouts.startAtMs), desc(workouts.id))
    .limit(limit);
  return rows.map(convertRowToWorkout);
}

/** Newest first. Both local dates are inclusive. */
export async function listWorkoutsBetween(
  runner: QueryRunner,
  firstDate: string,
  lastDate: string,
): Promise<Workout[]> {
  const rows = await runner
    .select()
    .from(workouts)
    .where(between(workouts.localDate, firstDate, lastDate))
    .orderBy(desc(workouts.startAtMs));
  return rows.map(convertRowToWorkout);
}

export async function listDayTotals(
  runner: QueryRunner,
  filter: WorkoutFilter,
): Promise<DayTotals[]> {
  return runner
    .select({
      localDate: workouts.localDate,
      // Unlike sum(), total() is 0 when every value is null.
      distanceM: sql<number>`total(${workouts.distanceM})`,
      movingS: sql<number>`total(${workouts.movingS})`,
      workoutCount: count(),
    })
    .from(workouts)
    .where(buildFilterCondition(filter))
    .groupBy(workouts.localDate);
}

/** The most recently used type first. */
export async function listLoggedActivityTypeIds(runner: QueryRunner): Promise<number[]> {
  const rows = await runner
    .select({activityTypeId: workouts.activityTypeId})
    .from(workouts)
    .groupBy(workouts.activityTypeId)
    .orderBy(desc(max(workouts.startAtMs)));
  return rows.map(row => row.activityTypeId);
}

export async function listShoeUsages(runner: QueryRunner): Promise<ShoeUsage[]> {
  const shoeId = sql<string | null>`json_extract(${workouts.fields}, '$.shoeId')`;
  return runner
    .select({
      shoeId,
      distanceM: sql<number>`total(${workouts.distanceM})`,
      lastUsedAtMs: sql<number>`max(${workouts.startAtMs})`,
    })
    .from(workouts)
    .groupBy(shoeId);
}

export async function countUnsyncedWorkouts(runner: QueryRunner): Promise<number> {
  return runner.$count(workouts, isNotNull(workouts.mutationId));
}

export async function findTrack(
  runner: QueryRunner,
  workoutId: string,
): Promise<ColumnarTrack | null> {
  const row = await runner.select().from(tracks).where(eq(tracks.workoutId, workoutId)).get();
  return row?.track ?? null;
}
