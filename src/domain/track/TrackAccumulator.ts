import {getActivityCategory, getActivityType} from '../activityCatalog';
import {ElevationGain} from './ElevationGain';
import {PositionFilter, type PositionStep} from './PositionFilter';
import {type HoldLimitsMs, SensorTotals} from './SensorTotals';
import {type AltitudeSource, hasUsablePosition, type TrackPoint} from './trackPoint';

/** A point with the totals up to it. `lat` and `lng` are null unless its position counted. */
export interface MeasuredPoint extends TrackPoint {
  distanceM: number;
  movingS: number;
  /** The point had a usable position, whether or not it counted. */
  hasFix: boolean;
  isPolylineStart: boolean;
}

export interface TrackTotals {
  distanceM: number;
  movingS: number;
  elevGainM: number | null;
  avgHr: number | null;
  avgCadence: number | null;
  avgStrideM: number | null;
}

/** Builds a track's totals one point at a time, with constant work per point. */
export class TrackAccumulator {
  private readonly usesGps: boolean;
  private readonly positionFilter: PositionFilter;
  private readonly elevationGain: ElevationGain;
  private readonly sensorTotals: SensorTotals;
  private previousPoint: TrackPoint | null = null;
  private distanceM = 0;
  private movingMs = 0;

  constructor(activityTypeId: number, altitudeSource: AltitudeSource, holdLimitsMs?: HoldLimitsMs) {
    this.sensorTotals = new SensorTotals(holdLimitsMs);
    this.usesGps = getActivityType(activityTypeId).usesGps;
    this.positionFilter = new PositionFilter(getActivityCategory(activityTypeId));
    this.elevationGain = new ElevationGain(altitudeSource);
  }

  /** Returns null for a point whose timestamp does not increase. */
  addPoint(point: TrackPoint): MeasuredPoint | null {
    const {previousPoint} = this;
    if (previousPoint && point.t <= previousPoint.t) {
      return null;
    }
    this.previousPoint = point;
    const isSameSegment = previousPoint?.segmentIndex === point.segmentIndex;
    this.addInterval(point, isSameSegment ? point.t - previousPoint.t : 0);
    const step = this.addPosition(point);
    return {
      t: point.t,
      segmentIndex: point.segmentIndex,
      lat: step && point.lat,
      lng: step && point.lng,
      altM: point.altM,
      accuracyM: point.accuracyM,
      hr: point.hr,
      cadence: point.cadence,
      strideM: point.strideM,
      deviceDistanceM: point.deviceDistanceM,
      distanceM: this.distanceM,
      movingS: this.movingMs / 1000,
      hasFix: hasUsablePosition(point),
      isPolylineStart: step?.isPolylineStart ?? false,
    };
  }

  getTotals(): TrackTotals {
    return {
      distanceM: this.distanceM,
      movingS: this.movingMs / 1000,
      elevGainM: this.elevationGain.getGainM(),
      avgHr: this.sensorTotals.getAverage('hr'),
      avgCadence: this.sensorTotals.getAverage('cadence'),
      avgStrideM: this.sensorTotals.getAverage('strideM'),
    };
  }

  getSettledElevGainM(): number | null {
    return this.elevationGain.getSettledGainM();
  }

  getHrHistogram(): Record<string, number> | null {
    return this.sensorTotals.getHrHistogram();
  }

  private addInterval(point: TrackPoint, elapsedMs: number): void {
    this.movingMs += elapsedMs;
    this.sensorTotals.addPoint(point, elapsedMs);
    // Indoors, a shoe sensor's step length and steps per minute give the distance.
    if (!this.usesGps && point.lat === null && point.strideM && point.cadence) {
      this.distanceM += (point.strideM * point.cadence * elapsedMs) / 60_000;
    }
  }

  private addPosition(point: TrackPoint): PositionStep | null {
    const step = hasUsablePosition(point) ? this.positionFilter.addPoint(point) : null;
    if (!step) {
      return null;
    }
    this.distanceM += step.distanceM;
    if (step.isPolylineStart) {
      this.elevationGain.markInterruption();
    }
    if (point.altM !== null) {
      this.elevationGain.addAltitude(this.distanceM, point.altM);
    }
    return step;
  }
}
