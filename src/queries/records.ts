import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import {useServices} from '../core/contexts';
import {fetchRecords, type Records} from '../services/api/records.api';
import {KEEP_OFFLINE} from './queryClient';

export function useRecordsQuery(): UseQueryResult<Records> {
  const {api} = useServices();
  return useQuery({queryKey: ['records'], queryFn: () => fetchRecords(api), ...KEEP_OFFLINE});
}
