import {sortBy} from 'lodash';

import {calculateHaversineM, type Coordinate} from '../geo';
import {RouteIndex, type RouteMatch} from './RouteIndex';
import {NO_TURNS, type RouteTurns, type Turn} from './turns';

const MAX_LOOP_GAP_M = 50;
/** Not a simple fraction, at which laps would coincide too. */
const MIRROR_TEST_FRACTION = 0.37;

/** `progressM` counts from where the runner began, in the direction of travel. */
export interface DirectedMatch extends RouteMatch {
  isReversed: boolean;
}

export function isClosedPath(coordinates: Coordinate[]): boolean {
  return calculateHaversineM(coordinates[0]!, coordinates.at(-1)!) <= MAX_LOOP_GAP_M;
}

/** A route as one runner covers it: in either direction, and on a loop from any point of it. */
export class RouteCourse {
  readonly index: RouteIndex;
  /** False for an out-and-back, which is closed too but has a real start. */
  readonly isLoop: boolean;
  private routeTurns = NO_TURNS;
  private courseTurns = NO_TURNS;
  /** Where the runner began, as a distance along the route in its own direction. */
  private originM = 0;

  constructor(
    coordinates: Coordinate[],
    private readonly isOneWay: boolean,
  ) {
    this.index = new RouteIndex(coordinates);
    const mirroredM = (1 - MIRROR_TEST_FRACTION) * this.lengthM;
    const isOutAndBack = this.index
      .findMatches(this.index.interpolateCoordinate(MIRROR_TEST_FRACTION * this.lengthM))
      .some(match => Math.abs(match.progressM - mirroredM) <= MAX_LOOP_GAP_M);
    this.isLoop = isClosedPath(coordinates) && !isOutAndBack && !isOneWay;
  }

  get lengthM(): number {
    return this.index.lengthM;
  }

  get hasMovedOrigin(): boolean {
    return this.originM > 0;
  }

  setOrigin(originM: number): void {
    this.originM = originM;
    this.setTurns(this.routeTurns);
  }

  setTurns(routeTurns: RouteTurns): void {
    const shiftTurns = (turns: Turn[], originM: number): Turn[] =>
      sortBy(
        turns.map(turn => ({...turn, distanceM: this.shiftDistance(turn.distanceM, originM)})),
        'distanceM',
      );
    this.routeTurns = routeTurns;
    this.courseTurns = {
      forward: shiftTurns(routeTurns.forward, this.originM),
      backward: shiftTurns(routeTurns.backward, this.originM && this.lengthM - this.originM),
    };
  }

  getTurns(isReversed: boolean): Turn[] {
    return isReversed ? this.courseTurns.backward : this.courseTurns.forward;
  }

  /** The same matches in each direction in which the route may be run. */
  directMatches(matches: RouteMatch[]): DirectedMatch[] {
    const forwardMatches = matches.map(({progressM, offsetM}) => ({
      progressM: this.shiftDistance(progressM, this.originM),
      offsetM,
      isReversed: false,
    }));
    const reversedMatches = forwardMatches.map(match => ({
      ...match,
      progressM: this.lengthM - match.progressM,
      isReversed: true,
    }));
    return this.isOneWay ? forwardMatches : [...forwardMatches, ...reversedMatches];
  }

  private shiftDistance(distanceM: number, originM: number): number {
    return distanceM - originM + (distanceM < originM ? this.lengthM : 0);
  }
}
