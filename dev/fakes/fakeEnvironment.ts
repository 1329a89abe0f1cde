import type {KeyValueStore} from '../../src/platform/storage';
import type {TrackReplay} from '../replay/TrackReplay';
import type {FakeClock} from './FakeClock';
import type {FakePermissions} from './FakePermissions';

/** What the fakes of one simulated phone share. */
export interface FakeEnvironment {
  clock: FakeClock;
  /** Survives a restart of the app. */
  keyValueStore: KeyValueStore;
  permissions: FakePermissions;
  replay: TrackReplay;
}
