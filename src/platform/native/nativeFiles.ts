// SLOT: the feature owner replaces this file.

import type {Files} from '../files';

export function createNativeFiles(): Files {
  return {};
}
