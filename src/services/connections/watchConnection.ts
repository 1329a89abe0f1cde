import type {Connection} from '../../domain/connections/connection';
import type {WatchState} from '../watch/WatchService';

const SYNC_ERROR_CODES = {
  idle: null,
  syncing: null,
  unreachable: 'watchUnreachable',
  failed: 'watchFailed',
} as const;

export function findWatchConnection(state: WatchState): Connection | undefined {
  const {isEnabled, pairedWatch, lastSyncAtMs, syncStatus} = state;
  if (!isEnabled || !pairedWatch?.isAppInstalled) {
    return undefined;
  }
  return {name: pairedWatch.name, lastSyncAtMs, errorCode: SYNC_ERROR_CODES[syncStatus]};
}
