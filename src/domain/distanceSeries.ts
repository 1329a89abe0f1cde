/**
 * The one distance series that splits, charts, map markers and trims read.
 * Mirrors server/waypace/workouts/distance_series.py.
 */
import {clamp} from 'lodash';

import {
  MAX_UNMEASURED_FRACTION,
  type MeasuredDistances,
  readMeasuredDistances,
} from './track/measuredDistances';
import type {MeasuredPoint} from './track/TrackAccumulator';
import type {WorkoutFields} from './workout';

/** A series that lacks less moving time than this is never partial. */
const MAX_UNMEASURED_S = 30;

/** Cumulative values at each point. Unless it is partial, it ends at the workout's totals. */
export interface DistanceSeries extends MeasuredDistances {
  /** The points cover only a part of the workout. Otherwise `unmeasuredS` is all zeros. */
  isPartial: boolean;
  /** Seconds after the workout's start. */
  offsetsS: number[];
  movingS: number[];
  /** `distancesM`, plus the rest of the workout's distance spread over the unmeasured time. */
  estimatedDistancesM: number[];
}

function divideOrZero(dividend: number, divisor: number): number {
  return divisor > 0 ? dividend / divisor : 0;
}

/** `points` is the part that `workout` describes, trimmed if the workout is. It must not be empty. */
export function buildDistanceSeries(
  points: MeasuredPoint[],
  workout: WorkoutFields,
): DistanceSeries {
  const measured = readMeasuredDistances(points);
  const [trackM, trackS] = [measured.distancesM.at(-1)!, points.at(-1)!.movingS];
  const startMs = Date.parse(workout.startAt);
  const offsetsS = points.map(point => (point.t - startMs) / 1000);
  const leadS = Math.max(offsetsS[0]!, 0);
  const tailS = Math.max(workout.durationS - offsetsS.at(-1)!, 0);
  // The moving time before and after the track.
  const outsideS = clamp(workout.movingS - trackS, 0, leadS + tailS);
  const totalUnmeasuredS = measured.unmeasuredS.at(-1)! + outsideS;
  const totalM = workout.distanceM ?? 0;
  const distanceScale = divideOrZero(totalM, trackM);

  const maxUnmeasuredS = Math.max(MAX_UNMEASURED_S, MAX_UNMEASURED_FRACTION * workout.movingS);
  if (trackM > 0 && totalUnmeasuredS > maxUnmeasuredS) {
    const leadMovingS = outsideS * divideOrZero(leadS, leadS + tailS);
    const timeScale = workout.movingS / (trackS + outsideS);
    const distancesM = measured.distancesM.map(distanceM => distanceM * Math.min(distanceScale, 1));
    const unmeasuredS = measured.unmeasuredS.map(timeS => leadMovingS + timeS);
    const unmeasuredSpeedMps = (totalM - distancesM.at(-1)!) / totalUnmeasuredS;
    return {
      isPartial: true,
      offsetsS,
      movingS: points.map(point => (leadMovingS + point.movingS) * timeScale),
      distancesM,
      unmeasuredS: unmeasuredS.map(timeS => timeS * timeScale),
      estimatedDistancesM: distancesM.map(
        (distanceM, index) => distanceM + unmeasuredSpeedMps * unmeasuredS[index]!,
      ),
    };
  }

  const movingFractions = points.map(point => divideOrZero(point.movingS, trackS));
  const distancesM = measured.distancesM.map(distanceM => distanceM * distanceScale);
  return {
    isPartial: false,
    offsetsS,
    movingS: movingFractions.map(fraction => fraction * workout.movingS),
    distancesM,
    unmeasuredS: points.map(() => 0),
    estimatedDistancesM:
      trackM > 0 ? distancesM : movingFractions.map(fraction => fraction * totalM),
  };
}
