import {Mutex} from 'async-mutex';
import moment from 'moment';
import {v4 as generateUuid} from 'uuid';

import {createIsolatedStore} from '../../core/stores';
import {getActivityType} from '../../domain/activityCatalog';
import type {Athlete} from '../../domain/athlete';
import {
  isActiveStatus,
  type RecordingOptions,
  type RecordingSnapshot,
} from '../../domain/recording/recording';
import type {ForegroundService} from '../../platform/foregroundService';
import type {LocationProvider} from '../../platform/location';
import {combineSubscriptions, type Unsubscribe} from '../../platform/subscription';
import {
  deleteRecordedPointsAfter,
  deleteRecording,
  findRecording,
  insertRecording,
  listRecordedPoints,
  updateRecording,
} from '../database/recordingQueries';
import type {RecordingRow} from '../database/schema';
import type {WorkoutService} from '../workouts/WorkoutService';
import {BackgroundExecution} from './BackgroundExecution';
import {buildRecordedLaps, buildRecordedWorkout, type WorkoutDetails} from './recordedWorkout';
import {Recording, type RecordingDependencies, type RecordingEvent} from './Recording';

const TICK_INTERVAL_MS = 1000;
/** A cached fix from before Start arrives at once. Later, an old timestamp is only clock skew. */
const CACHED_FIX_WINDOW_MS = 5000;

interface Dependencies extends RecordingDependencies {
  foregroundService: ForegroundService;
  location: LocationProvider;
  workouts: WorkoutService;
  getAthlete(): Athlete;
}

/**
 * Runs the recording, with or without a mounted screen. Commands, fixes and ticks are handled one
 * at a time; a command that does not apply to the current status does nothing.
 */
export class RecordingService {
  /** Screens, cues and coaches subscribe here. The state is null when there is no recording. */
  readonly store = createIsolatedStore<RecordingSnapshot | null>(null);
  readonly backgroundExecution: BackgroundExecution;
  private readonly mutex = new Mutex();
  private recording: Recording | null = null;
  private stopUpdates: Unsubscribe | null = null;
  private isStopped = false;

  constructor(private readonly dependencies: Dependencies) {
    this.backgroundExecution = new BackgroundExecution(dependencies);
  }

  /** Loads the recording that was in progress when the app was killed, as `interrupted`. */
  async loadRecording(): Promise<void> {
    const {database} = this.dependencies;
    const row = await findRecording(database);
    if (row) {
      this.recording = new Recording(row, await listRecordedPoints(database), this.dependencies);
    }
  }

  /** Publishes the loaded recording. Stopping ends location updates; the stored recording stays. */
  startService(): Unsubscribe {
    this.setRecording(this.recording);
    return () => {
      this.isStopped = true;
      this.setRecording(null);
    };
  }

  startRecording(options: RecordingOptions, workoutId: string = generateUuid()): Promise<void> {
    const {clock, database, sensorReadings} = this.dependencies;
    return this.mutex.runExclusive(async () => {
      if (this.recording || this.isStopped) {
        return;
      }
      const startAtMs = clock.getTimeMs();
      const row: RecordingRow = {
        workoutId,
        startAtMs,
        utcOffsetMin: moment(startAtMs).utcOffset(),
        altitudeSource: sensorReadings.getValue('barometricAltM') === null ? 'gps' : 'barometer',
        options,
      };
      await insertRecording(database, row);
      const recording = new Recording(row, [], this.dependencies);
      await recording.startSegment({...recording.captureEvent(), timeMs: startAtMs});
      // The account may have signed out during the writes.
      this.setRecording(this.isStopped ? null : recording);
    });
  }

  pauseRecording(): Promise<void> {
    return this.runOperation(async (recording, event) => {
      if (recording.status === 'recording') {
        await recording.endSegment(event, 'paused');
      }
    });
  }

  resumeRecording(): Promise<void> {
    return this.runOperation(async (recording, event) => {
      if (recording.canResume) {
        await recording.startSegment(event);
      }
    });
  }

  finishRecording(): Promise<void> {
    return this.runOperation((recording, event) => recording.endSegment(event, 'finished'));
  }

  /** Finishes without the points after `endMs`, for a workout that the watch ended earlier. */
  finishRecordingAt(endMs: number): Promise<void> {
    const {database} = this.dependencies;
    return this.runOperation(async (recording, event) => {
      await recording.endSegment(event, 'finished');
      if (!recording.pointWriter.hasUnstoredPoints) {
        await deleteRecordedPointsAfter(database, Math.max(endMs, recording.row.startAtMs));
        await this.loadRecording();
        await this.recording?.endSegment(event, 'finished');
      }
    });
  }

  updateOptions(changes: Partial<Omit<RecordingOptions, 'activityTypeId'>>): Promise<void> {
    return this.runOperation(async ({row}) => {
      row.options = {...row.options, ...changes};
      await updateRecording(this.dependencies.database, {options: row.options});
    });
  }

  /** For a step without a distance, whose clock must run while the runner stands still. */
  setAutoPauseSuspended(isSuspended: boolean): void {
    if (this.recording) {
      this.recording.isAutoPauseSuspended = isSuspended;
    }
  }

  /** The Unix time of each lap mark of the recording with `workoutId`. */
  listLapMarkTimesMs(workoutId: string | undefined): number[] {
    const {recording} = this;
    if (!recording || recording.row.workoutId !== workoutId) {
      return [];
    }
    const markCount = recording.row.options.lapMarks?.length ?? 0;
    return (buildRecordedLaps(recording) ?? []).slice(0, markCount).map(lap => lap.endMs);
  }

  /** Turns the finished recording into a workout with the same id. */
  saveRecording(details: WorkoutDetails): Promise<void> {
    const {workouts, getAthlete} = this.dependencies;
    return this.runOperation(async recording => {
      if (recording.status === 'finished') {
        const workout = buildRecordedWorkout(recording, details, getAthlete());
        await workouts.createWorkout(workout, deleteRecording);
        this.recording = null;
      }
    });
  }

  /** The tombstone that this leaves tells the server to end the recording's live session. */
  discardRecording(): Promise<void> {
    return this.runOperation(async ({row}) => {
      await this.dependencies.workouts.deleteWorkout(row.workoutId, deleteRecording);
      this.recording = null;
    });
  }

  private runOperation(
    operation: (recording: Recording, event: RecordingEvent) => Promise<void> | void,
  ): Promise<void> {
    const queuedEvent = this.recording?.captureEvent();
    return this.mutex.runExclusive(async () => {
      if (this.recording) {
        const event = queuedEvent ?? this.recording.captureEvent();
        await operation(this.recording, event);
        this.setRecording(this.recording, event);
      }
    });
  }

  private setRecording(recording: Recording | null, event?: RecordingEvent): void {
    this.recording = recording;
    if (recording && isActiveStatus(recording.status)) {
      this.stopUpdates ??= this.startUpdates(recording);
    } else {
      this.stopUpdates?.();
      this.stopUpdates = null;
    }
    this.store.setState(
      recording && recording.buildSnapshot(event ?? recording.captureEvent()),
      true,
    );
  }

  private startUpdates(recording: Recording): Unsubscribe {
    const {clock} = this.dependencies;
    const {activityTypeId} = recording.row.options;
    const handleTick = (): Promise<void> =>
      this.runOperation((_, event) => recording.handleTick(event));
    return combineSubscriptions([
      clock.startInterval(handleTick, TICK_INTERVAL_MS),
      this.backgroundExecution.retainExecution(activityTypeId),
      ...(getActivityType(activityTypeId).usesGps ? [this.watchLocation(recording)] : []),
    ]);
  }

  private watchLocation(recording: Recording): Unsubscribe {
    const {clock, location} = this.dependencies;
    const startTimeMs = clock.getTimeMs();
    const cacheDeadlineMs = clock.getMonotonicMs() + CACHED_FIX_WINDOW_MS;
    return location.watchLocation({
      onFix: fix => {
        if (fix.t < startTimeMs && clock.getMonotonicMs() < cacheDeadlineMs) {
          return;
        }
        const fixTimeMs = recording.getFixTimeMs(fix);
        this.runOperation((_, event) => recording.handleFix(fix, fixTimeMs, event));
      },
      onUnavailable: () => this.runOperation(() => recording.gpsMonitor.reportUnavailable()),
    });
  }
}
