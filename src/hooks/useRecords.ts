import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import {useServices} from '../core/contexts';
import {KEEP_OFFLINE} from '../core/queryClient';
import {fetchRecords, type Records} from '../services/api/records.api';

export function useRecordsQuery(): UseQueryResult<Records> {
  const {api} = useServices();
  return useQuery({queryKey: ['records'], queryFn: () => fetchRecords(api), ...KEEP_OFFLINE});
}
