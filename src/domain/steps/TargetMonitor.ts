import {findLast} from 'lodash';

import type {RecordingTotals} from '../laps/lap';
import {compareZone} from '../laps/repeats';
import {METERS_PER_KILOMETER} from '../units';
import {isRecoveryStep, isRepeatStep, type SpeedRange, type WorkoutStep} from './step';

/** The runner is still changing pace, so these seconds of a step, or after a stop, do not count. */
const SETTLING_S = 5;
/** GPS error averages out with time, so a longer window can detect a smaller deviation. */
const SHORT_WINDOW = {durationS: 21, marginSPerKm: 15};
const LONG_WINDOW = {durationS: 75, marginSPerKm: 7};
/** The pace must be out of range at every position of this period. */
const PACE_CONFIRMATION_S = 2;
/** Heart rate follows a change of effort slowly. */
const HR_SETTLING_S = 60;
const HR_CONFIRMATION_S = 15;
const ALERT_INTERVAL_S = {repeat: 60, other: 240};
/** After a longer time without a position, the pace is unknown. */
const MAX_SAMPLE_GAP_S = 10;

export type TargetAlert =
  {kind: 'slow' | 'fast'; speedMps: number} | {kind: 'belowZone' | 'aboveZone'; hr: number};

/** Decides when a runner has been off one step's target for long enough to be told. */
export class TargetMonitor {
  private samples: RecordingTotals[] = [];
  private deviation: {kind: TargetAlert['kind']; startS: number} | null = null;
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
    return this.confirmAlert(this.findPaceAlert(speedRange), sample.timerS, PACE_CONFIRMATION_S);
  }

  addHeartRate(hr: number | null, timerS: number, zoneBounds: number[]): TargetAlert | null {
    const {hrZone, speedRange} = this.step;
    if (!hrZone || speedRange || isRecoveryStep(this.step)) {
      return null;
    }
    const isSettled = timerS >= this.startS + HR_SETTLING_S;
    const kind = hr && isSettled && compareZone(hr, hrZone, zoneBounds).kind;
    const alert = hr && (kind === 'belowZone' || kind === 'aboveZone') ? {kind, hr} : null;
    return this.confirmAlert(alert, timerS, HR_CONFIRMATION_S);
  }

  private measureSpeedMps(windowS: number): number | null {
    const last = this.samples.at(-1)!;
    const first = findLast(this.samples, ({timerS}) => timerS <= last.timerS - windowS);
    return first ? (last.distanceM - first.distanceM) / (last.timerS - first.timerS) : null;
  }

  private findPaceAlert({minMps, maxMps}: SpeedRange): TargetAlert | null {
    const speedMps = this.measureSpeedMps(SHORT_WINDOW.durationS);
    // A runner who has already corrected the pace is not told about the past.
    if (!speedMps || (speedMps >= minMps && speedMps <= maxMps)) {
      return null;
    }
    const kind = speedMps < minMps ? 'slow' : 'fast';
    // Easy running cannot be too slow.
    if (kind === 'slow' && this.step.intensity === 'easy') {
      return null;
    }
    const windows = isRepeatStep(this.step) ? [SHORT_WINDOW, LONG_WINDOW] : [LONG_WINDOW];
    const isBeyondMargin = windows.some(({durationS, marginSPerKm}) => {
      const paceSPerKm = METERS_PER_KILOMETER / (this.measureSpeedMps(durationS) ?? NaN);
      return kind === 'slow'
        ? paceSPerKm > METERS_PER_KILOMETER / minMps + marginSPerKm
        : paceSPerKm < METERS_PER_KILOMETER / maxMps - marginSPerKm;
    });
    return isBeyondMargin ? {kind, speedMps} : null;
  }

  private confirmAlert(
    alert: TargetAlert | null,
    timerS: number,
    confirmationS: number,
  ): TargetAlert | null {
    if (alert?.kind !== this.deviation?.kind) {
      this.deviation = alert && {kind: alert.kind, startS: timerS};
    }
    const isConfirmed = this.deviation && timerS - this.deviation.startS >= confirmationS;
    if (!isConfirmed || timerS < this.nextAlertS) {
      return null;
    }
    this.nextAlertS = timerS + ALERT_INTERVAL_S[isRepeatStep(this.step) ? 'repeat' : 'other'];
    return alert;
  }
}
