import {max} from 'lodash';

import {useRunTotalsQuery} from '../../queries/progress';
import {useRecordsQuery} from '../../queries/records';

/** The longest run or race among the server's records and the runs that it has not seen yet. */
export function useLongestRunM(): number {
  const records = useRecordsQuery().data?.records ?? [];
  const longestUnsyncedM = useRunTotalsQuery().data?.longestUnsyncedM;
  return max([...records.map(record => record.distanceM), longestUnsyncedM]) ?? 0;
}
