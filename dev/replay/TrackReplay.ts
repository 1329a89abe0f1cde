import mitt from 'mitt';
import {createStore} from 'zustand/vanilla';

import type {Track, TrackPoint} from '../../src/domain/track/trackPoint';
import type {FakeClock} from '../fakes/FakeClock';
import type {FakeLocation} from '../fakes/FakeLocation';
import {generateRun, type RunOptions} from './generatedRun';

const STEP_MS = 1000;
const DEFAULT_RUN_DISTANCE_M = 10_000;
const DEFAULT_ACCURACY_M = 5;

/** The simulated runner. It follows a track on the fake clock, and otherwise stands still. */
export class TrackReplay {
  readonly store = createStore(() => ({isPlaying: false, hasSignal: true, elapsedMs: 0}));
  /** Emits the runner's state just before each fix, for the fake sensors. */
  readonly events = mitt<{point: TrackPoint}>();
  track = generateRun({distanceM: DEFAULT_RUN_DISTANCE_M});
  private pointIndex = 0;
  private simulatedDistanceM = 0;

  constructor(
    private readonly clock: FakeClock,
    private readonly location: FakeLocation,
  ) {
    clock.startInterval(() => this.advanceRunner(), STEP_MS);
  }

  get durationMs(): number {
    return this.getOffsetMs(this.track.points.length - 1);
  }

  /** Puts the runner at the start of `track`. */
  loadTrack(track: Track): void {
    this.track = track;
    this.pointIndex = 0;
    this.store.setState({isPlaying: false, elapsedMs: 0});
  }

  /** Runs without waiting for real time. Without a `path`, it continues along the sample loop. */
  async simulateRun(options: RunOptions): Promise<void> {
    this.loadTrack(
      generateRun({startDistanceM: options.path ? 0 : this.simulatedDistanceM, ...options}),
    );
    this.simulatedDistanceM += options.distanceM;
    this.emitPoint(this.track.points[0]!, 0);
    this.store.setState({isPlaying: true});
    await this.clock.advanceTime(this.durationMs);
  }

  private getOffsetMs(pointIndex: number): number {
    const {points} = this.track;
    return (points[pointIndex]?.t ?? Infinity) - points[0]!.t;
  }

  private advanceRunner(): void {
    if (!this.store.getState().isPlaying) {
      this.emitPoint({...this.track.points[this.pointIndex]!, cadence: 0, strideM: null}, 0);
      return;
    }
    const elapsedMs = this.store.getState().elapsedMs + STEP_MS;
    while (this.getOffsetMs(this.pointIndex + 1) <= elapsedMs) {
      this.pointIndex += 1;
      this.emitPoint(
        this.track.points[this.pointIndex]!,
        elapsedMs - this.getOffsetMs(this.pointIndex),
      );
    }
    this.store.setState({elapsedMs, isPlaying: elapsedMs < this.durationMs});
  }

  private emitPoint(point: TrackPoint, ageMs: number): void {
    const {lat, lng, altM, accuracyM} = point;
    const t = this.clock.getTimeMs() - ageMs;
    this.events.emit('point', {...point, t});
    if (lat !== null && lng !== null && this.store.getState().hasSignal) {
      this.location.emitFix({t, lat, lng, altM, accuracyM: accuracyM ?? DEFAULT_ACCURACY_M});
    }
  }
}
