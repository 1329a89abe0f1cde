import notifee, {AlarmType, TriggerType} from 'react-native-notify-kit';

import {i18n} from '../../core/i18n';
import type {Reminders} from '../reminders';

export const nativeReminders: Reminders = {
  async replaceReminders(reminders) {
    await notifee.cancelTriggerNotifications();
    for (const {id, timeMs, title, body} of reminders) {
      const channelId = await notifee.createChannel({
        id: 'reminders',
        name: i18n.t('reminders.title'),
      });
      await notifee.createTriggerNotification(
        {id, title, body, android: {channelId, smallIcon: 'ic_logo', pressAction: {id: 'default'}}},
        {
          type: TriggerType.TIMESTAMP,
          timestamp: timeMs,
          // The library's default is an exact alarm, whose permission the manifest removes.
          alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
        },
      );
    }
  },
};
