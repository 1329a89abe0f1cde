import {keepPreviousData, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {uniq} from 'lodash';

import {useServices} from '../core/contexts';
import {fetchRecords, type Records} from '../services/api/records.api';
import {listIdsWithoutRecords} from '../services/database/workoutQueries';
import {KEEP_OFFLINE} from './queryClient';
import {WORKOUTS_QUERY_KEY} from './workouts';

/** Leaves out what rests on a workout that was deleted or excluded since the server's response. */
export function useRecordsQuery(): UseQueryResult<Records> {
  const {api, database} = useServices();
  const options = {queryKey: ['records'], queryFn: () => fetchRecords(api), ...KEEP_OFFLINE};
  const {records = [], predictions = []} = useQuery(options).data ?? {};
  const workoutIds = uniq([...records, ...predictions].map(({workoutId}) => workoutId));
  const {data: excludedIds} = useQuery({
    queryKey: [...WORKOUTS_QUERY_KEY, 'withoutRecords', workoutIds],
    queryFn: () => listIdsWithoutRecords(database, workoutIds),
    placeholderData: keepPreviousData,
  });
  const isIncluded = ({workoutId}: {workoutId: string}): boolean =>
    !excludedIds?.includes(workoutId);
  return useQuery({
    ...options,
    select: data => ({
      records: data.records.filter(isIncluded),
      predictions: data.predictions.filter(isIncluded),
    }),
  });
}
