import {type Coordinate, projectToMeters} from '../geo';

/** Clockwise from north, from -180 to 180. */
export function calculateBearingDeg(from: Coordinate, to: Coordinate): number {
  const {x, y} = projectToMeters(to, from);
  return (Math.atan2(x, y) * 180) / Math.PI;
}

/** From -180 to 180, and positive when the path turns right at `via`. */
export function calculateTurnAngleDeg(from: Coordinate, via: Coordinate, to: Coordinate): number {
  return ((calculateBearingDeg(via, to) - calculateBearingDeg(from, via) + 540) % 360) - 180;
}
