import type {BackgroundFetch} from '../../src/platform/backgroundFetch';
import type {Unsubscribe} from '../../src/platform/subscription';

export class FakeBackgroundFetch implements BackgroundFetch {
  private task: (() => Promise<void>) | null = null;

  scheduleTask(task: () => Promise<void>): Unsubscribe {
    this.task = task;
    return () => {
      this.task = null;
    };
  }

  /** Does what the system does when it wakes the app. */
  async runTask(): Promise<void> {
    await this.task?.();
  }
}
