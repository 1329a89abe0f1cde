import {listTrophies, type Trophy} from '../../domain/progress/trophies';
import {useAthlete} from '../../hooks/useAthlete';
import {useWeekStreak} from '../../hooks/useWeekStreak';
import {useRunTotalsQuery} from '../../queries/progress';
import {useRecordsQuery} from '../../queries/records';

/** Undefined while they load. */
export function useTrophies(): Trophy[] | undefined {
  const {units} = useAthlete();
  const totals = useRunTotalsQuery().data;
  const streak = useWeekStreak();
  const records = useRecordsQuery().data?.records ?? [];
  return totals && streak && listTrophies(totals, streak.longestCount, records, units);
}
