import {isAxiosError} from 'axios';

import type {Schemas} from '../services/api/schemas';

export const STORAGE_QUOTA_CODE = 'storage_quota_exceeded';

export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

/** Undefined when the response came from a proxy, or when there was none. */
export function getErrorBody(error: unknown): Schemas['ErrorResponse'] | undefined {
  const body = isAxiosError<Schemas['ErrorResponse']>(error) ? error.response?.data : undefined;
  return body?.code ? body : undefined;
}

export function isNetworkError(error: unknown): boolean {
  return isAxiosError(error) && !error.response;
}

/** Whether the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  const status = getErrorStatus(error) ?? 0;
  return isNetworkError(error) || status === 408 || status === 429 || status >= 500;
}
