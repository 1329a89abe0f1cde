import type {TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

export interface Spec extends TurboModule {
  /** The build setting WAYPACE_API_URL. */
  getApiUrl(): string;
  /** Unlike `performance.now()`, this clock also advances while the device sleeps. */
  getMonotonicMs(): number;
  /** Holds or releases Android's partial wake lock. iOS has no equivalent and ignores the call. */
  setWakeLock(isHeld: boolean): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('AppSystem');
