import {max, range, sumBy} from 'lodash';
import moment from 'moment';

import type {LoadStatus, LoadWeek} from '../progress/load';
import type {Split} from '../track/splits';
import type {Workout} from '../workout';
import type {SessionKind} from './plan';

const MIN_BREAK_DAYS = 14;
const COMPARISON_DAYS = 30;
const MIN_COMPARISON_RUN_COUNT = 3;
const DISTANCE_SPIKE_FACTOR = 1.3;
const FAST_START_FACTOR = 1.08;
const MIN_SPLIT_COUNT = 3;
const MIN_HARD_EFFORT = 7;
const HARD_STREAK_RUN_COUNT = 3;
const STEADY_WEEK_COUNT = 4;
const MIN_STEADY_RUNS_PER_WEEK = 2;
/** No tip asks for more on top of these, or during a planned rest. */
const FULL_STATUSES: LoadStatus[] = ['spike', 'high', 'plannedRise', 'plannedRest'];

type Run = Pick<Workout, 'localDate' | 'distanceM' | 'effort'>;

export interface RunContext {
  run: Run;
  /** Newest first. */
  earlierRuns: Run[];
  splits: Split[];
  sessionKind: SessionKind | undefined;
  /** Up to today, since a tip is advice for the next runs. */
  recentLoad: LoadWeek;
}

export type CoachingTip =
  | {kind: 'loadSpike'; week: LoadWeek}
  | {kind: 'ongoingBreak' | 'returnAfterBreak'; dayCount: number}
  | {kind: 'distanceSpike'; distanceM: number; previousLongestM: number}
  | {kind: 'fastStart'; firstSpeedMps: number; laterSpeedMps: number}
  | {kind: 'hardEasyRun'; effort: number}
  | {kind: 'hardStreak'; runCount: number; effort: number}
  | {kind: 'steadyProgress'; runCount: number; distanceM: number};

function countDaysBetween(earlierDate: string, laterDate: string): number {
  return moment(laterDate).diff(earlierDate, 'days');
}

export function findLoadSpike({recentLoad}: Pick<RunContext, 'recentLoad'>): CoachingTip | null {
  return recentLoad.status === 'spike' ? {kind: 'loadSpike', week: recentLoad} : null;
}

function findReturnAfterBreak({run, earlierRuns: [previousRun]}: RunContext): CoachingTip | null {
  const dayCount = previousRun ? countDaysBetween(previousRun.localDate, run.localDate) : 0;
  return dayCount >= MIN_BREAK_DAYS ? {kind: 'returnAfterBreak', dayCount} : null;
}

function findDistanceSpike({run, earlierRuns}: RunContext): CoachingTip | null {
  const distanceM = run.distanceM ?? 0;
  const distancesM = earlierRuns
    .filter(({localDate}) => countDaysBetween(localDate, run.localDate) <= COMPARISON_DAYS)
    .flatMap(earlierRun => earlierRun.distanceM || []);
  const previousLongestM = max(distancesM) ?? 0;
  const isSpike =
    distancesM.length >= MIN_COMPARISON_RUN_COUNT &&
    distanceM > previousLongestM * DISTANCE_SPIKE_FACTOR;
  return isSpike ? {kind: 'distanceSpike', distanceM, previousLongestM} : null;
}

function findFastStart({splits, sessionKind}: RunContext): CoachingTip | null {
  const isUnevenByDesign = sessionKind === 'interval' || sessionKind === 'run_walk';
  if (isUnevenByDesign || splits.length < MIN_SPLIT_COUNT) {
    return null;
  }
  const firstSpeedMps = splits[0]!.distanceM / splits[0]!.durationS;
  const laterSpeedMps = sumBy(splits.slice(1), 'distanceM') / sumBy(splits.slice(1), 'durationS');
  const isFastStart = firstSpeedMps > laterSpeedMps * FAST_START_FACTOR;
  return isFastStart ? {kind: 'fastStart', firstSpeedMps, laterSpeedMps} : null;
}

function findHardEffort({run, earlierRuns, sessionKind}: RunContext): CoachingTip | null {
  const effort = run.effort ?? 0;
  if (effort >= MIN_HARD_EFFORT && (sessionKind === 'easy' || sessionKind === 'run_walk')) {
    return {kind: 'hardEasyRun', effort};
  }
  const runCount = [run, ...earlierRuns]
    .slice(0, HARD_STREAK_RUN_COUNT)
    .filter(recentRun => (recentRun.effort ?? 0) >= MIN_HARD_EFFORT).length;
  return runCount === HARD_STREAK_RUN_COUNT
    ? {kind: 'hardStreak', runCount, effort: MIN_HARD_EFFORT}
    : null;
}

function findSteadyProgress({run, earlierRuns, recentLoad}: RunContext): CoachingTip | null {
  const runs = [run, ...earlierRuns]
    .map(({localDate, distanceM}) => ({
      ageWeeks: moment(run.localDate).diff(localDate, 'weeks'),
      distanceM: distanceM ?? 0,
    }))
    .filter(({ageWeeks}) => ageWeeks < STEADY_WEEK_COUNT);
  const isSteady = range(STEADY_WEEK_COUNT).every(
    weekIndex =>
      runs.filter(({ageWeeks}) => ageWeeks === weekIndex).length >= MIN_STEADY_RUNS_PER_WEEK,
  );
  return isSteady && !FULL_STATUSES.includes(recentLoad.status)
    ? {kind: 'steadyProgress', runCount: runs.length, distanceM: sumBy(runs, 'distanceM')}
    : null;
}

/** The most important tip about one run: warnings first, encouragement last. */
export function findRunTip(context: RunContext): CoachingTip | null {
  return (
    findLoadSpike(context) ??
    findReturnAfterBreak(context) ??
    findDistanceSpike(context) ??
    findFastStart(context) ??
    findHardEffort(context) ??
    findSteadyProgress(context)
  );
}

export function findOngoingBreak(latestRun: Run, today: string): CoachingTip | null {
  const dayCount = countDaysBetween(latestRun.localDate, today);
  return dayCount >= MIN_BREAK_DAYS ? {kind: 'ongoingBreak', dayCount} : null;
}
