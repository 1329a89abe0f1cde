import {
  QueryObserver,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import {isEqual, map} from 'lodash';

import {useServices} from '../core/contexts';
import type {AccountServices} from '../runtime/accountServices';
import {
  fetchImportItems,
  fetchImports,
  type FileImport,
  IMPORT_ITEM_PAGE_SIZE,
  type ImportItem,
  type ImportOutcome,
} from '../services/api/imports.api';
import {isServerQuery} from './queryClient';

const IMPORTS_QUERY_KEY = ['imports'];
const POLL_INTERVAL_MS = 1500;

function hasUnfinishedImport(imports: FileImport[] = []): boolean {
  return imports.some(fileImport => fileImport.finishedAt === null);
}

/** Polls while an import runs, and pulls its workouts as they arrive. */
function buildImportsQuery({
  api,
  queryClient,
  workoutSync,
}: AccountServices): UseQueryOptions<FileImport[]> {
  return {
    queryKey: IMPORTS_QUERY_KEY,
    queryFn: async () => {
      const imports = await fetchImports(api);
      const previousImports = queryClient.getQueryData<FileImport[]>(IMPORTS_QUERY_KEY);
      const hasChanged = (field: keyof FileImport): boolean =>
        !isEqual(map(imports, field), map(previousImports, field));
      if (hasChanged('finishedAt') || hasChanged('processedCount')) {
        workoutSync.syncWorkouts();
      }
      // An archive also brings shoes, plans and settings.
      if (previousImports && hasChanged('finishedAt')) {
        queryClient.invalidateQueries({
          predicate: query => isServerQuery(query) && !isEqual(query.queryKey, IMPORTS_QUERY_KEY),
        });
      }
      return imports;
    },
    refetchInterval: query => hasUnfinishedImport(query.state.data) && POLL_INTERVAL_MS,
  };
}

export function useImportsQuery(): UseQueryResult<FileImport[]> {
  return useQuery(buildImportsQuery(useServices()));
}

/** Keeps polling after the user has left the screen, so that History gets the new workouts. */
export async function watchImports(services: AccountServices): Promise<void> {
  const observer = new QueryObserver(services.queryClient, buildImportsQuery(services));
  // A first load that is still in flight may predate the upload.
  await services.queryClient.cancelQueries({queryKey: IMPORTS_QUERY_KEY});
  if (hasUnfinishedImport((await observer.refetch()).data)) {
    const unsubscribe = observer.subscribe(({data, isError}) => {
      if (isError || !hasUnfinishedImport(data)) {
        unsubscribe();
      }
    });
  }
}

export function useImportItemsQuery(
  importId: string,
  outcome: ImportOutcome,
): UseInfiniteQueryResult<ImportItem[]> {
  const {api} = useServices();
  return useInfiniteQuery({
    queryKey: ['importItems', importId, outcome],
    queryFn: ({pageParam}) => fetchImportItems(api, importId, {outcome, afterPosition: pageParam}),
    initialPageParam: 0,
    getNextPageParam: items => items[IMPORT_ITEM_PAGE_SIZE - 1]?.position,
    select: data => data.pages.flat(),
  });
}
