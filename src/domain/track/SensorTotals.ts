import {clamp, isEmpty, mapValues} from 'lodash';

import type {TrackPoint} from './trackPoint';

const HOLD_INTERVAL_COUNT = 3;
const MIN_HOLD_MS = 10_000;
const MAX_HOLD_MS = 120_000;
const SENSOR_FIELDS = ['hr', 'cadence', 'strideM'] as const;

type SensorField = (typeof SENSOR_FIELDS)[number];

/** How long a sensor's reading holds when no other follows. */
export type HoldLimitsMs = Record<SensorField, number>;

/** For a recording, whose sensors report every second. */
const MIN_HOLD_LIMITS_MS: HoldLimitsMs = {
  hr: MIN_HOLD_MS,
  cadence: MIN_HOLD_MS,
  strideM: MIN_HOLD_MS,
};

function calculateHoldLimitMs(points: TrackPoint[], field: SensorField): number {
  const readings = points.filter(point => point[field] !== null);
  const intervalsMs = readings.slice(1).map((point, index) => point.t - readings[index]!.t);
  const medianMs = new Float64Array(intervalsMs).sort()[Math.floor((intervalsMs.length - 1) / 2)];
  return clamp(HOLD_INTERVAL_COUNT * (medianMs ?? 0), MIN_HOLD_MS, MAX_HOLD_MS);
}

/** Limits that suit each sensor's median interval. Mirrors server/waypace/tracks/readings.py. */
export function calculateHoldLimitsMs(points: TrackPoint[]): HoldLimitsMs {
  return {
    hr: calculateHoldLimitMs(points, 'hr'),
    cadence: calculateHoldLimitMs(points, 'cadence'),
    strideM: calculateHoldLimitMs(points, 'strideM'),
  };
}

/** Time-weighted sensor averages. Missing and zero readings are left out. */
export class SensorTotals {
  private readonly weightedSums = {hr: 0, cadence: 0, strideM: 0};
  private readonly weightsMs = {hr: 0, cadence: 0, strideM: 0};
  private readonly durationsMsByHr: Record<string, number> = {};
  private readonly latestPoints: Partial<Record<SensorField, TrackPoint>> = {};

  constructor(private readonly holdLimitsMs: HoldLimitsMs = MIN_HOLD_LIMITS_MS) {}

  /** `intervalMs` is the moving time since the previous point, in which earlier readings held. */
  addPoint(point: TrackPoint, intervalMs: number): void {
    for (const field of SENSOR_FIELDS) {
      this.addHeldReading(field, point.t - intervalMs, intervalMs);
      if (point[field] !== null) {
        this.latestPoints[field] = point;
      }
    }
  }

  getAverage(field: SensorField): number | null {
    return this.weightsMs[field] > 0 ? this.weightedSums[field] / this.weightsMs[field] : null;
  }

  getHrHistogram(): Record<string, number> | null {
    return isEmpty(this.durationsMsByHr)
      ? null
      : mapValues(this.durationsMsByHr, durationMs => Math.round(durationMs / 1000));
  }

  private addHeldReading(field: SensorField, startMs: number, intervalMs: number): void {
    const point = this.latestPoints[field];
    const value = point?.[field];
    const weightMs = point ? Math.min(intervalMs, point.t + this.holdLimitsMs[field] - startMs) : 0;
    if (!value || weightMs <= 0) {
      return;
    }
    this.weightedSums[field] += value * weightMs;
    this.weightsMs[field] += weightMs;
    if (field === 'hr') {
      this.durationsMsByHr[value] = (this.durationsMsByHr[value] ?? 0) + weightMs;
    }
  }
}
