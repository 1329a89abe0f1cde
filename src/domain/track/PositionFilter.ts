import type {ActivityCategory} from '../activityCatalog';
import {calculateHaversineM} from '../geo';
import {isTooFastForRunning} from './runningSpeed';
import type {PositionedPoint} from './trackPoint';

/** Shorter steps are mostly GPS jitter. On real tracks 3 m is more accurate than 0, 5 or 10 m. */
const MIN_STEP_M = 3;
const RESTART_POINT_COUNT = 5;

export interface PositionStep {
  distanceM: number;
  /** No polyline connects this position to the previous one. */
  isPolylineStart: boolean;
}

export function calculateSpeedMps(from: PositionedPoint, to: PositionedPoint): number {
  return calculateHaversineM(from, to) / ((to.t - from.t) / 1000);
}

/** Decides which positions count towards distance. Timestamps must be strictly increasing. */
export class PositionFilter {
  private lastAcceptedPoint: PositionedPoint | null = null;
  private lastCountedPoint: PositionedPoint | null = null;
  /** Consecutive points that are too fast to reach, but plausible among themselves. */
  private rejectedPoints: PositionedPoint[] = [];

  constructor(private readonly category: Pick<ActivityCategory, 'maxSpeedMps' | 'isOnFoot'>) {}

  /** Returns null for a position that does not count. */
  addPoint(point: PositionedPoint): PositionStep | null {
    const {lastAcceptedPoint, lastCountedPoint} = this;
    if (!lastAcceptedPoint || lastCountedPoint?.segmentIndex !== point.segmentIndex) {
      return this.countPoint(point, {distanceM: 0, isPolylineStart: true});
    }
    const stepM = calculateHaversineM(lastAcceptedPoint, point);
    const elapsedS = (point.t - lastAcceptedPoint.t) / 1000;
    if (stepM > this.category.maxSpeedMps * elapsedS) {
      return this.rejectPoint(point);
    }
    if (this.category.isOnFoot && isTooFastForRunning(stepM, elapsedS)) {
      return this.countPoint(point, {distanceM: 0, isPolylineStart: true});
    }
    this.lastAcceptedPoint = point;
    this.rejectedPoints = [];
    const distanceM = calculateHaversineM(lastCountedPoint, point);
    return distanceM < MIN_STEP_M
      ? null
      : this.countPoint(point, {distanceM, isPolylineStart: false});
  }

  /** Enough agreeing rejections mean that the accepted position was the wrong one. */
  private rejectPoint(point: PositionedPoint): PositionStep | null {
    const previousPoint = this.rejectedPoints.at(-1);
    if (previousPoint && calculateSpeedMps(previousPoint, point) > this.category.maxSpeedMps) {
      this.rejectedPoints = [];
    }
    this.rejectedPoints.push(point);
    if (this.rejectedPoints.length < RESTART_POINT_COUNT) {
      return null;
    }
    const distanceM = calculateHaversineM(this.rejectedPoints[0]!, point);
    return this.countPoint(point, {distanceM, isPolylineStart: true});
  }

  private countPoint(point: PositionedPoint, step: PositionStep): PositionStep {
    this.lastAcceptedPoint = point;
    this.lastCountedPoint = point;
    this.rejectedPoints = [];
    return step;
  }
}
