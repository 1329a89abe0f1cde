import {AppState} from 'react-native';

import {combineSubscriptions, type Unsubscribe} from './subscription';

/** iOS's `inactive`, as under Control Center or a permission prompt, is still visible. */
export function isAppVisible(): boolean {
  return AppState.currentState !== 'background';
}

export function watchAppState(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/**
 * For `useSyncExternalStore`. While the screen is locked, Fabric queues every render until the
 * unlock, so `notify` waits for the return to the foreground.
 */
export function subscribeWhileVisible(
  subscribe: (listener: () => void) => Unsubscribe,
  notify: () => void,
): Unsubscribe {
  const notifyIfVisible = (): void => {
    if (isAppVisible()) {
      notify();
    }
  };
  return combineSubscriptions([subscribe(notifyIfVisible), watchAppState(notifyIfVisible)]);
}
