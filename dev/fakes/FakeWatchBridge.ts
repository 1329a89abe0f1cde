// SLOT: the feature owner replaces this file.
import type {FakeEnvironment} from './fakeEnvironment';

export class FakeWatchBridge {
  constructor(private readonly environment: FakeEnvironment) {}
}
