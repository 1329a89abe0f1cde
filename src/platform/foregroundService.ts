export interface ForegroundServiceOptions {
  title: string;
  body: string;
  usesLocation: boolean;
}

/** Keeps the process and its timers alive while the screen is locked. */
export interface ForegroundService {
  startService(options: ForegroundServiceOptions): Promise<void>;
  stopService(): Promise<void>;
}
