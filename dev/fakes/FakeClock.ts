import {minBy} from 'lodash';

import type {Clock} from '../../src/platform/clock';
import type {Unsubscribe} from '../../src/platform/subscription';

interface Interval {
  callback(): void;
  intervalMs: number;
  dueMs: number;
}

/** A clock that advances only in `advanceTime` and `skipTime`. */
export class FakeClock implements Clock {
  private monotonicMs = 0;
  private readonly intervals = new Set<Interval>();

  constructor(private originTimeMs: number) {}

  getTimeMs(): number {
    return this.originTimeMs + this.monotonicMs;
  }

  getMonotonicMs(): number {
    return this.monotonicMs;
  }

  startInterval(callback: () => void, intervalMs: number): Unsubscribe {
    const interval = {callback, intervalMs, dueMs: this.monotonicMs + intervalMs};
    this.intervals.add(interval);
    return () => this.intervals.delete(interval);
  }

  startTimeout(callback: () => void, delayMs: number): Unsubscribe {
    const cancelTimeout = this.startInterval(() => {
      cancelTimeout();
      callback();
    }, delayMs);
    return cancelTimeout;
  }

  /** Like changing the time in the phone's settings: no interval fires. */
  setTime(timeMs: number): void {
    this.originTimeMs = timeMs - this.monotonicMs;
  }

  /** Like a suspended app: time passes, and no interval fires meanwhile. */
  skipTime(durationMs: number): void {
    this.monotonicMs += durationMs;
    for (const interval of this.intervals) {
      interval.dueMs += durationMs;
    }
  }

  /** Fires the due intervals in order, and lets the promises that each one starts settle. */
  async advanceTime(durationMs: number): Promise<void> {
    const endMs = this.monotonicMs + durationMs;
    let interval = this.findNextInterval();
    while (interval && interval.dueMs <= endMs) {
      this.monotonicMs = Math.max(this.monotonicMs, interval.dueMs);
      interval.dueMs += interval.intervalMs;
      interval.callback();
      if (this.findNextInterval()?.dueMs !== this.monotonicMs) {
        await new Promise(resolve => setTimeout(resolve, 0));
      }
      interval = this.findNextInterval();
    }
    this.monotonicMs = Math.max(this.monotonicMs, endMs);
  }

  private findNextInterval(): Interval | undefined {
    return minBy([...this.intervals], interval => interval.dueMs);
  }
}
