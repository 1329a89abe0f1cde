import type {StoreApi} from 'zustand/vanilla';

import type {AppRuntime} from '../../src/runtime/AppRuntime';
import type {FakeAdapters} from '../fakes/createFakeAdapters';

export interface ClockSettings {
  /** False in end-to-end tests, which advance the clock and the runner themselves. */
  isAutomatic: boolean;
  replayRate: number;
  /** The fake clock's time when the page was last closed. */
  timeMs: number;
}

/** What the control panel and the end-to-end tests operate. */
export interface PreviewPhone {
  adapters: FakeAdapters;
  clockSettings: StoreApi<ClockSettings>;
  runtime: AppRuntime;
  restartApp(): void;
}

declare global {
  interface Window {
    phone: PreviewPhone;
  }
}
