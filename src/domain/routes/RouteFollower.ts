import {clamp, sortBy} from 'lodash';

import {calculateHaversineM, type Coordinate} from '../geo';
import {ProgressEstimator} from './ProgressEstimator';
import {RouteIndex, type RouteMatch} from './RouteIndex';

/** Less than the radius at which the route is left, so that running at its edge stays silent. */
const JOIN_RADIUS_M = 30;
const CONFIRMATION_FIX_COUNT = 5;
/** Progress is estimated in steps that are long compared with GPS noise. */
const MIN_STEP_M = 12;
const END_RADIUS_M = 25;
/** Crossing the route on the way to its start does not join it. */
const JOIN_PROGRESS_M = 60;
/** After the finish, the way home may share a street with the route. */
const NEXT_LAP_PROGRESS_M = 300;

/** `approaching`: the runner has not joined the route, and so cannot leave it. */
export type RouteStatus = 'approaching' | 'onRoute' | 'offRoute' | 'finished';

export interface RouteGuidance {
  status: RouteStatus;
  lengthM: number;
  remainingM: number;
}

function calculateMedianPosition(positions: Coordinate[]): Coordinate {
  return {lat: sortBy(positions, 'lat')[1]!.lat, lng: sortBy(positions, 'lng')[1]!.lng};
}

/**
 * Follows a runner along a route in either direction. The state depends on the positions alone, so
 * replaying them restores it.
 */
export class RouteFollower {
  private readonly index: RouteIndex;
  private estimator = new ProgressEstimator();
  private status: RouteStatus = 'approaching';
  private recentPositions: Coordinate[] = [];
  private lastStepPosition: Coordinate | null = null;
  /** The distance covered on the route since joining or finishing it. */
  private followedM = 0;
  private nearFixCount = 0;
  private farFixCount = 0;

  constructor(coordinates: Coordinate[]) {
    this.index = new RouteIndex(coordinates);
  }

  getGuidance(): RouteGuidance {
    const {status, remainingM} = this;
    const {lengthM} = this.index;
    const remainingByStatus = {
      approaching: lengthM,
      onRoute: remainingM,
      offRoute: remainingM,
      finished: 0,
    };
    return {status, lengthM, remainingM: remainingByStatus[status]};
  }

  addPosition(fix: Coordinate): void {
    this.recentPositions = [...this.recentPositions.slice(-2), fix];
    if (this.recentPositions.length < 3) {
      return;
    }
    // The median of three fixes discards any single outlier.
    const position = calculateMedianPosition(this.recentPositions);
    const matches = this.index.findMatches(position);
    const isNear = matches.some(match => match.offsetM <= JOIN_RADIUS_M);
    this.nearFixCount = isNear ? this.nearFixCount + 1 : 0;
    this.farFixCount = matches.length === 0 ? this.farFixCount + 1 : 0;
    if (matches.length > 0) {
      this.updateProgress(position, matches);
    }
    this.updateStatus();
  }

  private get remainingM(): number {
    return this.index.lengthM - this.estimator.progressM;
  }

  private updateProgress(position: Coordinate, matches: RouteMatch[]): void {
    const movedM = calculateHaversineM(this.lastStepPosition ?? position, position);
    if (this.lastStepPosition && movedM < MIN_STEP_M) {
      return;
    }
    const reversedMatches = matches.map(match => ({
      ...match,
      progressM: this.index.lengthM - match.progressM,
    }));
    const previousProgressM = this.estimator.progressM;
    this.estimator.addMatches([...matches, ...reversedMatches], movedM);
    this.followedM += clamp(this.estimator.progressM - previousProgressM, 0, movedM);
    this.lastStepPosition = position;
  }

  private updateStatus(): void {
    const isAtEnd = this.remainingM <= END_RADIUS_M;
    const hasLeft = this.farFixCount === CONFIRMATION_FIX_COUNT;
    if (this.status === 'onRoute' && isAtEnd && this.followedM >= this.index.lengthM / 2) {
      this.resetProgress('finished');
    } else if (this.status === 'onRoute' && hasLeft && !isAtEnd) {
      this.status = 'offRoute';
    } else if (this.status !== 'offRoute' && hasLeft) {
      this.resetProgress(this.status === 'approaching' ? 'approaching' : 'finished');
    } else if (this.nearFixCount >= CONFIRMATION_FIX_COUNT && this.canJoinRoute()) {
      this.status = 'onRoute';
    }
  }

  private canJoinRoute(): boolean {
    if (this.status === 'approaching') {
      return this.estimator.progressM <= JOIN_PROGRESS_M || this.followedM >= JOIN_PROGRESS_M;
    }
    return this.status === 'offRoute' || this.followedM >= NEXT_LAP_PROGRESS_M;
  }

  private resetProgress(status: RouteStatus): void {
    this.status = status;
    this.estimator = new ProgressEstimator();
    this.lastStepPosition = null;
    this.followedM = 0;
  }
}
