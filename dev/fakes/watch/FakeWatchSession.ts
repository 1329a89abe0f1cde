import {cloneDeep} from 'lodash';
import moment from 'moment';
import {v4 as generateUuid} from 'uuid';

import {i18n} from '../../../src/core/i18n';
import type {
  LiveRecording,
  WatchAction,
  WatchCommand,
  WatchMessage,
  WatchSettings,
  WatchWorkout,
} from '../../../src/domain/watch/watchMessages';
import type {Clock} from '../../../src/platform/clock';
import {
  formatSpokenDistance,
  formatSpokenDuration,
  formatSpokenSwimDistance,
} from '../../../src/services/cues/spokenText';
import {FakeWatchRecorder} from './FakeWatchRecorder';

export const FAKE_WATCH_NAME = 'Preview watch';

const COMMAND_TIMEOUT_MS = 3000;
const STATE_TIMEOUT_MS = 30_000;
const MIN_MISSED_DISTANCE_M = 20;
const MIN_MISSED_FRACTION = 0.05;
const INDOOR_CUE_INTERVAL_S = 300;
const MIN_LAP_S = 1;
const LAP_SEND_COUNT = 3;

/** One workout on the watch. Its sensors run throughout, so that it can take ownership at any time. */
export class FakeWatchSession {
  readonly recorder: FakeWatchRecorder;
  owner: 'phone' | 'watch';
  workoutId: string;
  phoneRecording: LiveRecording | null = null;
  /** Sent again each second until a `state` confirms it. */
  pendingCommand: WatchCommand | null = null;
  /** The user has pressed Finish on the watch. */
  isFinishing = false;
  readonly lapTimesS: number[] = [];
  /** One is sent each second, in case the one before was lost. */
  lapMessages: WatchMessage[] = [];
  private commandMs = 0;
  private lastStateMs: number;
  private isPhonePaused = false;
  private cueProgress = {distance: 0, time: 0};

  /** `joinedRecording` is the first state of a workout that began on the phone. */
  constructor(
    private readonly clock: Clock,
    readonly phoneWorkoutId: string | null,
    private readonly joinedRecording: LiveRecording | null = null,
  ) {
    this.owner = phoneWorkoutId ? 'phone' : 'watch';
    this.workoutId = phoneWorkoutId ?? generateUuid();
    this.recorder = new FakeWatchRecorder(clock, this.usesGps);
    this.recorder.setPaused(false);
    this.lastStateMs = clock.getMonotonicMs();
  }

  /** The watch's own measurement, continuing from where it joined the phone's. */
  get watchRecording(): LiveRecording {
    const recording = this.recorder.buildRecording(this.workoutId);
    return {
      ...recording,
      activityTypeId: this.joinedRecording?.activityTypeId,
      isOnFoot: this.joinedRecording?.isOnFoot ?? true,
      isSwim: this.joinedRecording?.isSwim,
      timerS: recording.timerS + (this.joinedRecording?.timerS ?? 0),
      distanceM: recording.distanceM + (this.joinedRecording?.distanceM ?? 0),
    };
  }

  get recording(): LiveRecording {
    return (this.owner === 'phone' && this.phoneRecording) || this.watchRecording;
  }

  get hasPhoneTimedOut(): boolean {
    const nowMs = this.clock.getMonotonicMs();
    return this.pendingCommand
      ? nowMs - this.commandMs >= COMMAND_TIMEOUT_MS
      : nowMs - this.lastStateMs > STATE_TIMEOUT_MS;
  }

  /** As when the phone lay beside a track, within reach at every lap. */
  get hasPhoneMissedDistance(): boolean {
    const {distanceM} = this.watchRecording;
    const missedM = distanceM - (this.phoneRecording?.distanceM ?? distanceM);
    return missedM > Math.max(MIN_MISSED_DISTANCE_M, MIN_MISSED_FRACTION * distanceM);
  }

  private get usesGps(): boolean {
    return this.joinedRecording?.usesGps ?? true;
  }

  /** The watch's own recording follows a button at once, whoever the owner is. */
  applyAction(action: WatchAction): void {
    this.recorder.setPaused(action === 'pause' || action === 'finish');
    this.isFinishing = action === 'finish';
    if (this.phoneWorkoutId) {
      // Replacing an unconfirmed command does not restart the timeout.
      this.commandMs = this.pendingCommand ? this.commandMs : this.clock.getMonotonicMs();
      this.pendingCommand = {action, workoutId: this.phoneWorkoutId, commandId: generateUuid()};
    }
  }

  /** Follows a pause or resume on the phone, unless a later button on the watch is pending. */
  mirrorRecording(recording: LiveRecording, confirmedCommandId: string | undefined): void {
    this.phoneRecording = recording;
    this.lastStateMs = this.clock.getMonotonicMs();
    if (recording.status === 'interrupted') {
      this.takeOwnership();
      return;
    }
    const isPaused = recording.status === 'paused';
    if (
      !this.pendingCommand &&
      recording.status !== 'finished' &&
      isPaused !== this.isPhonePaused
    ) {
      this.recorder.setPaused(isPaused);
    }
    this.isPhonePaused = isPaused;
    if (this.pendingCommand?.commandId === confirmedCommandId && !this.isFinishing) {
      this.pendingCommand = null;
    }
  }

  /** Returns the lap's time, or null if the press follows another too closely. */
  markLap(): number | null {
    const {timerS} = this.recorder.buildRecording(this.workoutId);
    const lapS = timerS - (this.lapTimesS.at(-1) ?? 0);
    if (lapS < MIN_LAP_S) {
      return null;
    }
    this.lapTimesS.push(timerS);
    if (this.phoneWorkoutId) {
      const message = {type: 'lap', workoutId: this.phoneWorkoutId, commandId: generateUuid()};
      this.lapMessages = Array(LAP_SEND_COUNT).fill(message);
    }
    return lapS;
  }

  takeOwnership(): void {
    if (this.owner === 'phone') {
      this.owner = 'watch';
      this.workoutId = generateUuid();
    }
    if (this.pendingCommand?.action === 'start') {
      this.pendingCommand = null;
    }
  }

  /** Returns the cue's text if a workout that the watch owns has crossed an interval boundary. */
  advanceCueProgress({cueIntervalKind, cueInterval, units}: WatchSettings): string | null {
    const {distanceM, timerS, isSwim} = this.watchRecording;
    const kind = this.usesGps ? cueIntervalKind : 'time';
    const interval = kind === cueIntervalKind ? cueInterval : INDOOR_CUE_INTERVAL_S;
    const previousCount = Math.floor(this.cueProgress[kind] / interval);
    this.cueProgress = {distance: distanceM, time: timerS};
    if (this.owner === 'phone' || Math.floor(this.cueProgress[kind] / interval) <= previousCount) {
      return null;
    }
    const formatDistance = isSwim ? formatSpokenSwimDistance : formatSpokenDistance;
    return [
      i18n.t('cues.distance', {distance: formatDistance(distanceM, units)}),
      i18n.t('cues.duration', {duration: formatSpokenDuration(timerS)}),
    ].join(' ');
  }

  buildWorkout(userId: string | undefined): WatchWorkout {
    return {
      ...cloneDeep(this.recorder.series),
      workoutId: this.workoutId,
      replacesWorkoutId: this.phoneWorkoutId ?? undefined,
      activityTypeId: this.joinedRecording?.activityTypeId,
      isPartial: !this.isFinishing,
      lapTimesS: [...this.lapTimesS],
      userId,
      deviceName: FAKE_WATCH_NAME,
      utcOffsetMin: moment(this.clock.getTimeMs()).utcOffset(),
      distanceM: this.recorder.buildRecording(this.workoutId).distanceM,
    };
  }
}
