import type {Clock} from '../../platform/clock';

const MAX_FIX_LATENCY_MS = 2000;
/** A delayed batch arrives at once. Fixes that stay late this long come from a clock set back. */
const CLOCK_CHANGE_CONFIRMATION_MS = 3000;

/** Unix time that advances with the monotonic clock, so a change of the phone's time has no effect. */
export class RecordingClock {
  private readonly monotonicOffsetMs: number;
  private fixOffsetMs = Infinity;
  /** When the current sequence of late fixes began to arrive. */
  private lateSinceMs: number | null = null;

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
    const nowMs = this.getTimeMs();
    const latencyMs = nowMs - fixTimeMs - this.fixOffsetMs;
    this.lateSinceMs = latencyMs > MAX_FIX_LATENCY_MS ? (this.lateSinceMs ?? nowMs) : null;
    const lateDurationMs = nowMs - (this.lateSinceMs ?? nowMs);
    if (latencyMs < 0 || lateDurationMs >= CLOCK_CHANGE_CONFIRMATION_MS) {
      this.fixOffsetMs = nowMs - fixTimeMs;
      this.lateSinceMs = null;
    }
    return Math.round(fixTimeMs + this.fixOffsetMs);
  }
}
