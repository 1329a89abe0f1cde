import type {Reminder, Reminders} from '../../src/platform/reminders';

export class FakeReminders implements Reminders {
  pendingReminders: Reminder[] = [];

  async replaceReminders(reminders: Reminder[]): Promise<void> {
    this.pendingReminders = reminders;
  }
}
