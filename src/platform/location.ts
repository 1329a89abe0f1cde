import type {Coordinate} from '../domain/geo';
import type {Unsubscribe} from './subscription';

export interface LocationFix extends Coordinate {
  /** Unix time of the measurement in milliseconds, by the phone's clock. */
  t: number;
  altM: number | null;
  accuracyM: number;
}

export interface LocationListener {
  onFix(fix: LocationFix): void;
  /** The permission was revoked or location services were disabled. */
  onUnavailable(): void;
}

export interface LocationProvider {
  /** Delivers about one fix per second, also while locked. Any number of listeners may watch. */
  watchLocation(listener: LocationListener): Unsubscribe;
}
