import {clamp, sumBy} from 'lodash';
import moment from 'moment';

import type {Schemas} from '../../services/api/schemas';
import {listWeekDates} from '../dates';

export type Plan = Schemas['PlanResponse'];
export type PlanPreview = Schemas['PlanPreview'];
/** What a stored plan and a preview have in common. */
export type PlanOutline = Omit<PlanPreview, 'warning'>;
export type CatalogPlan = Schemas['CatalogPlan'];
export type PlanAdjustment = Schemas['PlanAdjustmentResponse'];
export type PlanSession = Schemas['PlanSessionResponse'];
export type ScheduledSession = Schemas['ScheduledSession'];
export type SessionKind = ScheduledSession['kind'];
export type PlanStep = Schemas['PlanStep'];
export type TrainingSpeeds = Schemas['TrainingSpeeds'];
export type TrainingDays = Schemas['TrainingDays'];

export function countWeeks(plan: PlanOutline): number {
  return plan.weeks.length - 1;
}

/** 0 if the plan has sessions before its first Monday, otherwise 1. */
export function getFirstWeekNumber(plan: PlanOutline): number {
  return plan.sessions[0]!.weekNumber;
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

/** From week 1. */
export function listWeekVolumesM(plan: PlanOutline): number[] {
  return plan.weeks.slice(1).map(week => sumBy(listWeekSessions(plan, week.number), 'volumeM'));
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

export function findPlannedSession(plan: Plan, date: string): PlanSession | undefined {
  return plan.sessions.find(session => session.date === date && session.status === 'planned');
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
    .map(date => ({date, other: plan.sessions.find(other => other.date === date)}))
    .filter(({other}) => !other || (isSessionEditable(other) && session.date >= today));
}
