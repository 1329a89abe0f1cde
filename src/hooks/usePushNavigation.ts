// SLOT: the feature owner replaces this file.

export function usePushNavigation(): void {}
