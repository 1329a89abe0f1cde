import {findLastIndex} from 'lodash';

import {calculateHaversineM, type Coordinate} from '../geo';
import {encodePolyline, simplifySegment, simplifySegments} from '../polyline';
import {calculateTurnAngleDeg} from './bearings';
import type {RouteTurns, Turn} from './turns';

const MAX_POINT_COUNT = 400;
/** Where the trace comes this close to an earlier part of itself, the part between is left out. */
const SHORTCUT_RADIUS_M = 15;
/** Removes GPS noise and changes of pavement, and keeps corners. */
const CORNER_TOLERANCE_M = 12;
const MIN_TURN_ANGLE_DEG = 50;

/** It replaces the recording's route in guidance until the runner cancels it. */
export interface WayBack {
  polyline: string;
  turns: RouteTurns;
  isAlongTrace: boolean;
  /** The points recorded before this time do not belong to it. */
  startedAtMs: number;
}

function removeCycles(coordinates: Coordinate[]): Coordinate[] {
  const keptCoordinates: Coordinate[] = [];
  let index = 0;
  while (index < coordinates.length) {
    const current = coordinates[index]!;
    keptCoordinates.push(current);
    const lastNearIndex = findLastIndex(
      coordinates,
      other => calculateHaversineM(current, other) <= SHORTCUT_RADIUS_M,
    );
    index = Math.max(index + 1, lastNearIndex);
  }
  return keptCoordinates;
}

/** Without a map, every corner counts as a turn. */
function findCornerTurns(coordinates: Coordinate[]): Turn[] {
  let distanceM = 0;
  return coordinates.slice(1, -1).flatMap((corner, index): Turn[] => {
    distanceM += calculateHaversineM(coordinates[index]!, corner);
    const angleDeg = calculateTurnAngleDeg(coordinates[index]!, corner, coordinates[index + 2]!);
    return Math.abs(angleDeg) < MIN_TURN_ANGLE_DEG
      ? []
      : [{distanceM, direction: angleDeg > 0 ? 'right' : 'left', streetName: null}];
  });
}

/** The recorded `trace`, which has at least two points, from its end to its start. */
export function buildTraceWayBack(trace: Coordinate[], startedAtMs: number): WayBack {
  const reversedTrace = simplifySegments([[...trace].reverse()], MAX_POINT_COUNT).flat();
  const coordinates = simplifySegment(removeCycles(reversedTrace), CORNER_TOLERANCE_M);
  return {
    polyline: encodePolyline(coordinates),
    turns: {forward: findCornerTurns(coordinates), backward: []},
    isAlongTrace: true,
    startedAtMs,
  };
}
