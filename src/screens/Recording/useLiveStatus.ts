import {useServices} from '../../core/contexts';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useRecording} from '../../hooks/useRecording';
import {useVisibleStore} from '../../hooks/useVisibleStore';

export const LIVE_STATUS_STYLES = {
  off: {icon: 'access-point-off', tone: 'neutral'},
  offline: {icon: 'cloud-off-outline', tone: 'warning'},
  connecting: {icon: 'access-point', tone: 'warning'},
  noSignal: {icon: 'crosshairs-off', tone: 'warning'},
  live: {icon: 'access-point', tone: 'info'},
} as const;

export function useLiveStatus(): keyof typeof LIVE_STATUS_STYLES {
  const {isSharing, isConnected} = useVisibleStore(useServices().liveTracking.store);
  const isOnline = useIsOnline();
  const hasPosition = useRecording(snapshot => snapshot.gpsStatus === 'ready');
  if (!isSharing) {
    return 'off';
  }
  if (!isOnline) {
    return 'offline';
  }
  if (!isConnected) {
    return 'connecting';
  }
  return hasPosition ? 'live' : 'noSignal';
}
