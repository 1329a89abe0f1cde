import {clamp} from 'lodash';

import {interpolateLinear} from '../interpolation';
import type {MeasuredPoint} from './TrackAccumulator';
import type {AltitudeSource} from './trackPoint';

/** The energy cost of running by gradient (Minetti et al., 2002), highest power first. */
const COST_COEFFICIENTS = [155.4, -30.4, -43.3, 46.3, 19.5, 3.6];
const MAX_GRADIENT = 0.45;
/** Runners cannot use the whole saving downhill. */
const MIN_GRADE_FACTOR = 0.88;
const GRADIENT_WINDOW_M: Record<AltitudeSource, number> = {barometer: 50, gps: 200};

/** How many metres on level ground cost as much as one at `gradient`. */
export function calculateGradeFactor(gradient: number): number {
  const slope = clamp(gradient, -MAX_GRADIENT, MAX_GRADIENT);
  const cost = COST_COEFFICIENTS.reduce((sum, coefficient) => sum * slope + coefficient);
  return Math.max(cost / COST_COEFFICIENTS.at(-1)!, MIN_GRADE_FACTOR);
}

/** The cumulative grade-adjusted distance at each point. Null without altitudes. */
export function calculateAdjustedDistancesM(
  points: MeasuredPoint[],
  altitudeSource: AltitudeSource,
): number[] | null {
  const readings = points.filter(point => point.altM !== null);
  if (readings.length < 2) {
    return null;
  }
  const distancesM = readings.map(point => point.distanceM);
  // The change of altitude during a pause was not run.
  let altM = 0;
  const altitudesM = readings.map((point, index) => {
    const previous = readings[index - 1];
    altM += previous?.segmentIndex === point.segmentIndex ? point.altM! - previous.altM! : 0;
    return altM;
  });
  const halfWindowM = GRADIENT_WINDOW_M[altitudeSource] / 2;
  const totalM = points.at(-1)!.distanceM;
  let adjustedM = 0;
  return points.map(({distanceM}, index) => {
    const stepM = distanceM - (points[index - 1]?.distanceM ?? distanceM);
    const startM = Math.max(distanceM - stepM / 2 - halfWindowM, 0);
    const endM = Math.min(distanceM - stepM / 2 + halfWindowM, totalM);
    const riseM =
      interpolateLinear(endM, distancesM, altitudesM) -
      interpolateLinear(startM, distancesM, altitudesM);
    adjustedM += stepM * calculateGradeFactor(riseM / Math.max(endM - startM, 1));
    return adjustedM;
  });
}
