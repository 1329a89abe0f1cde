import {interpolateLinear} from '../interpolation';
import {calculateAdjustedDistancesM} from './gradeAdjustment';
import {calculateHoldLimitsMs} from './SensorTotals';
import type {MeasuredPoint} from './TrackAccumulator';
import type {AltitudeSource} from './trackPoint';

export interface Effort {
  avgHr: number | null;
  /** The grade-adjusted speed divided by the real one. */
  gradeFactor: number | null;
}

export interface TrackSection extends Effort {
  movingS: number;
  distanceM: number;
}

/** Cumulative sums over a track, from which any section is measured in logarithmic time. */
export class EffortProfile {
  private readonly timesMs: number[];
  private readonly movingS: number[];
  private readonly distancesM: number[];
  private readonly adjustedDistancesM: number[] | null;
  private readonly hrSums: number[] = [];
  private readonly hrDurationsS: number[] = [];

  /** `points` must not be empty. With a null `altitudeSource` there is no grade adjustment. */
  constructor(points: MeasuredPoint[], altitudeSource: AltitudeSource | null) {
    this.timesMs = points.map(point => point.t);
    this.movingS = points.map(point => point.movingS);
    this.distancesM = points.map(point => point.distanceM);
    this.adjustedDistancesM = altitudeSource && calculateAdjustedDistancesM(points, altitudeSource);
    const holdLimitMs = calculateHoldLimitsMs(points).hr;
    let reading: MeasuredPoint | undefined;
    points.forEach((point, index) => {
      const previous = points[index - 1] ?? point;
      const remainingHoldS = reading?.hr ? (reading.t + holdLimitMs - previous.t) / 1000 : 0;
      const heldS = Math.max(Math.min(point.movingS - previous.movingS, remainingHoldS), 0);
      this.hrSums.push((this.hrSums.at(-1) ?? 0) + heldS * (reading?.hr ?? 0));
      this.hrDurationsS.push((this.hrDurationsS.at(-1) ?? 0) + heldS);
      reading = point.hr === null ? reading : point;
    });
  }

  measureTimeRange(startMs: number, endMs: number): TrackSection {
    return this.measureSection(this.timesMs, startMs, endMs);
  }

  measureMovingRange(startS: number, endS: number): TrackSection {
    return this.measureSection(this.movingS, startS, endS);
  }

  private measureSection(axis: number[], start: number, end: number): TrackSection {
    const calculateChange = (values: number[]): number =>
      interpolateLinear(end, axis, values) - interpolateLinear(start, axis, values);
    const distanceM = calculateChange(this.distancesM);
    const hrDurationS = calculateChange(this.hrDurationsS);
    const {adjustedDistancesM} = this;
    return {
      movingS: calculateChange(this.movingS),
      distanceM,
      avgHr: hrDurationS > 0 ? calculateChange(this.hrSums) / hrDurationS : null,
      gradeFactor:
        adjustedDistancesM && distanceM > 0
          ? calculateChange(adjustedDistancesM) / distanceM
          : null,
    };
  }
}
