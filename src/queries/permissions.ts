import {useQuery, useQueryClient} from '@tanstack/react-query';

import {useAdapters} from '../core/contexts';
import type {PermissionName, PermissionStatus} from '../platform/permissions';
import {LOCAL_QUERY_KEY} from './queryClient';

/** Queries refetch on return to the foreground, which picks up changes made in system settings. */
const PERMISSIONS_QUERY_KEY = [LOCAL_QUERY_KEY, 'permissions'];

interface PermissionState {
  /** Undefined until the first check has finished. */
  status: PermissionStatus | undefined;
  /** Shows the system prompt, or opens the system settings if the prompt can no longer be shown. */
  requestPermission(): Promise<void>;
}

export function useRefreshPermissions(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({queryKey: PERMISSIONS_QUERY_KEY});
}

export function usePermission(name: PermissionName): PermissionState {
  const {permissions} = useAdapters();
  const refreshPermissions = useRefreshPermissions();
  const {data: status} = useQuery({
    queryKey: [...PERMISSIONS_QUERY_KEY, name],
    queryFn: () => permissions.checkPermission(name),
  });
  return {
    status,
    requestPermission: async () => {
      await (status === 'blocked'
        ? permissions.openSettings()
        : permissions.requestPermission(name));
      await refreshPermissions();
    },
  };
}

export function useIsBatteryRestricted(): boolean {
  const {permissions} = useAdapters();
  const query = useQuery({
    queryKey: [...PERMISSIONS_QUERY_KEY, 'battery'],
    queryFn: () => permissions.isBatteryRestricted(),
  });
  return query.data ?? false;
}

export function useIsLocationPowerSaved(): boolean {
  const {permissions} = useAdapters();
  const query = useQuery({
    queryKey: [...PERMISSIONS_QUERY_KEY, 'batterySaver'],
    queryFn: () => permissions.isLocationPowerSaved(),
  });
  return query.data ?? false;
}
