// SLOT: the feature owner replaces this file.
import type {FakeEnvironment} from './fakeEnvironment';

export class FakeHealthStore {
  constructor(private readonly environment: FakeEnvironment) {}
}
