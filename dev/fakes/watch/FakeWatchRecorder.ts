import {RUN_ACTIVITY_TYPE_ID} from '../../../src/domain/activityCatalog';
import type {SampleSeries} from '../../../src/domain/track/sampledTrack';
import {TrackAccumulator} from '../../../src/domain/track/TrackAccumulator';
import type {TrackPoint} from '../../../src/domain/track/trackPoint';
import type {LiveRecording} from '../../../src/domain/watch/watchMessages';
import {calculateAverageSpeedMps} from '../../../src/domain/workout';
import type {Clock} from '../../../src/platform/clock';

/** The watch's own sensors, in the role of a HealthKit or Health Services workout session. */
export class FakeWatchRecorder {
  readonly series: SampleSeries = {segments: [], locations: [], heartRates: [], cadences: []};
  private readonly accumulator = new TrackAccumulator(RUN_ACTIVITY_TYPE_ID, 'gps');
  private latestPoint: TrackPoint | null = null;
  isPaused = true;

  constructor(
    private readonly clock: Clock,
    private readonly usesGps: boolean,
  ) {}

  setPaused(isPaused: boolean): void {
    if (this.isPaused && !isPaused) {
      const startMs = Math.round(this.clock.getTimeMs());
      this.series.segments.push({startMs, endMs: startMs});
    }
    this.isPaused = isPaused;
  }

  addPoint(runnerPoint: TrackPoint): void {
    const point = this.usesGps ? runnerPoint : {...runnerPoint, lat: null, lng: null};
    const {lat, lng, altM, accuracyM, hr, cadence} = point;
    const {segments, locations, heartRates, cadences} = this.series;
    const t = Math.round(point.t);
    this.latestPoint = point;
    if (this.isPaused) {
      return;
    }
    segments.at(-1)!.endMs = t;
    this.accumulator.addPoint({...point, segmentIndex: segments.length});
    if (lat !== null && lng !== null) {
      locations.push({t, lat, lng, altM, accuracyM});
    }
    if (hr !== null) {
      heartRates.push({t, value: hr});
    }
    if (cadence !== null) {
      cadences.push({t, value: cadence});
    }
  }

  buildRecording(workoutId: string): LiveRecording {
    const totals = this.accumulator.getTotals();
    return {
      workoutId,
      status: this.isPaused ? 'paused' : 'recording',
      isOnFoot: true,
      timerS: totals.movingS,
      distanceM: totals.distanceM,
      speedMps: calculateAverageSpeedMps(totals),
      hr: this.latestPoint?.hr ?? null,
      cadence: this.latestPoint?.cadence ?? null,
    };
  }
}
