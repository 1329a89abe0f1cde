import {getActivityType} from '../activityCatalog';
import type {Coordinate} from '../geo';
import type {CoachedSession} from '../plans/coachedSession';
import type {FollowedRoute} from '../routes/followedRoute';
import type {TrackTotals} from '../track/TrackAccumulator';
import type {RunGoal} from '../workout';

/** What the user chose in Pre-record. It is stored with the recording and survives a restart. */
export interface RecordingOptions {
  activityTypeId: number;
  isAutoPauseEnabled: boolean;
  isLiveTrackingEnabled: boolean;
  route: FollowedRoute | null;
  goal: RunGoal | null;
  planSession: CoachedSession | null;
  shoeId: string | null;
}

/**
 * `interrupted`: the app was killed, and the user has not yet chosen Resume, Save or Discard.
 * `finished`: the clock has stopped, and the workout is not yet saved.
 */
export type RecordingStatus = 'recording' | 'paused' | 'interrupted' | 'finished';

export type GpsStatus = 'unused' | 'searching' | 'ready' | 'lost';

export interface RecordingSnapshot extends TrackTotals {
  workoutId: string;
  startAt: string;
  options: RecordingOptions;
  status: RecordingStatus;
  isAutoPaused: boolean;
  canResume: boolean;
  /** Points could not be stored. They are kept in memory until storage works again. */
  hasStorageError: boolean;
  gpsStatus: GpsStatus;
  durationS: number;
  /** The clock on screen: `movingS` plus the seconds that auto-pause may still take back. */
  timerS: number;
  currentSpeedMps: number | null;
  hr: number | null;
  cadence: number | null;
  strideM: number | null;
  /** The latest usable fix, also while paused. */
  position: Coordinate | null;
  polylines: Coordinate[][];
}

export function supportsAutoPause(activityTypeId: number): boolean {
  const {activityFamily, usesGps} = getActivityType(activityTypeId);
  return usesGps && activityFamily === 'run';
}

/** Location updates and sensors run in these states. */
export function isActiveStatus(status: RecordingStatus | null | undefined): boolean {
  return status === 'recording' || status === 'paused';
}
