import type {Coordinate} from '../../domain/geo';
import type {GpsStatus} from '../../domain/recording/recording';
import {hasUsablePosition} from '../../domain/track/trackPoint';
import type {LocationFix} from '../../platform/location';

const SEARCHING_AFTER_MS = 10_000;
const LOST_AFTER_MS = 30_000;

/** Judges the GPS signal by the time since its last usable fix. */
export class GpsMonitor {
  position: Coordinate | null = null;
  private isUnavailable = false;

  /** `lastSignalMs` starts as the time at which location updates were requested. */
  constructor(private lastSignalMs: number) {}

  reportFix(fix: LocationFix, timeMs: number): void {
    if (hasUsablePosition(fix)) {
      this.position = {lat: fix.lat, lng: fix.lng};
      this.lastSignalMs = timeMs;
      this.isUnavailable = false;
    }
  }

  reportUnavailable(): void {
    this.isUnavailable = true;
  }

  getStatus(timeMs: number): Exclude<GpsStatus, 'unused'> {
    const silenceMs = timeMs - this.lastSignalMs;
    if (this.isUnavailable || silenceMs >= LOST_AFTER_MS) {
      return 'lost';
    }
    return this.position && silenceMs < SEARCHING_AFTER_MS ? 'ready' : 'searching';
  }
}
