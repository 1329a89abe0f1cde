// SLOT: the feature owner replaces this file.

export interface WatchBridge {}
