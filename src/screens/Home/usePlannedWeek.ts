import {sum} from 'lodash';
import {useTranslation} from 'react-i18next';

import {listWeekDates} from '../../domain/dates';
import {getSessionDistanceM} from '../../domain/plans/plan';
import {useToday} from '../../hooks/useToday';
import {useActivePlan} from '../../queries/plans';

interface PlannedWeek {
  targetDistanceM: number;
  distanceMByDate: Record<string, number>;
  /** Set for a week of timed sessions, whose distance is only an estimate. */
  sessionRing: {progress: number; value: string; caption: string} | null;
}

/** What the active plan asks for this week. Null outside it, and in a lead-in by distance. */
export function usePlannedWeek(): PlannedWeek | null {
  const {t} = useTranslation();
  const weekDates = listWeekDates(useToday());
  const sessions = (useActivePlan()?.sessions ?? []).filter(
    session => weekDates.includes(session.date) && session.status !== 'skipped',
  );
  const distanceMByDate = Object.fromEntries(
    sessions.map(session => [session.date, getSessionDistanceM(session)]),
  );
  const targetDistanceM = sum(Object.values(distanceMByDate));
  const isTimed = sessions.some(session => session.kind === 'run_walk');
  if (targetDistanceM === 0 || (sessions[0]!.weekNumber === 0 && !isTimed)) {
    return null;
  }
  const doneCount = sessions.filter(session => session.status === 'done').length;
  const sessionRing = {
    progress: doneCount / sessions.length,
    value: String(doneCount),
    caption: t('plans.sessionsOfWeek', {count: sessions.length}),
  };
  return {targetDistanceM, distanceMByDate, sessionRing: isTimed ? sessionRing : null};
}
