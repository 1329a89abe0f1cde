// SLOT: the feature owner replaces this file.
import type {PlatformAdapters} from '../adapters';

export function createNativeAdapters(): PlatformAdapters {
  throw new Error('not implemented');
}
