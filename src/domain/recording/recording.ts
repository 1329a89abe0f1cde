import {getActivityCategory, getActivityType} from '../activityCatalog';
import type {Coordinate} from '../geo';
import type {LapMark} from '../laps/lap';
import type {CoachedSession} from '../plans/coachedSession';
import type {FollowedRoute} from '../routes/followedRoute';
import type {WayBack} from '../routes/wayBack';
import type {TrackTotals} from '../track/TrackAccumulator';
import {MIN_WORKOUT_DURATION_S, type RunGoal, type WorkoutFields} from '../workout';

/** What the user has entered on the Save screen. `distance` is the typed text. */
export type SaveDraft = Partial<
  Pick<
    WorkoutFields,
    'title' | 'notes' | 'effort' | 'privacy' | 'isMapHidden' | 'isMapWhole' | 'shoeId'
  >
> & {isTitleEntered?: boolean; distance?: string};

/** What the user chose for a recording. It is stored with the recording and survives a restart. */
export interface RecordingOptions {
  activityTypeId: number;
  isAutoPauseEnabled: boolean;
  isLiveTrackingEnabled: boolean;
  route: FollowedRoute | null;
  goal: RunGoal | null;
  planSession: CoachedSession | null;
  lapMarks?: LapMark[];
  shoeId: string | null;
  saveDraft?: SaveDraft;
  wayBack?: WayBack | null;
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
  /** A shoe sensor that has measured this indoor workout's distance is silent. */
  isShoeSignalLost: boolean;
  /** The highest estimate so far: an estimate falls with the average speed or heart rate. */
  calories: number;
  durationS: number;
  /** The clock on screen: `movingS` plus the seconds that auto-pause may still take back. */
  timerS: number;
  /** The value of `movingS` at which `distanceM` last grew. */
  lastPositionS: number;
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
  return usesGps && ['run', 'ride'].includes(activityFamily);
}

/** Indoors there is a distance only from a shoe sensor. */
export function measuresDistance({
  gpsStatus,
  distanceM,
}: Pick<RecordingSnapshot, 'gpsStatus' | 'distanceM'>): boolean {
  return gpsStatus !== 'unused' || distanceM > 0;
}

/** The coach speaks of running and of pace, so only cross-training suits any activity. */
export function canCoachSession(activityTypeId: number, kind?: CoachedSession['kind']): boolean {
  return kind === 'cross' || getActivityCategory(activityTypeId).isOnFoot;
}

/** Without the options that need GPS, and without a session that the activity does not suit. */
export function removeUnusableOptions(options: RecordingOptions): RecordingOptions {
  const {activityTypeId, planSession} = options;
  return {
    ...options,
    ...(!getActivityType(activityTypeId).usesGps && {route: null, isLiveTrackingEnabled: false}),
    ...(!canCoachSession(activityTypeId, planSession?.kind) && {planSession: null}),
  };
}

/** Saving such a recording needs the user's confirmation. */
export function isShortRecording({movingS}: RecordingSnapshot): boolean {
  return movingS < MIN_WORKOUT_DURATION_S;
}

/** Location updates and sensors run in these states. */
export function isActiveStatus(status: RecordingStatus | null | undefined): boolean {
  return status === 'recording' || status === 'paused';
}
