import type {ComponentType} from 'react';

import type {BackgroundFetch} from './backgroundFetch';
import type {Billing} from './billing';
import type {Bluetooth} from './bluetooth';
import type {Clock} from './clock';
import type {DeviceInfo} from './deviceInfo';
import type {Display} from './display';
import type {Files} from './files';
import type {ForegroundService} from './foregroundService';
import type {Haptics} from './haptics';
import type {HealthStore} from './healthStore';
import type {Images} from './images';
import type {LocationProvider} from './location';
import type {MapViewProps} from './mapView';
import type {MotionSensors} from './motionSensors';
import type {ApiTransport, NetworkStatus} from './network';
import type {Permissions} from './permissions';
import type {Push} from './push';
import type {Reminders} from './reminders';
import type {Sharing} from './sharing';
import type {Speech} from './speech';
import type {KeyValueStore, SqliteDriver} from './storage';
import type {DatePickerProps, GradientProps} from './views';
import type {WatchBridge} from './watchBridge';

/** Every capability of the device. The entry point passes it to `App`. */
export interface PlatformAdapters {
  apiTransport: ApiTransport;
  backgroundFetch: BackgroundFetch;
  /** Null in a build without a store adapter. */
  billing: Billing | null;
  bluetooth: Bluetooth;
  clock: Clock;
  deviceInfo: DeviceInfo;
  display: Display;
  files: Files;
  foregroundService: ForegroundService;
  haptics: Haptics;
  healthStore: HealthStore;
  images: Images;
  keyValueStore: KeyValueStore;
  location: LocationProvider;
  motionSensors: MotionSensors;
  networkStatus: NetworkStatus;
  permissions: Permissions;
  /** Null in a build without a push adapter. */
  push: Push | null;
  reminders: Reminders;
  sharing: Sharing;
  speech: Speech;
  sqlite: SqliteDriver;
  watchBridge: WatchBridge;
  DatePicker: ComponentType<DatePickerProps>;
  Gradient: ComponentType<GradientProps>;
  MapView: ComponentType<MapViewProps>;
}
