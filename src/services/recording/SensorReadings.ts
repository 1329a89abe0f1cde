import {roundNullable} from '../../domain/rounding';
import type {Clock} from '../../platform/clock';

const MAX_READING_AGE_MS = 5000;

/** Values outside these ranges are sensor faults. */
const PLAUSIBLE_RANGES = {
  hr: {min: 25, max: 250},
  cadence: {min: 0, max: 400},
  strideM: {min: 0, max: 5},
  barometricAltM: {min: -1000, max: 10_000},
};

/** Most trusted first. */
const SOURCES = ['accessory', 'watch', 'phone'] as const;

type SensorMetric = keyof typeof PLAUSIBLE_RANGES;
export type SensorValues = Record<SensorMetric, number | null>;
type SensorSource = (typeof SOURCES)[number];

/** The latest value of each sensor. Sensors write here, and the recording reads once per point. */
export class SensorReadings {
  private readonly readings = new Map<string, {value: number; monotonicMs: number}>();

  constructor(private readonly clock: Clock) {}

  reportReading(metric: SensorMetric, source: SensorSource, value: number): void {
    const {min, max} = PLAUSIBLE_RANGES[metric];
    if (value >= min && value <= max) {
      this.readings.set(`${metric}:${source}`, {value, monotonicMs: this.clock.getMonotonicMs()});
    }
  }

  /** The most trusted reading that is at most 5 s old, or null. */
  getValue(metric: SensorMetric): number | null {
    const oldestMs = this.clock.getMonotonicMs() - MAX_READING_AGE_MS;
    const readings = SOURCES.map(source => this.readings.get(`${metric}:${source}`));
    return readings.find(reading => reading && reading.monotonicMs >= oldestMs)?.value ?? null;
  }

  /** Each metric's current value, rounded to the precision of its sensor. */
  getRoundedValues(): SensorValues {
    return {
      hr: roundNullable(this.getValue('hr')),
      cadence: roundNullable(this.getValue('cadence')),
      strideM: roundNullable(this.getValue('strideM'), 2),
      barometricAltM: roundNullable(this.getValue('barometricAltM'), 1),
    };
  }
}
