import moment from 'moment';
import {v4 as generateUuid} from 'uuid';

import {i18n} from '../../../src/core/i18n';
import type {
  LiveRecording,
  WatchSettings,
  WatchWorkout,
} from '../../../src/domain/watch/watchMessages';
import type {Clock} from '../../../src/platform/clock';
import {formatSpokenDistance, formatSpokenDuration} from '../../../src/services/cues/spokenText';
import {FakeWatchRecorder} from './FakeWatchRecorder';

export const FAKE_WATCH_NAME = 'Preview watch';

/** One workout on the watch. Its sensors run throughout, so that it can take ownership at any time. */
export class FakeWatchSession {
  readonly recorder: FakeWatchRecorder;
  phoneRecording: LiveRecording | null = null;
  private replacesWorkoutId?: string;
  private lastStateMs: number;
  private cueProgress = {distance: 0, time: 0};

  constructor(
    private readonly clock: Clock,
    public workoutId: string,
    public owner: 'phone' | 'watch',
    readonly wasStartedOnWatch: boolean,
  ) {
    this.recorder = new FakeWatchRecorder(clock);
    this.recorder.setPaused(false);
    this.lastStateMs = clock.getMonotonicMs();
  }

  get watchRecording(): LiveRecording {
    return this.recorder.buildRecording(this.workoutId);
  }

  get recording(): LiveRecording {
    return this.phoneRecording ?? this.watchRecording;
  }

  get stateAgeMs(): number {
    return this.clock.getMonotonicMs() - this.lastStateMs;
  }

  mirrorRecording(recording: LiveRecording): void {
    this.phoneRecording = recording;
    this.lastStateMs = this.clock.getMonotonicMs();
    if (recording.status === 'interrupted') {
      this.takeOwnership();
    } else {
      this.recorder.setPaused(recording.status === 'paused');
    }
  }

  /** Does nothing for a workout started on the phone, of which the watch may lack the beginning. */
  takeOwnership(): void {
    if (this.owner === 'phone' && this.wasStartedOnWatch) {
      this.owner = 'watch';
      this.phoneRecording = null;
      this.replacesWorkoutId = this.workoutId;
      this.workoutId = generateUuid();
    }
  }

  /** Returns the cue's text if a workout that the watch owns has crossed an interval boundary. */
  advanceCueProgress({cueIntervalKind, cueInterval, units}: WatchSettings): string | null {
    const {distanceM, timerS} = this.watchRecording;
    const previousCount = Math.floor(this.cueProgress[cueIntervalKind] / cueInterval);
    this.cueProgress = {distance: distanceM, time: timerS};
    const hasCrossed = Math.floor(this.cueProgress[cueIntervalKind] / cueInterval) > previousCount;
    if (this.owner === 'phone' || !hasCrossed) {
      return null;
    }
    return [
      i18n.t('cues.distance', {distance: formatSpokenDistance(distanceM, units)}),
      i18n.t('cues.duration', {duration: formatSpokenDuration(timerS)}),
    ].join(' ');
  }

  buildWorkout(userId: string | undefined): WatchWorkout {
    return {
      ...this.recorder.series,
      workoutId: this.workoutId,
      replacesWorkoutId: this.replacesWorkoutId,
      userId,
      deviceName: FAKE_WATCH_NAME,
      utcOffsetMin: moment(this.clock.getTimeMs()).utcOffset(),
      distanceM: this.watchRecording.distanceM,
    };
  }
}
