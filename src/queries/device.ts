import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import {useAdapters} from '../core/contexts';
import type {ConnectionErrorCode} from '../domain/connections/connection';
import type {Voice} from '../platform/speech';
import {findBluetoothError} from '../services/sensors/bluetoothStatus';
import {LOCAL_QUERY_KEY} from './queryClient';

export function useVoicesQuery(): UseQueryResult<Voice[]> {
  const {speech} = useAdapters();
  return useQuery({queryKey: [LOCAL_QUERY_KEY, 'voices'], queryFn: () => speech.listVoices()});
}

/** The data is null while Bluetooth can be used. */
export function useBluetoothErrorQuery(): UseQueryResult<ConnectionErrorCode | null> {
  const adapters = useAdapters();
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, 'bluetoothError'],
    queryFn: () => findBluetoothError(adapters),
  });
}
