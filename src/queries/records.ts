import {keepPreviousData, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {uniq} from 'lodash';

import {useServices} from '../core/contexts';
import {fetchRecords, type Records} from '../services/api/records.api';
import {listIdsWithoutRecords} from '../services/database/workoutQueries';
import {KEEP_OFFLINE} from './queryClient';
import {WORKOUTS_QUERY_KEY} from './workouts';

interface RecordSource {
  workoutId: string;
}

/** Returns a test that fails for those of `sources` whose workout was deleted or excluded. */
export function useRecordSourceFilter(sources: RecordSource[]): (source: RecordSource) => boolean {
  const {database} = useServices();
  const workoutIds = uniq(sources.map(({workoutId}) => workoutId));
  const {data: excludedIds} = useQuery({
    queryKey: [...WORKOUTS_QUERY_KEY, 'withoutRecords', workoutIds],
    queryFn: () => listIdsWithoutRecords(database, workoutIds),
    placeholderData: keepPreviousData,
  });
  return ({workoutId}) => !excludedIds?.includes(workoutId);
}

/** Leaves out what rests on a workout that was deleted or excluded since the server's response. */
export function useRecordsQuery(): UseQueryResult<Records> {
  const {api} = useServices();
  const options = {queryKey: ['records'], queryFn: () => fetchRecords(api), ...KEEP_OFFLINE};
  const {records = [], predictions = []} = useQuery(options).data ?? {};
  const isIncluded = useRecordSourceFilter([...records, ...predictions]);
  return useQuery({
    ...options,
    select: data => ({
      records: data.records.filter(isIncluded),
      predictions: data.predictions.filter(isIncluded),
    }),
  });
}
