import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from './EmptyState';
import {ErrorState} from './ErrorState';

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
  const {t} = useTranslation();
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={t('errors.offlineTitle')}
        message={t('errors.offlineMessage')}
      />
    );
  }
  return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton;
}
