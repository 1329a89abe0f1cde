import {and, between, count, desc, eq, inArray, isNotNull, max, type SQL, sql} from 'drizzle-orm';

import {isRun} from '../../domain/activityCatalog';
import type {DayTotals, WorkoutFilter} from '../../domain/history';
import type {ShoeUsage} from '../../domain/shoes';
import type {ColumnarTrack} from '../../domain/track/trackPoint';
import type {Workout} from '../../domain/workout';
import type {QueryRunner} from './database';
import {IS_LISTED} from './duplicateCopies';
import {tombstones, tracks, type WorkoutRow, workouts} from './schema';
import {convertRowToWorkout} from './workoutRows';
import {buildSearchCondition} from './workoutSearch';

export type WorkoutCursor = Pick<Workout, 'startAt' | 'id'>;

export async function findWorkoutRow(
  queryRunner: QueryRunner,
  workoutId: string,
): Promise<WorkoutRow | undefined> {
  return queryRunner.select().from(workouts).where(eq(workouts.id, workoutId)).get();
}

export async function hasTombstone(queryRunner: QueryRunner, workoutId: string): Promise<boolean> {
  return (await queryRunner.$count(tombstones, eq(tombstones.workoutId, workoutId))) > 0;
}

/** True for a workout that exists, was deleted or was merged. */
export async function isWorkoutIdUsed(
  queryRunner: QueryRunner,
  workoutId: string,
): Promise<boolean> {
  return (
    (await findWorkoutRow(queryRunner, workoutId)) !== undefined ||
    hasTombstone(queryRunner, workoutId)
  );
}

/** Follows a merge, so the id of a duplicate finds the workout that it became part of. */
export async function findMergedWorkoutRow(
  queryRunner: QueryRunner,
  workoutId: string,
): Promise<WorkoutRow | undefined> {
  const tombstone = await queryRunner
    .select()
    .from(tombstones)
    .where(eq(tombstones.workoutId, workoutId))
    .get();
  return findWorkoutRow(queryRunner, tombstone?.mergedIntoId ?? workoutId);
}

/** Follows a merge. */
export async function findWorkout(
  queryRunner: QueryRunner,
  workoutId: string,
): Promise<Workout | null> {
  const row = await findMergedWorkoutRow(queryRunner, workoutId);
  return row ? convertRowToWorkout(row) : null;
}

/** Those of `workoutIds` that this phone knows to be deleted, left out of records, or not runs. */
export async function listIdsWithoutRecords(
  queryRunner: QueryRunner,
  workoutIds: string[],
): Promise<string[]> {
  const deletions = await queryRunner
    .select()
    .from(tombstones)
    .where(inArray(tombstones.workoutId, workoutIds));
  const rows = await queryRunner.select().from(workouts).where(inArray(workouts.id, workoutIds));
  const excludedRows = rows.filter(
    row => row.fields.isExcludedFromRecords || !isRun(row.activityTypeId),
  );
  return [...deletions.map(row => row.workoutId), ...excludedRows.map(row => row.id)];
}

function buildFilterCondition({
  activityTypeIds,
  dateRange,
  searchText = '',
}: WorkoutFilter): SQL | undefined {
  return and(
    IS_LISTED,
    activityTypeIds && inArray(workouts.activityTypeId, activityTypeIds),
    dateRange && between(workouts.localDate, dateRange.firstDate, dateRange.lastDate),
    buildSearchCondition(searchText),
  );
}

/** Newest first, starting after `cursor`. */
export async function listWorkouts(
  queryRunner: QueryRunner,
  {limit, cursor, filter = {}}: {limit: number; cursor?: WorkoutCursor; filter?: WorkoutFilter},
): Promise<Workout[]> {
  const isAfterCursor =
    cursor &&
    sql`(${workouts.startAtMs}, ${workouts.id}) < (${Date.parse(cursor.startAt)}, ${cursor.id})`;
  const rows = await queryRunner
    .select()
    .from(workouts)
    .where(and(isAfterCursor, buildFilterCondition(filter)))
    .orderBy(desc(workouts.startAtMs), desc(workouts.id))
    .limit(limit);
  return rows.map(convertRowToWorkout);
}

/** Newest first. Both local dates are inclusive. */
export async function listWorkoutsBetween(
  queryRunner: QueryRunner,
  firstDate: string,
  lastDate: string,
): Promise<Workout[]> {
  const rows = await queryRunner
    .select()
    .from(workouts)
    .where(buildFilterCondition({dateRange: {firstDate, lastDate}}))
    .orderBy(desc(workouts.startAtMs));
  return rows.map(convertRowToWorkout);
}

/** With `isByMonth`, one of a month's dates carries the totals of all of them. */
export async function listDayTotals(
  queryRunner: QueryRunner,
  filter: WorkoutFilter,
  {isByMonth = false} = {},
): Promise<DayTotals[]> {
  return queryRunner
    .select({
      localDate: workouts.localDate,
      // Unlike sum(), total() is 0 when every value is null.
      distanceM: sql<number>`total(${workouts.distanceM})`,
      movingS: sql<number>`total(${workouts.movingS})`,
      workoutCount: count(),
    })
    .from(workouts)
    .where(buildFilterCondition(filter))
    .groupBy(isByMonth ? sql`substr(${workouts.localDate}, 1, 7)` : workouts.localDate);
}

/** The most recently used type first. */
export async function listLoggedActivityTypeIds(queryRunner: QueryRunner): Promise<number[]> {
  const rows = await queryRunner
    .select({activityTypeId: workouts.activityTypeId})
    .from(workouts)
    .groupBy(workouts.activityTypeId)
    .orderBy(desc(max(workouts.startAtMs)));
  return rows.map(row => row.activityTypeId);
}

export async function listShoeUsages(queryRunner: QueryRunner): Promise<ShoeUsage[]> {
  const shoeId = sql<string | null>`json_extract(${workouts.fields}, '$.shoeId')`;
  return queryRunner
    .select({
      shoeId,
      distanceM: sql<number>`total(${workouts.distanceM})`,
      lastUsedAtMs: sql<number>`max(${workouts.startAtMs})`,
    })
    .from(workouts)
    .where(IS_LISTED)
    .groupBy(shoeId);
}

export async function countUnsyncedWorkouts(queryRunner: QueryRunner): Promise<number> {
  return queryRunner.$count(workouts, isNotNull(workouts.mutationId));
}

export async function findTrack(
  queryRunner: QueryRunner,
  workoutId: string,
): Promise<ColumnarTrack | null> {
  const row = await queryRunner.select().from(tracks).where(eq(tracks.workoutId, workoutId)).get();
  return row?.track ?? null;
}
