import type {UseQueryOptions} from '@tanstack/react-query';

import {KEEP_OFFLINE} from '../../core/queryClient';
import type {Shoe} from '../../domain/connections/shoes';
import type {ApiClient} from './apiClient';
import type {QueuedRequest} from './requestQueue';
import type {Schemas} from './schemas';

export const SHOES_QUERY_KEY = ['shoes'];

export function buildDeviceRequest(deviceId: string, data: Schemas['DeviceFields']): QueuedRequest {
  return {method: 'PUT', url: `/devices/${deviceId}`, data};
}

export function buildShoesQuery(api: ApiClient): UseQueryOptions<Shoe[]> {
  return {
    queryKey: SHOES_QUERY_KEY,
    queryFn: async () => (await api.get<Shoe[]>('/shoes')).data,
    ...KEEP_OFFLINE,
  };
}

export function buildSaveShoeRequest({id, ...data}: Shoe): QueuedRequest {
  return {method: 'PUT', url: `/shoes/${id}`, data};
}

export function buildDeleteShoeRequest(shoeId: string): QueuedRequest {
  return {method: 'DELETE', url: `/shoes/${shoeId}`};
}
