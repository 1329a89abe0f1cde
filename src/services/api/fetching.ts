import type {ApiClient} from './apiClient';
import {getErrorStatus} from './apiError';
import type {Schemas} from './schemas';

export type Page<Item> = Omit<Schemas['PersonPage'], 'items'> & {items: Item[]};
/** Null for the first page. */
export type PageCursor = string | null;

export async function fetchPage<Item>(
  api: ApiClient,
  url: string,
  params: {cursor: PageCursor; text?: string},
): Promise<Page<Item>> {
  return (await api.get<Page<Item>>(url, {params})).data;
}

/** Null for a resource that was deleted or that the user may no longer see. */
export async function fetchOrNull<Data>(api: ApiClient, url: string): Promise<Data | null> {
  try {
    return (await api.get<Data>(url)).data;
  } catch (error) {
    if (getErrorStatus(error) === 404) {
      return null;
    }
    throw error;
  }
}
