// SLOT: the feature owner replaces this file.

import type {MotionSensors} from '../motionSensors';

export function createNativeMotionSensors(): MotionSensors {
  return {};
}
