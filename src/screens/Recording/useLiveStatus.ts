import {useStore} from 'zustand';

import {useServices} from '../../core/contexts';
import {useIsOnline} from '../../hooks/useIsOnline';

export const LIVE_STATUS_STYLES = {
  off: {icon: 'access-point-off', tone: 'neutral'},
  offline: {icon: 'cloud-off-outline', tone: 'warning'},
  connecting: {icon: 'access-point', tone: 'warning'},
  live: {icon: 'access-point', tone: 'info'},
} as const;

export function useLiveStatus(): keyof typeof LIVE_STATUS_STYLES {
  const {isSharing, isConnected} = useStore(useServices().liveTracking.store);
  const isOnline = useIsOnline();
  if (!isSharing) {
    return 'off';
  }
  if (!isOnline) {
    return 'offline';
  }
  return isConnected ? 'live' : 'connecting';
}
