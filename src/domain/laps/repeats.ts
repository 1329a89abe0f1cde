import {countBy, isEqual, maxBy, sumBy} from 'lodash';

import {findZone} from '../heartRateZones';
import {isRepeatStep, type SpeedRange} from '../steps/step';
import {METERS_PER_DISTANCE_UNIT, type Units} from '../units';
import type {AnalyzedLap} from './lapAnalysis';

export type RepeatResult =
  | {kind: 'onTarget' | 'cutShort' | 'unrated'}
  | {kind: 'slow' | 'fast'; deviationS: number}
  | {kind: 'belowZone' | 'aboveZone'};

export interface RepeatSummary {
  repeatCount: number;
  completeCount: number;
  /** The complete repeats that have a target and the reading to judge it by. */
  ratedCount: number;
  onTargetCount: number;
  /** Of the complete repeats. */
  averageSpeedMps: number | null;
  /** Seconds per kilometre or mile between the fastest and the slowest complete repeat. */
  spreadS: number;
  isLastFastest: boolean;
}

/** In whole seconds per kilometre or mile, as the screen shows it. */
export function calculatePaceS(speedMps: number, units: Units): number {
  return Math.round(METERS_PER_DISTANCE_UNIT[units] / speedMps);
}

export function comparePace(speedMps: number, range: SpeedRange, units: Units): RepeatResult {
  const paceS = calculatePaceS(speedMps, units);
  const excessS = paceS - calculatePaceS(range.minMps, units);
  const deficitS = calculatePaceS(range.maxMps, units) - paceS;
  if (excessS > 0) {
    return {kind: 'slow', deviationS: excessS};
  }
  return deficitS > 0 ? {kind: 'fast', deviationS: deficitS} : {kind: 'onTarget'};
}

export function compareZone(hr: number, zone: number, zoneBounds: number[]): RepeatResult {
  const actualZone = findZone(Math.round(hr), zoneBounds) ?? 0;
  if (actualZone === zone) {
    return {kind: 'onTarget'};
  }
  return {kind: actualZone < zone ? 'belowZone' : 'aboveZone'};
}

export function listRepeats(laps: AnalyzedLap[]): AnalyzedLap[] {
  return laps.filter(lap => lap.step && isRepeatStep(lap.step));
}

export function rateRepeat(repeat: AnalyzedLap, units: Units, zoneBounds: number[]): RepeatResult {
  const {step, speedMps, avgHr, isComplete} = repeat;
  if (!isComplete) {
    return {kind: 'cutShort'};
  }
  if (step?.speedRange && speedMps) {
    return comparePace(speedMps, step.speedRange, units);
  }
  return step?.hrZone && avgHr ? compareZone(avgHr, step.hrZone, zoneBounds) : {kind: 'unrated'};
}

function listTimedRepeats(repeats: AnalyzedLap[]): AnalyzedLap[] {
  return repeats.filter(repeat => repeat.isComplete && repeat.speedMps);
}

/** Of the complete repeats. */
export function calculateAverageRepeatSpeedMps(repeats: AnalyzedLap[]): number | null {
  const timed = listTimedRepeats(repeats);
  return timed.length > 0 ? sumBy(timed, 'distanceM') / sumBy(timed, 'movingS') : null;
}

/** Both have complete repeats of the same stated sizes. */
export function isSameRepeatSet(first: AnalyzedLap[], second: AnalyzedLap[]): boolean {
  const listSizes = (repeats: AnalyzedLap[]): number[][] =>
    listTimedRepeats(repeats).map(({step}) => [step?.distanceM ?? 0, step?.durationS ?? 0]);
  const sizes = listSizes(first);
  return sizes.every(size => size.some(Boolean)) && isEqual(sizes, listSizes(second));
}

export function summarizeRepeats(
  repeats: AnalyzedLap[],
  units: Units,
  zoneBounds: number[],
): RepeatSummary {
  const counts = countBy(repeats, repeat => rateRepeat(repeat, units, zoneBounds).kind);
  const completeCount = repeats.length - (counts.cutShort ?? 0);
  const timed = listTimedRepeats(repeats);
  const pacesS = timed.map(repeat => calculatePaceS(repeat.speedMps!, units));
  const fastestS = Math.min(...pacesS);
  return {
    repeatCount: repeats.length,
    completeCount,
    ratedCount: completeCount - (counts.unrated ?? 0),
    onTargetCount: counts.onTarget ?? 0,
    averageSpeedMps: calculateAverageRepeatSpeedMps(repeats),
    spreadS: timed.length > 0 ? Math.max(...pacesS) - fastestS : 0,
    isLastFastest:
      timed.length > 1 &&
      maxBy(timed, 'speedMps') === repeats.at(-1) &&
      pacesS.indexOf(fastestS) === pacesS.length - 1,
  };
}
