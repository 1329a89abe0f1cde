import type {Coordinate} from '../geo';
import {TrackAccumulator, type TrackTotals} from '../track/TrackAccumulator';
import {
  type AltitudeSource,
  hasUsablePosition,
  type Track,
  type TrackPoint,
} from '../track/trackPoint';
import {AutoPauseDetector} from './AutoPauseDetector';
import {CurrentSpeed} from './CurrentSpeed';
import {MapTrace} from './MapTrace';

/** A point as it is stored during a recording. Its `segmentIndex` counts manual pauses only. */
export interface RecordedPoint extends TrackPoint {
  isAutoPauseEnabled: boolean;
}

/**
 * Turns recorded points into a workout's track and its live totals. The result depends on the
 * points alone, so replaying the stored points restores a recording exactly.
 */
export class RecordingTrack {
  private readonly autoPauseDetector = new AutoPauseDetector();
  private readonly currentSpeed = new CurrentSpeed();
  private readonly mapTrace = new MapTrace();
  private readonly accumulator: TrackAccumulator;
  private readonly points: TrackPoint[] = [];
  private segmentIndex = 0;
  lastRecordedPoint: RecordedPoint | null = null;

  constructor(
    activityTypeId: number,
    private readonly altitudeSource: AltitudeSource,
  ) {
    this.accumulator = new TrackAccumulator(activityTypeId, altitudeSource);
  }

  get isAutoPaused(): boolean {
    return this.autoPauseDetector.isPaused;
  }

  get polylines(): Coordinate[][] {
    return this.mapTrace.polylines;
  }

  addPoint(recordedPoint: RecordedPoint): void {
    const {isAutoPauseEnabled, ...point} = recordedPoint;
    const isNewSegment = point.segmentIndex !== this.lastRecordedPoint?.segmentIndex;
    this.lastRecordedPoint = recordedPoint;
    if (isNewSegment || !isAutoPauseEnabled) {
      this.appendPoints(this.autoPauseDetector.resetDetection());
    }
    if (isNewSegment) {
      this.endSegment();
    }
    this.appendPoints(isAutoPauseEnabled ? this.autoPauseDetector.addPoint(point) : [point]);
    if (this.isAutoPaused) {
      this.endSegment();
    }
  }

  getTotals(): TrackTotals & {currentSpeedMps: number | null; lastPositionS: number} {
    const totals = this.accumulator.getTotals();
    return {
      ...totals,
      currentSpeedMps: this.currentSpeed.getSpeedMps(totals.movingS),
      lastPositionS: this.currentSpeed.lastPositionS,
    };
  }

  /** Unlike `elevGainM` of the totals, this never falls. */
  getSettledElevGainM(): number | null {
    return this.accumulator.getSettledElevGainM();
  }

  /** Seconds up to `timeMs` that the totals lack because no later point has been counted yet. */
  getUncountedS(timeMs: number): number {
    const lastPoint = this.points.at(-1);
    return lastPoint && !this.isAutoPaused ? Math.max(0, timeMs - lastPoint.t) / 1000 : 0;
  }

  getTrack(): Track {
    return {altitudeSource: this.altitudeSource, points: this.points};
  }

  private endSegment(): void {
    this.segmentIndex = (this.points.at(-1)?.segmentIndex ?? -1) + 1;
  }

  private appendPoints(movingPoints: TrackPoint[]): void {
    for (const movingPoint of movingPoints) {
      const point = {...movingPoint, segmentIndex: this.segmentIndex};
      const measuredPoint = this.accumulator.addPoint(point);
      if (!measuredPoint) {
        continue;
      }
      this.points.push(point);
      this.currentSpeed.addPoint(measuredPoint);
      if (hasUsablePosition(measuredPoint)) {
        const {lat, lng, isPolylineStart} = measuredPoint;
        this.mapTrace.addCoordinate({lat, lng}, isPolylineStart);
      }
    }
  }
}
