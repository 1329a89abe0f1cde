import moment from 'moment';

import {addDays, listWeekDates} from '../../domain/dates';
import {sumTotals} from '../../domain/history';
import {useAthlete} from '../../hooks/useAthlete';
import {useToday} from '../../hooks/useToday';
import {useRunDaysQuery} from '../../queries/progress';
import {usePlannedWeek} from './usePlannedWeek';

const USUAL_WEEK_COUNT = 4;
const MIN_USUAL_WEEK_COUNT = 3;

interface RingTarget {
  kind: 'plan' | 'goal' | 'usual';
  distanceM: number;
}

/** The running distance that fills the ring. Null for a user without a plan, a goal or a habit. */
export function useRingTarget(): RingTarget | null {
  const plannedM = usePlannedWeek()?.targetDistanceM;
  const {weeklyGoalM} = useAthlete();
  const monday = listWeekDates(useToday())[0]!;
  const firstDate = addDays(monday, -7 * USUAL_WEEK_COUNT);
  const days = useRunDaysQuery({firstDate, lastDate: addDays(monday, -1)}).data ?? [];
  if (plannedM) {
    return {kind: 'plan', distanceM: plannedM};
  }
  if (weeklyGoalM) {
    return {kind: 'goal', distanceM: weeklyGoalM};
  }
  const runDays = days.filter(day => day.distanceM > 0);
  const weekCount = new Set(runDays.map(day => moment(day.localDate).isoWeek())).size;
  return weekCount >= MIN_USUAL_WEEK_COUNT
    ? {kind: 'usual', distanceM: sumTotals(runDays).distanceM / weekCount}
    : null;
}
