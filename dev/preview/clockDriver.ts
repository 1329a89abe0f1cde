import type {StoreApi} from 'zustand/vanilla';

import type {FakeAdapters} from '../fakes/createFakeAdapters';
import type {ClockSettings} from './previewPhone';

const FRAME_MS = 16;
/** Bounds one step of a fast replay, so that a slow machine falls behind instead of freezing. */
const MAX_REPLAY_STEP_MS = 10_000;

/** Moves the fake clock with real time, faster during a replay. The runner sets off at Start. */
export function startClockDriver(
  {clock, replay, foregroundService}: FakeAdapters,
  settings: StoreApi<ClockSettings>,
): void {
  let previousTimeMs = Date.now();

  async function advanceClock(): Promise<void> {
    const elapsedMs = Date.now() - previousTimeMs;
    previousTimeMs += elapsedMs;
    const replayStepMs = Math.min(elapsedMs * settings.getState().replayRate, MAX_REPLAY_STEP_MS);
    await clock.advanceTime(replay.store.getState().isPlaying ? replayStepMs : elapsedMs);
    setTimeout(advanceClock, FRAME_MS);
  }

  foregroundService.store.subscribe(({isRunning}) => {
    if (isRunning && replay.store.getState().elapsedMs >= replay.durationMs) {
      replay.loadTrack(replay.track);
    }
    replay.store.setState({isPlaying: isRunning});
  });
  advanceClock();
}
