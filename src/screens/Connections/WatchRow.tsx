import {useState} from 'react';
import {useStore} from 'zustand';

import {ConnectionErrorNotice} from '../../components/ConnectionErrorNotice';
import {useServices} from '../../core/contexts';
import {findWatchConnection} from '../../services/connections/watchConnection';
import {ConnectionRow} from './ConnectionRow';

export function WatchRow() {
  const {watch} = useServices();
  const state = useStore(watch.store);
  const connection = findWatchConnection(state);
  // The watch is enabled by default, so its absence is an error only after Connect.
  const [hasTriedConnecting, setHasTriedConnecting] = useState(false);
  return (
    <ConnectionRow
      id="watch"
      connection={connection}
      isSyncing={state.syncStatus === 'syncing'}
      onConnect={() => watch.connectWatch().then(() => setHasTriedConnecting(true))}
      onSync={() => watch.syncWatch()}
      onDisconnect={() => watch.disconnectWatch()}>
      {hasTriedConnecting && state.isEnabled && !connection && (
        <ConnectionErrorNotice errorCode={state.pairedWatch ? 'watchAppMissing' : 'watchMissing'} />
      )}
    </ConnectionRow>
  );
}
