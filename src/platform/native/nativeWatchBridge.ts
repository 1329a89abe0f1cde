// SLOT: the feature owner replaces this file.

import type {WatchBridge} from '../watchBridge';

export function createNativeWatchBridge(): WatchBridge {
  return {};
}
