import {range} from 'lodash';

import type {Coordinate} from '../geo';
import {calculateBearingDeg} from './bearings';
import type {RouteIndex} from './RouteIndex';

/** An arrow points along the chord that reaches this far to each side of it. */
const HALF_CHORD_M = 6;

export interface DirectionArrow {
  coordinate: Coordinate;
  bearingDeg: number;
}

/** Evenly spaced arrows. Where the route passes a point again, only its first pass has one. */
export function listDirectionArrows(index: RouteIndex, spacingM: number): DirectionArrow[] {
  return range(spacingM / 2, index.lengthM, spacingM).flatMap(progressM => {
    const coordinate = index.interpolateCoordinate(progressM);
    const isRepeated = index
      .findMatches(coordinate)
      .some(match => match.offsetM <= HALF_CHORD_M && match.progressM < progressM - spacingM / 2);
    const bearingDeg = calculateBearingDeg(
      index.interpolateCoordinate(progressM - HALF_CHORD_M),
      index.interpolateCoordinate(progressM + HALF_CHORD_M),
    );
    return isRepeated ? [] : [{coordinate, bearingDeg}];
  });
}
