import moment from 'moment';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Column} from '../../components/Layout';
import {SwitchRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {SegmentedControl} from '../../components/SegmentedControl';
import {usePreferences} from '../../hooks/usePreferences';
import {usePermission} from '../../queries/permissions';

const REMINDER_HOURS = [6, 8, 12, 17];
const DEFAULT_HOUR = 8;

export function ReminderRows() {
  const {t} = useTranslation();
  const [{reminderHour}, updatePreferences] = usePreferences();
  const {status, requestPermission} = usePermission('notifications');
  const isRefused = status === 'denied' || status === 'blocked';

  async function toggleReminders(isOn: boolean): Promise<void> {
    if (isOn && status === 'denied') {
      await requestPermission();
    }
    updatePreferences({reminderHour: isOn ? DEFAULT_HOUR : null});
  }

  return (
    <>
      <SwitchRow
        icon="bell-outline"
        title={t('reminders.title')}
        subtitle={t('reminders.hint')}
        isOn={reminderHour !== null}
        onChange={toggleReminders}
      />
      {reminderHour !== null && (
        <Column gap={8} style={styles.details}>
          <SegmentedControl
            label={t('reminders.time')}
            options={REMINDER_HOURS.map(hour => ({
              value: hour,
              label: moment({hour}).format('HH:mm'),
            }))}
            value={reminderHour}
            onChange={hour => updatePreferences({reminderHour: hour})}
          />
          {isRefused && (
            <Notice
              icon="bell-off-outline"
              tone="warning"
              message={t('reminders.refused')}
              action={{label: t('permissions.allow'), onPress: requestPermission}}
            />
          )}
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  details: {paddingBottom: 12},
});
