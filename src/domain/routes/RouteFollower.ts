import {clamp, minBy, sortBy} from 'lodash';

import {calculateHaversineM, type Coordinate} from '../geo';
import {OffRouteMonitor, type RouteOffset} from './OffRouteMonitor';
import {ProgressEstimator} from './ProgressEstimator';
import {type DirectedMatch, RouteCourse} from './RouteCourse';
import type {RouteMatch} from './RouteIndex';
import {listUpcomingTurns, type RouteTurns, TurnSchedule, type UpcomingTurn} from './turns';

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
  isReversed: boolean;
  /** The next two, while the runner is on the route. */
  turns: UpcomingTurn[];
  /** Set while the runner is away from the route. */
  offset: RouteOffset | null;
}

export type RouteAlert =
  | {kind: 'turns'; turns: UpcomingTurn[]}
  | {kind: 'left' | 'further'; offset: RouteOffset | null}
  | {kind: 'approaching'; offset: RouteOffset}
  | {kind: 'rejoined' | 'finished'};

function calculateMedianPosition(positions: Coordinate[]): Coordinate {
  return {lat: sortBy(positions, 'lat')[1]!.lat, lng: sortBy(positions, 'lng')[1]!.lng};
}

/**
 * Follows a runner along a route in either direction. The state depends on the positions alone, so
 * replaying them restores it.
 */
export class RouteFollower {
  private readonly course: RouteCourse;
  private readonly offRouteMonitor = new OffRouteMonitor();
  private estimator = new ProgressEstimator();
  private turnSchedule = new TurnSchedule();
  private status: RouteStatus = 'approaching';
  private recentPositions: Coordinate[] = [];
  private lastStepPosition: Coordinate | null = null;
  private offset: RouteOffset | null = null;
  /** The estimator's progress, brought up to the latest position. */
  private progressM = 0;
  /** False while the direction of travel is unknown or has just changed. */
  private isAdvancing = false;
  /** The distance covered on the route since joining or finishing it. */
  private followedM = 0;
  private nearFixCount = 0;
  private farFixCount = 0;
  private hasAnnouncedApproach = false;

  constructor(coordinates: Coordinate[], {isOneWay = false} = {}) {
    this.course = new RouteCourse(coordinates, isOneWay);
  }

  setTurns(turns: RouteTurns): void {
    this.course.setTurns(turns);
  }

  getGuidance(): RouteGuidance {
    const {status, remainingM, offset} = this;
    const {lengthM} = this.course;
    const {isReversed} = this.estimator;
    const remainingByStatus = {
      approaching: lengthM,
      onRoute: remainingM,
      offRoute: remainingM,
      finished: 0,
    };
    const turns = status === 'onRoute' ? this.course.getTurns(isReversed) : [];
    return {
      status,
      lengthM,
      remainingM: remainingByStatus[status],
      isReversed,
      turns: listUpcomingTurns(turns, this.progressM, 2),
      offset,
    };
  }

  /** Returns what the runner must be told at this position. */
  addPosition(fix: Coordinate): RouteAlert | null {
    this.recentPositions = [...this.recentPositions.slice(-2), fix];
    if (this.recentPositions.length < 3) {
      return null;
    }
    // The median of three fixes discards any single outlier.
    const position = calculateMedianPosition(this.recentPositions);
    const matches = this.course.index.findMatches(position);
    const isNear = matches.some(match => match.offsetM <= JOIN_RADIUS_M);
    this.nearFixCount = isNear ? this.nearFixCount + 1 : 0;
    this.farFixCount = matches.length === 0 ? this.farFixCount + 1 : 0;
    if (isNear && !this.lastStepPosition && this.status === 'approaching') {
      this.selectOrigin(matches);
    }
    if (isNear || (matches.length > 0 && this.lastStepPosition)) {
      this.updateProgress(position, this.course.directMatches(matches));
    }
    const previousStatus = this.status;
    this.updateStatus();
    this.updateOffset(position, isNear);
    return this.status === previousStatus || this.status === 'approaching'
      ? this.takeOngoingAlert()
      : this.buildStatusAlert(previousStatus);
  }

  private get remainingM(): number {
    return this.course.lengthM - this.estimator.progressM;
  }

  /** A loop that is joined partway ends where it was joined. */
  private selectOrigin(matches: RouteMatch[]): void {
    const {isLoop, lengthM} = this.course;
    const isAtStart = matches.some(
      ({progressM}) => Math.min(progressM, lengthM - progressM) <= JOIN_PROGRESS_M,
    );
    this.course.setOrigin(isLoop && !isAtStart ? minBy(matches, 'offsetM')!.progressM : 0);
  }

  private updateProgress(position: Coordinate, matches: DirectedMatch[]): void {
    const movedM = calculateHaversineM(this.lastStepPosition ?? position, position);
    if (this.lastStepPosition && movedM < MIN_STEP_M) {
      this.progressM = this.estimator.refineProgressM(matches, movedM);
      return;
    }
    const {progressM: previousProgressM, isReversed: wasReversed} = this.estimator;
    this.estimator.addMatches(matches, movedM);
    if (this.estimator.isReversed !== wasReversed) {
      this.turnSchedule = new TurnSchedule();
    }
    this.progressM = this.estimator.progressM;
    const advancedM = clamp(this.progressM - previousProgressM, 0, movedM);
    this.isAdvancing = advancedM > 0;
    this.followedM += advancedM;
    this.lastStepPosition = position;
  }

  private updateStatus(): void {
    const isAtEnd = this.remainingM <= END_RADIUS_M;
    const hasLeft = this.farFixCount === CONFIRMATION_FIX_COUNT;
    if (this.status === 'onRoute' && isAtEnd && this.followedM >= this.course.lengthM / 2) {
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
      const isAtStart = !this.course.hasMovedOrigin && this.estimator.progressM <= JOIN_PROGRESS_M;
      return isAtStart || this.followedM >= JOIN_PROGRESS_M;
    }
    return this.status === 'offRoute' || this.followedM >= NEXT_LAP_PROGRESS_M;
  }

  private updateOffset(position: Coordinate, isNear: boolean): void {
    const isAway = this.status === 'offRoute' || (this.status === 'approaching' && !isNear);
    this.offRouteMonitor.addPosition(position);
    this.offset = isAway
      ? this.offRouteMonitor.measureOffset(position, this.course.index.findNearest(position))
      : null;
  }

  private buildStatusAlert(previousStatus: RouteStatus): RouteAlert | null {
    if (this.status === 'offRoute') {
      this.offRouteMonitor.resetAlerts();
      return {kind: 'left', offset: this.offset};
    }
    if (this.status === 'finished') {
      return {kind: 'finished'};
    }
    return previousStatus === 'offRoute' ? {kind: 'rejoined'} : null;
  }

  private takeOngoingAlert(): RouteAlert | null {
    const {status, offset} = this;
    if (status === 'offRoute' && offset && this.offRouteMonitor.takeRepeatAlert(offset.distanceM)) {
      return {kind: 'further', offset};
    }
    if (status === 'approaching' && offset && this.farFixCount >= CONFIRMATION_FIX_COUNT) {
      const isDue =
        this.offRouteMonitor.takeRepeatAlert(offset.distanceM) || !this.hasAnnouncedApproach;
      this.hasAnnouncedApproach = true;
      return isDue ? {kind: 'approaching', offset} : null;
    }
    if (status !== 'onRoute' || !this.isAdvancing || this.nearFixCount === 0) {
      return null;
    }
    const courseTurns = this.course.getTurns(this.estimator.isReversed);
    const turns = this.turnSchedule.takeDueTurns(courseTurns, this.progressM);
    return turns.length > 0 ? {kind: 'turns', turns} : null;
  }

  private resetProgress(status: RouteStatus): void {
    this.status = status;
    this.estimator = new ProgressEstimator();
    this.turnSchedule = new TurnSchedule();
    this.lastStepPosition = null;
    this.followedM = 0;
  }
}
