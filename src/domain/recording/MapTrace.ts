import {sumBy} from 'lodash';

import type {Coordinate} from '../geo';
import {simplifySegments} from '../polyline';

const MAX_POINT_COUNT = 600;
const SIMPLIFIED_POINT_COUNT = 400;

/** The polylines on the Recording map. Their point count is bounded, and so is the render time. */
export class MapTrace {
  /** Replaced, never mutated, so that React can compare it by reference. */
  polylines: Coordinate[][] = [];

  addCoordinate(coordinate: Coordinate, isPolylineStart: boolean): void {
    this.polylines = isPolylineStart
      ? [...this.polylines, [coordinate]]
      : [...this.polylines.slice(0, -1), [...this.polylines.at(-1)!, coordinate]];
    // Simplification drops a one-point polyline, so it waits until the newest has two points.
    if (!isPolylineStart && sumBy(this.polylines, 'length') > MAX_POINT_COUNT) {
      this.polylines = simplifySegments(this.polylines, SIMPLIFIED_POINT_COUNT);
    }
  }
}
