import {sumBy} from 'lodash';

import {listWeekDates} from '../../domain/dates';
import {getSessionDistanceM, type PlanSession} from '../../domain/plans/plan';
import {useToday} from '../../hooks/useToday';
import {useActivePlan} from '../../queries/plans';

interface PlannedWeek {
  /** Without the skipped ones. */
  sessions: PlanSession[];
  distanceM: number;
  /** True for a week of timed sessions, whose distance is only an estimate. */
  isTimed: boolean;
}

/** What the active plan asks for this week. Null outside it, and in a lead-in by distance. */
export function usePlannedWeek(): PlannedWeek | null {
  const weekDates = listWeekDates(useToday());
  const sessions = (useActivePlan()?.sessions ?? []).filter(
    session => weekDates.includes(session.date) && session.status !== 'skipped',
  );
  const distanceM = sumBy(sessions, getSessionDistanceM);
  const isTimed = sessions.some(session => session.kind === 'run_walk');
  if (distanceM === 0 || (sessions[0]!.weekNumber === 0 && !isTimed)) {
    return null;
  }
  return {sessions, distanceM, isTimed};
}
