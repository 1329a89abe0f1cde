import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactNode} from 'react';

import {ErrorState} from './ErrorState';
import {OfflineState} from './OfflineState';

interface QueryBoundaryProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isPaused'> & {refetch(): unknown};
  skeleton: ReactNode;
  children(data: Data): ReactNode;
}

/** Shows cached data whenever there is any; otherwise the offline, error or loading state. */
export function QueryBoundary<Data>({
  query,
  skeleton,
  children,
}: QueryBoundaryProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.isPaused) {
    return <OfflineState />;
  }
  return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton;
}
