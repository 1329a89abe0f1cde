// SLOT: the feature owner replaces this file.
import type {MotionSensors} from '../../src/platform/motionSensors';
import type {Unsubscribe} from '../../src/platform/subscription';
import type {FakeEnvironment} from './fakeEnvironment';

export class FakeMotionSensors implements MotionSensors {
  constructor(private readonly environment: FakeEnvironment) {}

  watchMotion(): Unsubscribe {
    return () => {};
  }
}
