import type {Unsubscribe} from './subscription';

export interface Clock {
  /** Unix time. It jumps when the user changes the phone's time. */
  getTimeMs(): number;
  /** Time since an arbitrary origin. It never jumps. */
  getMonotonicMs(): number;
  startInterval(callback: () => void, intervalMs: number): Unsubscribe;
  startTimeout(callback: () => void, delayMs: number): Unsubscribe;
}
