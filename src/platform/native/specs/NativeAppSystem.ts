import type {TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

export interface Spec extends TurboModule {
  /** The build setting WAYPACE_API_URL. */
  getApiUrl(): string;
  /** Unlike `performance.now()`, this clock also advances while the device sleeps. */
  getMonotonicMs(): number;
  /** Holds or releases Android's partial wake lock. iOS has no equivalent and ignores the call. */
  setWakeLock(isHeld: boolean): void;
  /** Whether Android's Battery Saver limits location while the screen is off. False on iOS. */
  isLocationPowerSaved(): boolean;
  /**
   * Makes Hermes read the phone's time zone again, and returns whether it could. A method with a
   * result runs on the JavaScript thread, which this one must.
   */
  resetTimeZoneCache(): boolean;
  /** For iCloud and computer backups. Android's manifest excludes all of the app's files. */
  excludeFromBackup(filePath: string): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('AppSystem');
