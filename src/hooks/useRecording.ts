import {useCallback, useContext, useSyncExternalStore} from 'react';

import {ServicesContext} from '../core/contexts';
import type {RecordingSnapshot} from '../domain/recording/recording';
import {subscribeWhileVisible} from '../platform/appState';

/**
 * Null without a recording, and when signed out. `selectValue` must return a primitive or a part
 * of the snapshot, and the component re-renders only when that changes while the app is visible.
 */
export function useRecording<Value>(
  selectValue: (snapshot: RecordingSnapshot) => Value,
): Value | null {
  const store = useContext(ServicesContext)?.recorder.store;
  const subscribe = useCallback(
    (notify: () => void) => (store ? subscribeWhileVisible(store.subscribe, notify) : () => {}),
    [store],
  );
  return useSyncExternalStore(subscribe, () => {
    const snapshot = store?.getState();
    return snapshot ? selectValue(snapshot) : null;
  });
}
