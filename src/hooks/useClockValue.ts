import {useCallback, useSyncExternalStore} from 'react';

import {useAdapters} from '../core/contexts';

/** Re-renders when the primitive that `selectValue` derives from the time changes. */
export function useClockValue<Value extends string | number | boolean | null>(
  selectValue: (timeMs: number) => Value,
  intervalMs = 30_000,
): Value {
  const {clock} = useAdapters();
  const subscribe = useCallback(
    (notify: () => void) => clock.startInterval(notify, intervalMs),
    [clock, intervalMs],
  );
  return useSyncExternalStore(subscribe, () => selectValue(clock.getTimeMs()));
}
