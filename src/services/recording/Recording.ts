import {getActivityType} from '../../domain/activityCatalog';
import type {Athlete} from '../../domain/athlete';
import {
  type RecordingSnapshot,
  type RecordingStatus,
  supportsAutoPause,
} from '../../domain/recording/recording';
import {type RecordedPoint, RecordingTrack} from '../../domain/recording/RecordingTrack';
import {roundNullable} from '../../domain/rounding';
import {SECONDS_PER_HOUR} from '../../domain/units';
import {calculateWorkoutCalories, MAX_WORKOUT_DURATION_S} from '../../domain/workout';
import type {Clock} from '../../platform/clock';
import type {LocationFix} from '../../platform/location';
import type {Database} from '../database/database';
import type {RecordingRow} from '../database/schema';
import {GpsMonitor} from './GpsMonitor';
import {PointWriter} from './PointWriter';
import {RecordingClock} from './RecordingClock';
import type {SensorReadings, SensorValues} from './SensorReadings';

const RESUME_WINDOW_MS = 6 * SECONDS_PER_HOUR * 1000;
/** Without a fix for this long, each tick stores a point with time and sensor values only. */
const FIX_TIMEOUT_MS = 3000;

export interface RecordingDependencies {
  clock: Clock;
  database: Database;
  sensorReadings: SensorReadings;
  findAthlete(): Athlete | null;
}

/** Captured when a fix, tick or command arrives, since handling it may wait for storage. */
export interface RecordingEvent extends SensorValues {
  timeMs: number;
}

/** A zero at the first point without a reading keeps the previous one from holding any longer. */
function markDropout(reading: number | null, previousReading?: number | null): number | null {
  return reading ?? (previousReading ? 0 : null);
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
  private readonly findAthlete: () => Athlete | null;
  private readonly deadlineMs: number;
  private calories = 0;
  private lastFixMs = -Infinity;

  constructor(
    readonly row: RecordingRow,
    storedPoints: RecordedPoint[],
    {clock, database, sensorReadings, findAthlete}: RecordingDependencies,
  ) {
    this.track = new RecordingTrack(row.options.activityTypeId, row.altitudeSource);
    storedPoints.forEach(point => this.track.addPoint(point));
    this.clock = new RecordingClock(clock, Math.max(clock.getTimeMs(), this.lastPointMs));
    this.gpsMonitor = new GpsMonitor(this.clock.getTimeMs());
    this.pointWriter = new PointWriter(database);
    this.sensorReadings = sensorReadings;
    this.findAthlete = findAthlete;
    this.deadlineMs = row.startAtMs + MAX_WORKOUT_DURATION_S * 1000;
  }

  get canResume(): boolean {
    const timeMs = this.clock.getTimeMs();
    const isRecent = this.status === 'paused' || timeMs - this.lastPointMs <= RESUME_WINDOW_MS;
    return this.status !== 'recording' && isRecent && timeMs < this.deadlineMs;
  }

  private get lastPointMs(): number {
    return this.track.lastRecordedPoint?.t ?? this.row.startAtMs;
  }

  captureEvent(): RecordingEvent {
    return {timeMs: this.clock.getTimeMs(), ...this.sensorReadings.getRoundedValues()};
  }

  getFixTimeMs(fix: LocationFix): number {
    return this.clock.convertFixTimestamp(fix.t);
  }

  async startSegment(event: RecordingEvent): Promise<void> {
    const {timeMs} = event;
    if (this.status !== 'paused') {
      this.gpsMonitor = new GpsMonitor(timeMs);
    }
    const {lastRecordedPoint} = this.track;
    const startMs = lastRecordedPoint ? Math.max(timeMs, lastRecordedPoint.t + 1) : timeMs;
    await this.appendPoint({
      ...this.buildPoint(startMs, event),
      segmentIndex: lastRecordedPoint ? lastRecordedPoint.segmentIndex + 1 : 0,
    });
    this.status = 'recording';
  }

  /** A recording that is not running keeps the end time of its last point. */
  async endSegment(event: RecordingEvent, status: 'paused' | 'finished'): Promise<void> {
    const endMs = this.status === 'recording' ? Math.min(event.timeMs, this.deadlineMs) : 0;
    // Disabling auto-pause releases the points that the detector still withholds.
    const point = {
      ...this.buildPoint(Math.max(endMs, this.lastPointMs + 1), event),
      isAutoPauseEnabled: false,
    };
    await this.appendPoint(point);
    this.status = status;
  }

  async handleFix(fix: LocationFix, fixTimeMs: number, event: RecordingEvent): Promise<void> {
    this.gpsMonitor.reportFix(fix, event.timeMs);
    this.lastFixMs = event.timeMs;
    if (this.acceptsPointAt(fixTimeMs)) {
      await this.appendPoint(this.buildPoint(fixTimeMs, event, fix));
    }
  }

  async handleTick(event: RecordingEvent): Promise<void> {
    const {timeMs} = event;
    if (timeMs >= this.deadlineMs) {
      await this.endSegment(event, 'finished');
    } else if (this.acceptsPointAt(timeMs) && timeMs - this.lastFixMs > FIX_TIMEOUT_MS) {
      await this.appendPoint(this.buildPoint(timeMs, event));
    }
  }

  buildSnapshot({timeMs, hr, cadence, strideM}: RecordingEvent): RecordingSnapshot {
    const {workoutId, startAtMs, options} = this.row;
    const totals = this.track.getTotals();
    const isRunning = this.status === 'recording';
    const isMoving = isRunning && !this.track.isAutoPaused;
    const {usesGps} = getActivityType(options.activityTypeId);
    const startAt = new Date(startAtMs).toISOString();
    const athlete = this.findAthlete();
    const workout = {...totals, startAt, activityTypeId: options.activityTypeId};
    this.calories = Math.max(
      this.calories,
      athlete ? calculateWorkoutCalories(workout, athlete) : 0,
    );
    return {
      ...totals,
      elevGainM: this.status === 'finished' ? totals.elevGainM : this.track.getSettledElevGainM(),
      calories: this.calories,
      workoutId,
      startAt,
      options,
      status: this.status,
      isAutoPaused: isRunning && this.track.isAutoPaused,
      canResume: this.canResume,
      hasStorageError: this.pointWriter.hasUnstoredPoints,
      gpsStatus: usesGps ? this.gpsMonitor.getStatus(timeMs) : 'unused',
      isShoeSignalLost: isRunning && !usesGps && totals.distanceM > 0 && strideM === null,
      durationS: (this.lastPointMs - startAtMs) / 1000,
      timerS: totals.movingS + (isRunning ? this.track.getUncountedS(timeMs) : 0),
      currentSpeedMps: isMoving ? totals.currentSpeedMps : null,
      hr,
      cadence,
      strideM,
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
  private buildPoint(timeMs: number, sensorValues: SensorValues, fix?: LocationFix): RecordedPoint {
    const {hr, cadence, strideM, barometricAltM} = sensorValues;
    const previousPoint = this.track.lastRecordedPoint;
    const {altitudeSource, options} = this.row;
    return {
      t: timeMs,
      segmentIndex: this.track.lastRecordedPoint?.segmentIndex ?? 0,
      lat: roundNullable(fix?.lat, 7),
      lng: roundNullable(fix?.lng, 7),
      accuracyM: roundNullable(fix?.accuracyM, 1),
      altM: altitudeSource === 'barometer' ? barometricAltM : roundNullable(fix?.altM, 1),
      hr: markDropout(hr, previousPoint?.hr),
      cadence: markDropout(cadence, previousPoint?.cadence),
      strideM: markDropout(strideM, previousPoint?.strideM),
      isAutoPauseEnabled:
        options.isAutoPauseEnabled &&
        supportsAutoPause(options.activityTypeId) &&
        !this.isAutoPauseSuspended,
    };
  }
}
