import {clamp, maxBy, sumBy} from 'lodash';
import moment from 'moment';

import type {Schemas} from '../../services/api/schemas';
import {listWeekDates} from '../dates';

export type Plan = Schemas['PlanResponse'];
export type PlanPreview = Schemas['PlanPreview'];
/** What a stored plan and a preview have in common. */
export type PlanOutline = PlanPreview;
export type PlanBreak = Schemas['BreakResponse'];
export type CatalogPlan = Schemas['CatalogPlan'];
export type PlanAdjustment = Schemas['PlanAdjustmentResponse'];
export type PlanSession = Schemas['PlanSessionResponse'];
export type ScheduledSession = Schemas['ScheduledSession'];
export type SessionKind = ScheduledSession['kind'];
export type TrainingSpeeds = Schemas['TrainingSpeeds'];
export type TrainingDays = Schemas['TrainingDays'];

/** `durationS` is null unless every run is timed. */
export interface WeekTotal {
  volumeM: number;
  durationS: number | null;
}

/** A catalog plan may start this much above what the user runs. */
export const MAX_START_FACTOR = 1.1;

export function countWeeks(plan: PlanOutline): number {
  return plan.weeks.length - 1;
}

/** 0 if the plan has sessions before its first Monday, otherwise 1. */
export function getFirstWeekNumber(plan: PlanOutline): number {
  return Math.min(plan.sessions[0]?.weekNumber ?? 1, 1);
}

/** The plan's week that contains `date`, or the nearest one. */
export function getWeekNumber(plan: PlanOutline, date: string): number {
  const weekNumber = moment(date).diff(plan.weeks[0]!.startDate, 'weeks');
  return clamp(weekNumber, getFirstWeekNumber(plan), countWeeks(plan));
}

export function listWeekSessions<Session extends ScheduledSession>(
  plan: {sessions: Session[]},
  weekNumber: number,
): Session[] {
  return plan.sessions.filter(session => session.weekNumber === weekNumber);
}

export function isSkipped(session: ScheduledSession | PlanSession): boolean {
  return 'status' in session && session.status === 'skipped';
}

export function calculateWeekTotal(plan: PlanOutline, weekNumber: number): WeekTotal {
  const runs = listWeekSessions(plan, weekNumber).filter(run => run.volumeM > 0 && !isSkipped(run));
  const isTimed = runs.length > 0 && runs.every(run => run.targetDurationS);
  return {
    volumeM: sumBy(runs, 'volumeM'),
    durationS: isTimed ? sumBy(runs, 'targetDurationS') : null,
  };
}

/** From week 1. */
export function listWeekTotals(plan: PlanOutline): WeekTotal[] {
  return plan.weeks.slice(1).map(week => calculateWeekTotal(plan, week.number));
}

/** The longest stretch of running: a run-walk counts as its longest step without a walk. */
export function findLongestRun(
  plan: PlanOutline,
): Pick<ScheduledSession, 'targetDistanceM' | 'targetDurationS'> {
  const distanceRuns = plan.sessions.filter(run => run.volumeM > 0 && run.targetDistanceM);
  const runSteps = plan.sessions.flatMap(({steps}) => steps.filter(({kind}) => kind === 'run'));
  return (
    maxBy(distanceRuns, 'volumeM') ?? {
      targetDistanceM: null,
      targetDurationS: maxBy(runSteps, 'durationS')?.durationS ?? 0,
    }
  );
}

/** The longest race whose plan starts near or below `weeklyDistanceM`. */
export function findSuggestedPlan(
  catalog: CatalogPlan[],
  weeklyDistanceM: number,
): CatalogPlan | undefined {
  const suitable = catalog.filter(
    plan =>
      plan.goalType === 'distance' && plan.weeklyDistanceM <= weeklyDistanceM * MAX_START_FACTOR,
  );
  return maxBy(suitable, 'weeklyDistanceM');
}

/** The time off that the user entered. */
export function listDeclaredBreaks(plan: Plan): PlanBreak[] {
  return plan.breaks?.filter(({reason}) => reason !== 'unplanned') ?? [];
}

export function findBreak(plan: Plan, date: string): PlanBreak | undefined {
  return listDeclaredBreaks(plan).find(row => row.firstDate <= date && date <= row.lastDate);
}

export function countDoneSessions(plan: Plan): number {
  return plan.sessions.filter(session => session.status === 'done').length;
}

/** Estimated for a run-walk, and 0 for cross-training. */
export function getSessionDistanceM(session: ScheduledSession): number {
  return session.targetDistanceM ?? session.volumeM;
}

/** A cached plan can be older than the midnight at which the server marked a session as missed. */
export function getSessionStatus(session: PlanSession, today: string): PlanSession['status'] {
  return session.status === 'planned' && session.date < today ? 'missed' : session.status;
}

/** The server counts a session as missed once its own date has passed, which a traveller's has not. */
export function findPlannedSession(plan: Plan, today: string): PlanSession | undefined {
  return plan.sessions.find(
    ({date, status}) => date === today && (status === 'planned' || status === 'missed'),
  );
}

export function isSessionEditable(session: PlanSession): boolean {
  return session.status !== 'done' && session.kind !== 'race';
}

/** The days that `session` can move to, each with the session that it would swap with. */
export function listMoveTargets(
  plan: Plan,
  session: PlanSession,
  today: string,
): {date: string; other: PlanSession | undefined}[] {
  return listWeekDates(session.date)
    .filter(date => date !== session.date && date >= today && date <= plan.targetDate)
    .filter(date => !findBreak(plan, date))
    .map(date => ({date, other: plan.sessions.find(other => other.date === date)}))
    .filter(({other}) => !other || (isSessionEditable(other) && session.date >= today));
}

export function canMoveToToday(plan: Plan, session: PlanSession, today: string): boolean {
  return (
    plan.state === 'active' &&
    isSessionEditable(session) &&
    listMoveTargets(plan, session, today).some(({date}) => date === today)
  );
}
