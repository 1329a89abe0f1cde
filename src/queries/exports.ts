import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {kebabCase, truncate} from 'lodash';
import moment from 'moment';

import {useServices} from '../core/contexts';
import {showErrorToast} from '../core/toast';
import {
  type AccountExport,
  buildAccountArchiveUrl,
  fetchAccountExport,
  fetchGpx,
  type GpxResource,
  requestAccountExport,
} from '../services/api/exports.api';
import {syncBeforeExport} from '../services/sync/syncBeforeExport';

const EXPORT_QUERY_KEY = ['accountExport'];
const POLL_INTERVAL_MS = 1500;
const MAX_FILE_STEM_LENGTH = 60;

export function useAccountExportQuery(): UseQueryResult<AccountExport | null> {
  const {api} = useServices();
  return useQuery({
    queryKey: EXPORT_QUERY_KEY,
    queryFn: () => fetchAccountExport(api),
    refetchInterval: query => query.state.data?.status === 'preparing' && POLL_INTERVAL_MS,
  });
}

export function useRequestExport(): UseMutationResult<void, unknown, void> {
  const {api, queryClient, workoutSync} = useServices();
  return useMutation({
    mutationFn: async () => {
      await syncBeforeExport(workoutSync);
      const accountExport = await requestAccountExport(api);
      await queryClient.cancelQueries({queryKey: EXPORT_QUERY_KEY});
      queryClient.setQueryData(EXPORT_QUERY_KEY, accountExport);
    },
    onError: showErrorToast,
  });
}

export function useShareExport(): UseMutationResult<void, unknown, void> {
  const {adapters, api, queryClient, tokens} = useServices();
  return useMutation({
    mutationFn: async () => {
      // This also refreshes an expired access token, which the download cannot do.
      const accountExport = await fetchAccountExport(api);
      queryClient.setQueryData(EXPORT_QUERY_KEY, accountExport);
      if (accountExport?.status === 'ready') {
        const date = moment(accountExport.createdAt).format(moment.HTML5_FMT.DATE);
        await adapters.files.shareDownloadedFile(
          {name: `waypace-${date}.zip`, mimeType: 'application/zip'},
          {
            url: buildAccountArchiveUrl(api),
            headers: {Authorization: `Bearer ${tokens.getAccessToken()}`},
          },
        );
      }
    },
    onError: showErrorToast,
  });
}

export function useShareGpxMutation(
  resource: GpxResource,
  id: string,
  title: string,
): UseMutationResult<void, unknown, void> {
  const {adapters, api, workoutSync} = useServices();
  return useMutation({
    mutationFn: async () => {
      await syncBeforeExport(workoutSync);
      const stem = truncate(kebabCase(title), {length: MAX_FILE_STEM_LENGTH, omission: ''});
      await adapters.files.shareTextFile(
        {name: `${stem || id}.gpx`, mimeType: 'application/gpx+xml'},
        await fetchGpx(api, resource, id),
      );
    },
    onError: showErrorToast,
  });
}
