// SLOT: the feature owner replaces this file.

import type {Bluetooth} from '../bluetooth';

export function createNativeBluetooth(): Bluetooth {
  return {};
}
