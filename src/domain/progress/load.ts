import {range, sumBy} from 'lodash';
import moment from 'moment';

import {isRun} from '../activityCatalog';
import {addDays} from '../dates';
import {getSessionDistanceM, type Plan} from '../plans/plan';
import type {Workout} from '../workout';

export const USUAL_RANGE = {min: 0.8, max: 1.3};
const SPIKE_RATIO = 1.5;
const RECENT_DAYS = 7;
const USUAL_DAYS = 28;
const MIN_USUAL_DAYS = 21;
const CHART_WEEK_COUNT = 12;
/** How far back `listLoadWeeks` reads. */
export const LOAD_HISTORY_DAYS = CHART_WEEK_COUNT * RECENT_DAYS + USUAL_DAYS;
/** For a workout without a rating that the server has not estimated yet. */
const DEFAULT_EFFORT = 4;
/** A week is as planned up to this multiple of its planned distance. */
const MAX_PLANNED_RATIO = 1.15;
/** And up to this share of load from other activities that the plan does not hold. */
const MAX_UNPLANNED_SHARE = 0.25;

type LoadWorkout = Pick<
  Workout,
  'id' | 'localDate' | 'activityTypeId' | 'movingS' | 'distanceM' | 'effort'
>;

export interface LoadHistory {
  workouts: LoadWorkout[];
  /** The date of the user's first workout, which `workouts` need not hold. */
  firstDate: string | null;
  estimatedEfforts: Record<string, number>;
  plan: Plan | null;
}

export type LoadStatus =
  'unknown' | 'low' | 'plannedRest' | 'normal' | 'plannedRise' | 'high' | 'spike';

export interface LoadComparison {
  recent: number;
  /** Null with too little history. */
  usual: number | null;
}

/** The seven days that end with `lastDate`. */
export interface LoadWeek {
  firstDate: string;
  lastDate: string;
  load: LoadComparison;
  runningDistanceM: LoadComparison;
  status: LoadStatus;
  /** The comparison that decided `status`. */
  basis: 'load' | 'runningDistanceM';
  estimatedCount: number;
}

export function calculateLoad(effort: number, movingS: number): number {
  return (effort * movingS) / 60;
}

function getWorkoutLoad({id, effort, movingS}: LoadWorkout, history: LoadHistory): number {
  return calculateLoad(effort ?? history.estimatedEfforts[id] ?? DEFAULT_EFFORT, movingS);
}

export function getRunningDistanceM({activityTypeId, distanceM}: LoadWorkout): number {
  return isRun(activityTypeId) ? (distanceM ?? 0) : 0;
}

export function getLoadRatio({recent, usual}: LoadComparison): number {
  return usual ? recent / usual : 0;
}

function classifyRatio(ratio: number): LoadStatus {
  if (ratio > USUAL_RANGE.max) {
    return ratio > SPIKE_RATIO ? 'spike' : 'high';
  }
  return ratio < USUAL_RANGE.min ? 'low' : 'normal';
}

/** A planned easy week is not a decline, and a week done as planned is not a spike. */
function applyPlan(week: LoadWeek, workouts: LoadWorkout[], history: LoadHistory): LoadStatus {
  const {sessions: allSessions = [], weeks = []} = history.plan ?? {};
  const sessions = allSessions.filter(({date}) => date >= week.firstDate && date <= week.lastDate);
  if (week.status === 'low') {
    const phases = sessions.map(({weekNumber}) => weeks[weekNumber]?.phase);
    return phases.includes('taper') || phases.includes('recovery') ? 'plannedRest' : 'low';
  }
  const unplannedWorkouts = workouts.filter(
    ({id, activityTypeId}) =>
      !isRun(activityTypeId) && !sessions.some(({workoutId}) => workoutId === id),
  );
  const isAsPlanned =
    sessions.length > 0 &&
    week.runningDistanceM.recent <= MAX_PLANNED_RATIO * sumBy(sessions, getSessionDistanceM) &&
    sumBy(unplannedWorkouts, workout => getWorkoutLoad(workout, history)) <=
      MAX_UNPLANNED_SHARE * week.load.recent;
  const isAboveUsual = week.status === 'high' || week.status === 'spike';
  return isAboveUsual && isAsPlanned ? 'plannedRise' : week.status;
}

export function assessLoad(history: LoadHistory, lastDate: string): LoadWeek {
  const firstDate = addDays(lastDate, 1 - RECENT_DAYS);
  const usualFirstDate = addDays(firstDate, -USUAL_DAYS);
  const recentWorkouts = history.workouts.filter(
    ({localDate}) => localDate >= firstDate && localDate <= lastDate,
  );
  const usualWorkouts = history.workouts.filter(
    ({localDate}) => localDate >= usualFirstDate && localDate < firstDate,
  );
  const usualDays = Math.min(
    moment(firstDate).diff(history.firstDate ?? firstDate, 'days'),
    USUAL_DAYS,
  );

  function compareWithUsual(getValue: (workout: LoadWorkout) => number): LoadComparison {
    const usualTotal = usualDays >= MIN_USUAL_DAYS ? sumBy(usualWorkouts, getValue) : 0;
    return {
      recent: sumBy(recentWorkouts, getValue),
      usual: usualTotal > 0 ? (usualTotal * RECENT_DAYS) / usualDays : null,
    };
  }

  const load = compareWithUsual(workout => getWorkoutLoad(workout, history));
  const runningDistanceM = compareWithUsual(getRunningDistanceM);
  const distanceRatio = getLoadRatio(runningDistanceM);
  const isByDistance =
    distanceRatio > USUAL_RANGE.max &&
    (distanceRatio > SPIKE_RATIO || getLoadRatio(load) <= SPIKE_RATIO);
  const week: LoadWeek = {
    firstDate,
    lastDate,
    load,
    runningDistanceM,
    status: load.usual
      ? classifyRatio(isByDistance ? distanceRatio : getLoadRatio(load))
      : 'unknown',
    basis: isByDistance ? 'runningDistanceM' : 'load',
    estimatedCount: recentWorkouts.filter(({effort}) => effort === null).length,
  };
  return {...week, status: applyPlan(week, recentWorkouts, history)};
}

/** Oldest first. The last one ends today. */
export function listLoadWeeks(history: LoadHistory, today: string): LoadWeek[] {
  return range(1 - CHART_WEEK_COUNT, 1).map(offset =>
    assessLoad(history, addDays(today, RECENT_DAYS * offset)),
  );
}
