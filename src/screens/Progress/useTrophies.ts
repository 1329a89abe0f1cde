import {listTrophies, type Trophy} from '../../domain/progress/trophies';
import {useAthlete} from '../../hooks/useAthlete';
import {useWeekStreak} from '../../hooks/useWeekStreak';
import {useRunTotalsQuery} from '../../queries/progress';
import {useLongestRunM} from './useLongestRunM';

/** Undefined while they load. */
export function useTrophies(): Trophy[] | undefined {
  const {units} = useAthlete();
  const totals = useRunTotalsQuery().data;
  const streak = useWeekStreak();
  const longestRunM = useLongestRunM();
  return totals && streak && listTrophies(totals, streak.longestCount, longestRunM, units);
}
