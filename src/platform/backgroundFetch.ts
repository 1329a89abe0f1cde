import type {Unsubscribe} from './subscription';

export interface BackgroundFetch {
  /** The system decides when `task` runs: at most every 15 minutes, for about 30 s. */
  scheduleTask(task: () => Promise<void>): Unsubscribe;
}
