import {sum} from 'lodash';

import {listWeekDates} from '../../domain/dates';
import {getSessionDistanceM} from '../../domain/plans/plan';
import {useToday} from '../../hooks/useToday';
import {useActivePlan} from '../../queries/plans';

interface PlannedWeek {
  targetDistanceM: number;
  distanceMByDate: Record<string, number>;
}

/** The distances that the active plan asks for this week. Null outside its numbered weeks. */
export function usePlannedWeek(): PlannedWeek | null {
  const sessions = useActivePlan()?.sessions.filter(session => session.weekNumber > 0) ?? [];
  const weekDates = listWeekDates(useToday());
  const distanceMByDate = Object.fromEntries(
    sessions
      .filter(session => weekDates.includes(session.date) && session.status !== 'skipped')
      .map(session => [session.date, getSessionDistanceM(session)]),
  );
  const targetDistanceM = sum(Object.values(distanceMByDate));
  return targetDistanceM > 0 ? {targetDistanceM, distanceMByDate} : null;
}
