import {findLast} from 'lodash';

import type {RecordingTotals} from '../laps/lap';
import {compareZone} from '../laps/repeats';
import {isRecoveryStep, isRepeatStep, type SpeedRange, type WorkoutStep} from './step';

/** The runner is still changing pace, so these seconds of a step, or after a stop, do not count. */
const SETTLING_S = 4;
/**
 * `marginM` is how far the runner may fall behind the range, or lead it, within `durationS`. It is a
 * distance because GPS error is: about four standard deviations of the drift in that time.
 */
const SHORT_WINDOW = {durationS: 25, marginM: 6};
const LONG_WINDOW = {durationS: 75, marginM: 10};
/** The opening pace is checked only once, so GPS error has one chance to exceed this margin. */
const OPENING_WINDOW = {...SHORT_WINDOW, marginM: 4.3};
/** Heart rate follows a change of effort slowly. */
const HR_SETTLING_S = 60;
const HR_CONFIRMATION_S = 15;
const ALERT_INTERVAL_S = {repeat: 60, other: 240};
/** From here on a repeat is a sustained run, in which a hill must not draw an alert each minute. */
const SUSTAINED_RUN_S = 300;
/** After a longer time without a position, the pace is unknown. */
const MAX_SAMPLE_GAP_S = 10;

export type TargetAlert =
  {kind: 'slow' | 'fast'; speedMps: number} | {kind: 'belowZone' | 'aboveZone'; hr: number};

/** Decides when a runner has been off one step's target for long enough to be told. */
export class TargetMonitor {
  private samples: RecordingTotals[] = [];
  private isOpeningChecked = false;
  private hrDeviation: {kind: TargetAlert['kind']; startS: number} | null = null;
  private nextAlertS = 0;

  /** `startS` is the timer at the start of the step, or at the end of its last pause. */
  constructor(
    private readonly step: WorkoutStep,
    private readonly startS: number,
  ) {}

  /** `sample` is the moving time and distance at a position that added distance. */
  addPosition(sample: RecordingTotals): TargetAlert | null {
    const {speedRange} = this.step;
    if (!speedRange || isRecoveryStep(this.step) || sample.timerS < this.startS + SETTLING_S) {
      return null;
    }
    const isAfterGap = sample.timerS - (this.samples.at(-1)?.timerS ?? 0) > MAX_SAMPLE_GAP_S;
    const oldestS = sample.timerS - LONG_WINDOW.durationS - MAX_SAMPLE_GAP_S;
    const recentSamples = isAfterGap ? [] : this.samples.filter(({timerS}) => timerS >= oldestS);
    this.samples = [...recentSamples, sample];
    const speedMps = this.measureSpeedMps(SHORT_WINDOW.durationS);
    if (!speedMps) {
      return null;
    }
    const alert = this.findPaceAlert(speedMps, speedRange);
    this.isOpeningChecked = true;
    return alert && this.throttleAlert(alert, sample.timerS);
  }

  addHeartRate(hr: number | null, timerS: number, zoneBounds: number[]): TargetAlert | null {
    const {hrZone, speedRange} = this.step;
    if (!hrZone || speedRange || isRecoveryStep(this.step)) {
      return null;
    }
    const isSettled = timerS >= this.startS + HR_SETTLING_S;
    const kind = hr && isSettled && compareZone(hr, hrZone, zoneBounds).kind;
    const alert = hr && (kind === 'belowZone' || kind === 'aboveZone') ? {kind, hr} : null;
    if (alert?.kind !== this.hrDeviation?.kind) {
      this.hrDeviation = alert && {kind: alert.kind, startS: timerS};
    }
    const isConfirmed = this.hrDeviation && timerS - this.hrDeviation.startS >= HR_CONFIRMATION_S;
    return alert && isConfirmed ? this.throttleAlert(alert, timerS) : null;
  }

  private measureSpeedMps(windowS: number): number | null {
    const last = this.samples.at(-1)!;
    const first = findLast(this.samples, ({timerS}) => timerS <= last.timerS - windowS);
    return first ? (last.distanceM - first.distanceM) / (last.timerS - first.timerS) : null;
  }

  private findPaceAlert(speedMps: number, {minMps, maxMps}: SpeedRange): TargetAlert | null {
    // A runner who has already corrected the pace is not told about the past.
    if (speedMps >= minMps && speedMps <= maxMps) {
      return null;
    }
    const kind = speedMps < minMps ? 'slow' : 'fast';
    // Easy running cannot be too slow.
    if (kind === 'slow' && this.step.intensity === 'easy') {
      return null;
    }
    const shortWindow = this.isOpeningChecked ? SHORT_WINDOW : OPENING_WINDOW;
    const windows = isRepeatStep(this.step) ? [shortWindow, LONG_WINDOW] : [LONG_WINDOW];
    const isBeyondMargin = windows.some(({durationS, marginM}) => {
      const averageMps = this.measureSpeedMps(durationS) ?? NaN;
      const deviationMps = kind === 'slow' ? minMps - averageMps : averageMps - maxMps;
      return deviationMps * durationS > marginM;
    });
    return isBeyondMargin ? {kind, speedMps} : null;
  }

  private throttleAlert(alert: TargetAlert, timerS: number): TargetAlert | null {
    if (timerS < this.nextAlertS) {
      return null;
    }
    const isRepeat = isRepeatStep(this.step) && timerS - this.startS < SUSTAINED_RUN_S;
    this.nextAlertS = timerS + ALERT_INTERVAL_S[isRepeat ? 'repeat' : 'other'];
    return alert;
  }
}
