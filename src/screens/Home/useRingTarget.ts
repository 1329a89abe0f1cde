import moment from 'moment';

import {addDays, listWeekDates} from '../../domain/dates';
import {sumTotals} from '../../domain/history';
import type {PlanSession} from '../../domain/plans/plan';
import {useAthlete} from '../../hooks/useAthlete';
import {useToday} from '../../hooks/useToday';
import {useRunDaysQuery} from '../../queries/progress';
import {usePlannedWeek} from './usePlannedWeek';

const USUAL_WEEK_COUNT = 4;
const MIN_USUAL_WEEK_COUNT = 3;
/** The World Health Organization's minimum for adults. */
const WEEKLY_ACTIVE_MINUTES = 150;

/** A target with `distanceM` counts runs only. `sessions` is empty without a plan. */
export type RingTarget = {sessions: PlanSession[]} & (
  | {kind: 'plan' | 'goal' | 'usual'; distanceM: number}
  | {kind: 'sessions'}
  | {kind: 'minutes'; minutes: number}
);

/** What fills the ring: the plan's week, else the goal, else the habit, else active minutes. */
export function useRingTarget(): RingTarget {
  const plannedWeek = usePlannedWeek();
  const {weeklyGoalM} = useAthlete();
  const monday = listWeekDates(useToday())[0]!;
  const firstDate = addDays(monday, -7 * USUAL_WEEK_COUNT);
  const days = useRunDaysQuery({firstDate, lastDate: addDays(monday, -1)}).data ?? [];
  if (plannedWeek) {
    const {sessions, distanceM, isTimed} = plannedWeek;
    return isTimed ? {kind: 'sessions', sessions} : {kind: 'plan', distanceM, sessions};
  }
  if (weeklyGoalM) {
    return {kind: 'goal', distanceM: weeklyGoalM, sessions: []};
  }
  const runDays = days.filter(day => day.distanceM > 0);
  const weekCount = new Set(runDays.map(day => moment(day.localDate).isoWeek())).size;
  return weekCount >= MIN_USUAL_WEEK_COUNT
    ? {kind: 'usual', distanceM: sumTotals(runDays).distanceM / weekCount, sessions: []}
    : {kind: 'minutes', minutes: WEEKLY_ACTIVE_MINUTES, sessions: []};
}
