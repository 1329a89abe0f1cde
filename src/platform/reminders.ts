export interface Reminder {
  id: string;
  timeMs: number;
  title: string;
  body: string;
}

/** Local notifications that the system shows at their time, also while the app is not running. */
export interface Reminders {
  /** Cancels every pending reminder and schedules these, whose times are in the future. */
  replaceReminders(reminders: Reminder[]): Promise<void>;
}
