import {isEmpty, mapValues} from 'lodash';

import type {TrackPoint} from './trackPoint';

/** A reading after a long gap says nothing about most of that gap. */
const MAX_READING_WEIGHT_S = 30;
const SENSOR_FIELDS = ['hr', 'cadence', 'strideM'] as const;

type SensorField = (typeof SENSOR_FIELDS)[number];

/** Time-weighted sensor averages. Missing and zero readings are left out. */
export class SensorTotals {
  private readonly weightedSums = {hr: 0, cadence: 0, strideM: 0};
  private readonly weightsS = {hr: 0, cadence: 0, strideM: 0};
  private readonly secondsByHr: Record<string, number> = {};

  addPoint(point: TrackPoint, elapsedS: number): void {
    const weightS = Math.min(elapsedS, MAX_READING_WEIGHT_S);
    for (const field of SENSOR_FIELDS) {
      const value = point[field];
      if (value) {
        this.weightedSums[field] += value * weightS;
        this.weightsS[field] += weightS;
      }
    }
    if (point.hr) {
      this.secondsByHr[point.hr] = (this.secondsByHr[point.hr] ?? 0) + weightS;
    }
  }

  getAverage(field: SensorField): number | null {
    return this.weightsS[field] > 0 ? this.weightedSums[field] / this.weightsS[field] : null;
  }

  getHrHistogram(): Record<string, number> | null {
    return isEmpty(this.secondsByHr) ? null : mapValues(this.secondsByHr, Math.round);
  }
}
