import {round} from 'lodash';

import {getActivityType} from '../../domain/activityCatalog';
import {
  type RecordingSnapshot,
  type RecordingStatus,
  supportsAutoPause,
} from '../../domain/recording/recording';
import {type RecordedPoint, RecordingTrack} from '../../domain/recording/RecordingTrack';
import {SECONDS_PER_HOUR} from '../../domain/units';
import {MAX_WORKOUT_DURATION_S} from '../../domain/workout';
import type {Clock} from '../../platform/clock';
import type {LocationFix} from '../../platform/location';
import type {Database} from '../database/database';
import type {RecordingRow} from '../database/schema';
import {GpsMonitor} from './GpsMonitor';
import {PointWriter} from './PointWriter';
import {RecordingClock} from './RecordingClock';
import type {SensorMetric, SensorReadings} from './SensorReadings';

const RESUME_WINDOW_MS = 6 * SECONDS_PER_HOUR * 1000;
/** Without a fix for this long, each tick stores a point with time and sensor values only. */
const FIX_TIMEOUT_MS = 3000;

export interface RecordingDependencies {
  clock: Clock;
  database: Database;
  sensorReadings: SensorReadings;
}

/** One recording: it builds each point, stores it, and only then adds it to the totals. */
export class Recording {
  readonly track: RecordingTrack;
  readonly pointWriter: PointWriter;
  gpsMonitor: GpsMonitor;
  status: RecordingStatus = 'interrupted';
  isAutoPauseSuspended = false;
  private readonly clock: RecordingClock;
  private readonly sensorReadings: SensorReadings;
  private readonly deadlineMs: number;
  private lastFixMs = -Infinity;

  constructor(
    readonly row: RecordingRow,
    storedPoints: RecordedPoint[],
    {clock, database, sensorReadings}: RecordingDependencies,
  ) {
    this.track = new RecordingTrack(row.options.activityTypeId, row.altitudeSource);
    storedPoints.forEach(point => this.track.addPoint(point));
    this.clock = new RecordingClock(clock, Math.max(clock.getTimeMs(), this.lastPointMs));
    this.gpsMonitor = new GpsMonitor(this.getTimeMs());
    this.pointWriter = new PointWriter(database);
    this.sensorReadings = sensorReadings;
    this.deadlineMs = row.startAtMs + MAX_WORKOUT_DURATION_S * 1000;
  }

  get canResume(): boolean {
    const timeMs = this.getTimeMs();
    const isRecent = this.status === 'paused' || timeMs - this.lastPointMs <= RESUME_WINDOW_MS;
    return this.status !== 'recording' && isRecent && timeMs < this.deadlineMs;
  }

  private get lastPointMs(): number {
    return this.track.lastRecordedPoint?.t ?? this.row.startAtMs;
  }

  /** Callers read the time when an event happens, since handling it may wait for storage. */
  getTimeMs(): number {
    return this.clock.getTimeMs();
  }

  getFixTimeMs(fix: LocationFix): number {
    return this.clock.convertFixTimestamp(fix.t);
  }

  async startSegment(timeMs: number): Promise<void> {
    if (this.status !== 'paused') {
      this.gpsMonitor = new GpsMonitor(timeMs);
    }
    const {lastRecordedPoint} = this.track;
    await this.appendPoint({
      ...this.buildPoint(lastRecordedPoint ? Math.max(timeMs, lastRecordedPoint.t + 1) : timeMs),
      segmentIndex: lastRecordedPoint ? lastRecordedPoint.segmentIndex + 1 : 0,
    });
    this.status = 'recording';
  }

  /** A recording that is not running keeps the end time of its last point. */
  async endSegment(timeMs: number, status: 'paused' | 'finished'): Promise<void> {
    const endMs = this.status === 'recording' ? Math.min(timeMs, this.deadlineMs) : 0;
    // Disabling auto-pause releases the points that the detector still withholds.
    const point = {
      ...this.buildPoint(Math.max(endMs, this.lastPointMs + 1)),
      isAutoPauseEnabled: false,
    };
    await this.appendPoint(point);
    this.status = status;
  }

  async handleFix(fix: LocationFix, fixTimeMs: number, arrivalTimeMs: number): Promise<void> {
    this.gpsMonitor.reportFix(fix, arrivalTimeMs);
    this.lastFixMs = arrivalTimeMs;
    if (this.acceptsPointAt(fixTimeMs)) {
      await this.appendPoint(this.buildPoint(fixTimeMs, fix));
    }
  }

  async handleTick(timeMs: number): Promise<void> {
    if (timeMs >= this.deadlineMs) {
      await this.endSegment(timeMs, 'finished');
    } else if (this.acceptsPointAt(timeMs) && timeMs - this.lastFixMs > FIX_TIMEOUT_MS) {
      await this.appendPoint(this.buildPoint(timeMs));
    }
  }

  buildSnapshot(timeMs: number): RecordingSnapshot {
    const {workoutId, startAtMs, options} = this.row;
    const totals = this.track.getTotals();
    const isRunning = this.status === 'recording';
    const isMoving = isRunning && !this.track.isAutoPaused;
    const {usesGps} = getActivityType(options.activityTypeId);
    return {
      ...totals,
      workoutId,
      startAt: new Date(startAtMs).toISOString(),
      options,
      status: this.status,
      isAutoPaused: isRunning && this.track.isAutoPaused,
      canResume: this.canResume,
      hasStorageError: this.pointWriter.hasUnstoredPoints,
      gpsStatus: usesGps ? this.gpsMonitor.getStatus(timeMs) : 'unused',
      durationS: (this.lastPointMs - startAtMs) / 1000,
      timerS: totals.movingS + (isRunning ? this.track.getUncountedS(timeMs) : 0),
      currentSpeedMps: isMoving ? totals.currentSpeedMps : null,
      ...this.readSensors(),
      position: this.gpsMonitor.position,
      polylines: this.track.polylines,
    };
  }

  private acceptsPointAt(timeMs: number): boolean {
    return this.status === 'recording' && timeMs > this.lastPointMs && timeMs < this.deadlineMs;
  }

  private async appendPoint(point: RecordedPoint): Promise<void> {
    await this.pointWriter.writePoint(point);
    this.track.addPoint(point);
  }

  /** Values are rounded to the precision that their sensors have, which halves the upload. */
  private buildPoint(timeMs: number, fix?: LocationFix): RecordedPoint {
    const {altitudeSource, options} = this.row;
    const gpsAltM = fix && fix.altM !== null ? round(fix.altM, 1) : null;
    return {
      t: timeMs,
      segmentIndex: this.track.lastRecordedPoint?.segmentIndex ?? 0,
      lat: fix ? round(fix.lat, 7) : null,
      lng: fix ? round(fix.lng, 7) : null,
      accuracyM: fix ? round(fix.accuracyM, 1) : null,
      altM: altitudeSource === 'barometer' ? this.readSensor('barometricAltM', 1) : gpsAltM,
      ...this.readSensors(),
      isAutoPauseEnabled:
        options.isAutoPauseEnabled &&
        supportsAutoPause(options.activityTypeId) &&
        !this.isAutoPauseSuspended,
    };
  }

  private readSensors(): Pick<RecordedPoint, 'hr' | 'cadence' | 'strideM'> {
    return {
      hr: this.readSensor('hr', 0),
      cadence: this.readSensor('cadence', 0),
      strideM: this.readSensor('strideM', 2),
    };
  }

  private readSensor(metric: SensorMetric, precision: number): number | null {
    const value = this.sensorReadings.getValue(metric);
    return value === null ? null : round(value, precision);
  }
}
