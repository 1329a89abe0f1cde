import type {Clock} from '../../platform/clock';

/** A fix that appears to be later than this means that its clock was set back. */
const MAX_FIX_LATENCY_MS = 30_000;

/** Unix time that advances with the monotonic clock, so a change of the phone's time has no effect. */
export class RecordingClock {
  private readonly monotonicOffsetMs: number;
  private fixOffsetMs = Infinity;

  constructor(
    private readonly clock: Clock,
    initialTimeMs: number,
  ) {
    this.monotonicOffsetMs = initialTimeMs - clock.getMonotonicMs();
  }

  getTimeMs(): number {
    return Math.round(this.clock.getMonotonicMs() + this.monotonicOffsetMs);
  }

  /**
   * A fix is stamped by the phone's clock or by satellite time, and may arrive in a batch. The
   * offset of the most promptly delivered fix maps all of them to this clock, spacing intact.
   */
  convertFixTimestamp(fixTimeMs: number): number {
    const offsetMs = this.getTimeMs() - fixTimeMs;
    const latencyMs = offsetMs - this.fixOffsetMs;
    if (latencyMs < 0 || latencyMs > MAX_FIX_LATENCY_MS) {
      this.fixOffsetMs = offsetMs;
    }
    return Math.round(fixTimeMs + this.fixOffsetMs);
  }
}
