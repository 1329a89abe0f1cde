import {useCallback, useSyncExternalStore} from 'react';
import type {StoreApi} from 'zustand/vanilla';

import {subscribeWhileVisible} from '../platform/appState';

/** Like zustand's `useStore`, for a store that changes during a recording: no background renders. */
export function useVisibleStore<State>(store: StoreApi<State>): State {
  const subscribe = useCallback(
    (notify: () => void) => subscribeWhileVisible(store.subscribe, notify),
    [store],
  );
  return useSyncExternalStore(subscribe, store.getState);
}
