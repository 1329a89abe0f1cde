import {Mutex} from 'async-mutex';
import {isEqual} from 'lodash';
import moment from 'moment';

import {i18n} from '../../core/i18n';
import type {Reminder} from '../../platform/reminders';
import {combineSubscriptions, type Unsubscribe} from '../../platform/subscription';
import {describeSession, formatSessionTitle} from '../../utils/sessionText';
import type {CoreServices} from '../coreServices';

/** iOS keeps 64 pending notifications. This many cover four weeks without opening the app. */
const MAX_REMINDER_COUNT = 24;

/** Keeps the phone's reminders equal to the planned sessions of the cached plan. */
export class SessionReminders {
  private readonly mutex = new Mutex();
  private inputs: unknown[] = [];
  private scheduled: Reminder[] | null = null;

  constructor(private readonly core: CoreServices) {}

  startService(): Unsubscribe {
    const updateReminders = (): void => this.updateReminders();
    updateReminders();
    return combineSubscriptions([
      this.core.cache.addListener(updateReminders),
      this.core.preferences.subscribe(updateReminders),
      () => this.scheduleReminders([]),
    ]);
  }

  private updateReminders(): void {
    const {cache, preferences, findAthlete, adapters} = this.core;
    const plan = cache.findCurrentPlan();
    const hour = preferences.getState().reminderHour;
    const units = findAthlete()?.units;
    const inputs = [plan, hour, units];
    if (inputs.every((input, index) => input === this.inputs[index])) {
      return;
    }
    this.inputs = inputs;
    if (plan?.state !== 'active' || hour === null || !units) {
      this.scheduleReminders([]);
      return;
    }
    const reminders = plan.sessions
      .filter(session => session.status === 'planned')
      .map(session => ({session, timeMs: moment(session.date).hour(hour).valueOf()}))
      .filter(({timeMs}) => timeMs > adapters.clock.getTimeMs())
      .slice(0, MAX_REMINDER_COUNT)
      .map(({session, timeMs}) => ({
        id: session.id,
        timeMs,
        title: i18n.t('reminders.notificationTitle', {session: formatSessionTitle(session)}),
        body: describeSession(session, plan.speeds, units),
      }));
    this.scheduleReminders(reminders);
  }

  private scheduleReminders(reminders: Reminder[]): void {
    if (isEqual(reminders, this.scheduled)) {
      return;
    }
    this.scheduled = reminders;
    this.mutex
      .runExclusive(() => this.core.adapters.reminders.replaceReminders(reminders))
      .catch(() => {
        // The next change to the cache tries again.
        this.inputs = [];
        this.scheduled = null;
      });
  }
}
