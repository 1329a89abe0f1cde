import {and, asc, between, count, desc, inArray, isNotNull, lt, min, or, sql} from 'drizzle-orm';
import {compact} from 'lodash';

import {RUN_ACTIVITY_TYPE_IDS} from '../../domain/activityCatalog';
import {COURSE_LENGTH_TOLERANCE, createCourseMatcher} from '../../domain/progress/sameCourse';
import type {RunTotals} from '../../domain/progress/trophies';
import type {Workout} from '../../domain/workout';
import type {QueryRunner} from './database';
import {IS_LISTED} from './duplicateCopies';
import {workouts} from './schema';
import {convertRowToWorkout} from './workoutRows';

const MAX_COURSE_CANDIDATE_COUNT = 300;
const MAX_COURSE_RUN_COUNT = 11;
/** The Julian day of the Monday that `getWeekIndex` counts from. */
const FIRST_MONDAY_JULIAN_DAY = 2440584.5;

const IS_RUN = inArray(workouts.activityTypeId, RUN_ACTIVITY_TYPE_IDS);
const IS_UNSYNCED_RECORD_SOURCE = sql`${isNotNull(workouts.mutationId)} and json_extract(${workouts.fields}, '$.isExcludedFromRecords') is not 1`;
const SUMMARY_POLYLINE = sql<string | null>`json_extract(${workouts.fields}, '$.summaryPolyline')`;

export async function findFirstWorkoutDate(queryRunner: QueryRunner): Promise<string | null> {
  const [row] = await queryRunner.select({date: min(workouts.localDate)}).from(workouts);
  return row!.date;
}

export async function sumRunTotals(queryRunner: QueryRunner): Promise<RunTotals> {
  const [totals] = await queryRunner
    .select({
      runCount: count(),
      distanceM: sql<number>`total(${workouts.distanceM})`,
      elevGainM: sql<number>`total(${workouts.elevGainM})`,
      longestUnsyncedM: sql<number>`coalesce(max(${workouts.distanceM}) filter (where ${IS_UNSYNCED_RECORD_SOURCE}), 0)`,
    })
    .from(workouts)
    .where(and(IS_RUN, IS_LISTED));
  return totals!;
}

/** The weeks with a workout, ascending. */
export async function listWorkoutWeekIndexes(queryRunner: QueryRunner): Promise<number[]> {
  const weekIndex = sql<number>`cast((julianday(${workouts.localDate}) - ${FIRST_MONDAY_JULIAN_DAY}) / 7 as integer)`;
  const rows = await queryRunner
    .selectDistinct({weekIndex})
    .from(workouts)
    .orderBy(asc(workouts.localDate));
  return rows.map(row => row.weekIndex);
}

/** The outlines of `workoutIds`, and of the runs that the server has not seen yet. */
export async function listRunPolylines(
  queryRunner: QueryRunner,
  workoutIds: string[],
): Promise<string[]> {
  const rows = await queryRunner
    .select({activityTypeId: workouts.activityTypeId, polyline: SUMMARY_POLYLINE})
    .from(workouts)
    .where(
      or(
        sql`${workouts.id} in (select value from json_each(${JSON.stringify(workoutIds)}))`,
        sql`${workouts.id} in (select id from ${workouts} where ${isNotNull(workouts.mutationId)})`,
      ),
    );
  const runRows = rows.filter(row => RUN_ACTIVITY_TYPE_IDS.includes(row.activityTypeId));
  return compact(runRows.map(row => row.polyline));
}

/** The latest runs of the same course before `run`, newest first. */
export async function listEarlierCourseRuns(
  queryRunner: QueryRunner,
  {summaryPolyline, distanceM, startAt}: Workout,
): Promise<Workout[]> {
  if (!summaryPolyline || !distanceM) {
    return [];
  }
  const toleranceM = distanceM * COURSE_LENGTH_TOLERANCE;
  const rows = await queryRunner
    .select()
    .from(workouts)
    .where(
      and(
        IS_RUN,
        lt(workouts.startAtMs, Date.parse(startAt)),
        between(workouts.distanceM, distanceM - toleranceM, distanceM + toleranceM),
      ),
    )
    .orderBy(desc(workouts.startAtMs))
    .limit(MAX_COURSE_CANDIDATE_COUNT);
  const isSameCourse = createCourseMatcher(summaryPolyline);
  const runs: Workout[] = [];
  for (const run of rows.map(convertRowToWorkout)) {
    const isComparable = !run.isExcludedFromRecords && run.movingS > 0;
    if (isComparable && run.summaryPolyline && isSameCourse(run.summaryPolyline)) {
      runs.push(run);
    }
    if (runs.length === MAX_COURSE_RUN_COUNT) {
      break;
    }
  }
  return runs;
}
