import {findLastIndex} from 'lodash';

import {calculateHaversineM} from '../geo';
import {calculateSpeedMps} from '../track/PositionFilter';
import {hasUsablePosition, type PositionedPoint, type TrackPoint} from '../track/trackPoint';

const STOP_DURATION_MS = 5000;
/** 0.5 m/s for STOP_DURATION_MS. */
const STOP_RADIUS_M = 2.5;
/** A rise of this much within STOP_DURATION_MS (540 m an hour) is a steep ascent, not a stop. */
const STEEP_ASCENT_RISE_M = 0.75;
const RESUME_SPEED_MPS = 1;
const RESUME_DURATION_MS = 3000;
const RESUME_RADIUS_M = 15;
const MIN_SIGNAL_GAP_MS = 10_000;
const MAX_BACKDATED_POINT_COUNT = 60;

/**
 * Removes the points at which the runner stood still. A point that may begin a stop is withheld
 * until that is decided, which backdates the pause without having to undo any total.
 */
export class AutoPauseDetector {
  isPaused = false;
  /** The last point at which the runner was known to be moving. */
  private anchorPoint: PositionedPoint | null = null;
  private pendingPoints: PositionedPoint[] = [];

  /** Returns the points that are now known to be movement. */
  addPoint(point: TrackPoint): TrackPoint[] {
    if (!hasUsablePosition(point)) {
      // Lost signal neither starts nor ends a stop.
      return this.isPaused ? [] : [...this.resetDetection(), point];
    }
    if (this.isPaused && this.isStopWithoutSignal(point)) {
      this.pendingPoints = [];
    }
    this.pendingPoints.push(point);
    if (!this.anchorPoint) {
      return this.releasePoints(0);
    }
    return this.isPaused
      ? this.detectResume(this.anchorPoint, point)
      : this.detectStop(this.anchorPoint, point);
  }

  /** Ends any pause, and returns the withheld points that had not become a stop. */
  resetDetection(): TrackPoint[] {
    const movingPoints = this.isPaused ? [] : this.pendingPoints;
    this.isPaused = false;
    this.anchorPoint = null;
    this.pendingPoints = [];
    return movingPoints;
  }

  /** A resume is not backdated across a signal gap in which the runner hardly moved, as indoors. */
  private isStopWithoutSignal(point: PositionedPoint): boolean {
    const previousPoint = this.pendingPoints.at(-1)!;
    return (
      point.t - previousPoint.t >= MIN_SIGNAL_GAP_MS &&
      calculateSpeedMps(previousPoint, point) <= RESUME_SPEED_MPS
    );
  }

  private detectStop(anchorPoint: PositionedPoint, point: PositionedPoint): TrackPoint[] {
    if (calculateHaversineM(anchorPoint, point) >= STOP_RADIUS_M) {
      return this.releasePoints(0);
    }
    if (point.t - anchorPoint.t < STOP_DURATION_MS) {
      return [];
    }
    const riseM =
      point.altM === null || anchorPoint.altM === null ? 0 : point.altM - anchorPoint.altM;
    if (riseM >= STEEP_ASCENT_RISE_M) {
      return this.releasePoints(0);
    }
    this.isPaused = true;
    this.pendingPoints = [point];
    return [];
  }

  private detectResume(anchorPoint: PositionedPoint, point: PositionedPoint): TrackPoint[] {
    this.pendingPoints = this.pendingPoints.slice(-MAX_BACKDATED_POINT_COUNT);
    const points = this.pendingPoints;
    const lastSlowIndex = findLastIndex(
      points,
      (candidate, index) =>
        index === 0 || calculateSpeedMps(points[index - 1]!, candidate) <= RESUME_SPEED_MPS,
    );
    if (point.t - points[lastSlowIndex]!.t >= RESUME_DURATION_MS) {
      return this.releasePoints(lastSlowIndex);
    }
    // Requiring two fixes keeps a single GPS spike from ending the pause.
    const hasLeftStop = points
      .slice(-2)
      .every(candidate => calculateHaversineM(anchorPoint, candidate) >= RESUME_RADIUS_M);
    if (!hasLeftStop) {
      return [];
    }
    const departureIndex = findLastIndex(
      points,
      candidate => calculateHaversineM(anchorPoint, candidate) < STOP_RADIUS_M,
    );
    return this.releasePoints(Math.max(departureIndex, 0));
  }

  private releasePoints(startIndex: number): TrackPoint[] {
    const movingPoints = this.pendingPoints.slice(startIndex);
    this.isPaused = false;
    this.anchorPoint = movingPoints.at(-1)!;
    this.pendingPoints = [];
    return movingPoints;
  }
}
