import {
  type InfiniteData,
  onlineManager,
  type QueryClient,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQueryClient,
} from '@tanstack/react-query';
import {useEffect, useEffectEvent} from 'react';

import type {Page, PageCursor} from '../services/api/requests';

export type CachedPages<Item> = InfiniteData<Page<Item>, PageCursor>;

export interface PagedList<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  refreshList(): Promise<void>;
}

export function listPageItems<Item>(data: CachedPages<Item> | undefined): Item[] {
  return data?.pages.flatMap(page => page.items) ?? [];
}

/** Replaces an item in every cached list under `queryKey`. A result of null removes it. */
export function updatePagedItem<Item extends {id: string}>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  itemId: string,
  updateItem: (item: Item) => Item | null,
): void {
  const updatePage = (page: Page<Item>) => ({
    ...page,
    items: page.items.flatMap(item => (item.id === itemId ? (updateItem(item) ?? []) : item)),
  });
  queryClient.setQueriesData<CachedPages<Item>>(
    {queryKey},
    data => data && {...data, pages: data.pages.map(updatePage)},
  );
}

export function usePagedQuery<Item>(
  queryKey: QueryKey,
  fetchItems: (cursor: PageCursor) => Promise<Page<Item>>,
): PagedList<Item> {
  const queryClient = useQueryClient();

  /** A refetch requests every cached page in turn, so a list that is at its top keeps only one. */
  function dropLaterPages(): void {
    queryClient.setQueryData<CachedPages<Item>>(queryKey, data =>
      data && data.pages.length > 1 && onlineManager.isOnline()
        ? {pages: data.pages.slice(0, 1), pageParams: [null]}
        : undefined,
    );
  }

  const handleMount = useEffectEvent(dropLaterPages);
  useEffect(() => handleMount(), []);

  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({pageParam}) => fetchItems(pageParam),
    initialPageParam: null as PageCursor,
    getNextPageParam: page => page.nextCursor,
    select: listPageItems<Item>,
    networkMode: 'online',
    staleTime: 0,
  });

  async function refreshList(): Promise<void> {
    if (onlineManager.isOnline()) {
      dropLaterPages();
      await query.refetch();
    }
  }

  return {query, refreshList};
}
