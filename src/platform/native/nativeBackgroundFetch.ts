// SLOT: the feature owner replaces this file.

import type {BackgroundFetch} from '../backgroundFetch';

export function createNativeBackgroundFetch(): BackgroundFetch {
  return {};
}
