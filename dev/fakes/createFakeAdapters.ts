import type {AxiosAdapter} from 'axios';

import {createPersistedStore} from '../../src/core/stores';
import type {PlatformAdapters} from '../../src/platform/adapters';
import {TrackReplay} from '../replay/TrackReplay';
import {FakeBackgroundFetch} from './FakeBackgroundFetch';
import {FakeBilling} from './FakeBilling';
import {FakeBluetooth} from './FakeBluetooth';
import type {FakeClock} from './FakeClock';
import type {FakeEnvironment} from './fakeEnvironment';
import {FakeHealthStore} from './FakeHealthStore';
import {FakeLocation} from './FakeLocation';
import {FakeMotionSensors} from './FakeMotionSensors';
import {FakeNetworkStatus} from './FakeNetworkStatus';
import {buildPermissionState, FakePermissions} from './FakePermissions';
import {FakePush} from './FakePush';
import {FakeReminders} from './FakeReminders';
import {FakeSpeech} from './FakeSpeech';
import {FakeWatchBridge} from './FakeWatchBridge';
import {FakeDisplay, FakeForegroundService, FakeHaptics, FakeSharing} from './outputFakes';

/** The parts that differ between the browser and Jest. */
interface HostAdapters extends Pick<
  PlatformAdapters,
  'files' | 'images' | 'keyValueStore' | 'sqlite' | 'DatePicker' | 'Gradient' | 'MapView'
> {
  apiTransport: {baseURL: string; adapter: AxiosAdapter};
  clock: FakeClock;
}

export type FakeAdapters = Awaited<ReturnType<typeof createFakeAdapters>>;

export async function createFakeAdapters(host: HostAdapters) {
  const {apiTransport, clock, keyValueStore} = host;
  const permissions = new FakePermissions(
    await createPersistedStore(keyValueStore, 'fake:permissions', buildPermissionState('denied')),
  );
  const networkStatus = new FakeNetworkStatus(
    await createPersistedStore(keyValueStore, 'fake:network', {isOnline: true}),
  );
  const location = new FakeLocation(permissions);
  const replay = new TrackReplay(clock, location);
  const environment: FakeEnvironment = {clock, keyValueStore, permissions, replay};
  const adapters = {
    ...host,
    apiTransport: {...apiTransport, adapter: networkStatus.wrapAdapter(apiTransport.adapter)},
    backgroundFetch: new FakeBackgroundFetch(),
    billing: new FakeBilling(environment),
    bluetooth: new FakeBluetooth(environment),
    deviceInfo: {appVersion: 'development', modelName: 'Preview phone', operatingSystem: 'Preview'},
    display: new FakeDisplay(),
    foregroundService: new FakeForegroundService(),
    haptics: new FakeHaptics(),
    healthStore: new FakeHealthStore(environment),
    location,
    motionSensors: new FakeMotionSensors(environment),
    networkStatus,
    permissions,
    push: new FakePush(environment),
    reminders: new FakeReminders(),
    sharing: new FakeSharing(),
    speech: new FakeSpeech(),
    watchBridge: new FakeWatchBridge(environment),
  } satisfies PlatformAdapters;
  return {...adapters, replay};
}
