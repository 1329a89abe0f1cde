import {useCallback, useSyncExternalStore} from 'react';

import {useAdapters} from '../core/contexts';
import {subscribeWhileVisible} from '../platform/appState';

/** Re-renders when the primitive that `selectValue` derives from the time changes. */
export function useClockValue<Value extends string | number | boolean | null>(
  selectValue: (timeMs: number) => Value,
  intervalMs = 30_000,
): Value {
  const {clock} = useAdapters();
  const subscribe = useCallback(
    (notify: () => void) =>
      subscribeWhileVisible(listener => clock.startInterval(listener, intervalMs), notify),
    [clock, intervalMs],
  );
  return useSyncExternalStore(subscribe, () => selectValue(clock.getTimeMs()));
}
