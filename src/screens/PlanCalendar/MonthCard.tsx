import {sumBy, uniq} from 'lodash';
import moment from 'moment';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Calendar} from 'react-native-calendars';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Row} from '../../components/Layout';
import {Pager} from '../../components/Pager';
import {useSessionColors} from '../../components/plans/useSessionColors';
import {WeekdayNames} from '../../components/WeekdayNames';
import {ISO_DATE_FORMAT} from '../../domain/dates';
import {getSessionDistanceM, isSkipped, type Plan, type PlanSession} from '../../domain/plans/plan';
import {useAthlete} from '../../hooks/useAthlete';
import {useToday} from '../../hooks/useToday';
import {DATE_FORMATS} from '../../utils/dateFormats';
import {formatDistance} from '../../utils/format';
import {formatSessionKind} from '../../utils/sessionText';
import {CalendarDay} from './CalendarDay';

const MONDAY = 1;
const CALENDAR_THEME = {calendarBackground: 'transparent'};

function Legend({sessions}: {sessions: PlanSession[]}) {
  const sessionColors = useSessionColors();
  return (
    <Row isWrapping justify="center" style={styles.legend}>
      {uniq(sessions.map(session => session.kind)).map(kind => (
        <Row key={kind} gap={6}>
          <View style={[styles.swatch, {backgroundColor: sessionColors[kind]}]} />
          <AppText variant="caption" color="textMuted">
            {formatSessionKind(kind)}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

export function MonthCard({plan}: {plan: Plan}) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const today = useToday();
  const [month, setMonth] = useState(() => moment.min(moment(today), moment(plan.targetDate)));
  const sessions = plan.sessions.filter(session => month.isSame(session.date, 'month'));
  const countedSessions = sessions.filter(session => !isSkipped(session));
  return (
    <Card>
      <Pager
        title={month.format(DATE_FORMATS.monthAndYear)}
        subtitle={t('planCalendar.monthSummary', {
          count: countedSessions.length,
          distance: formatDistance(sumBy(countedSessions, getSessionDistanceM), units, 0).text,
        })}
        previous={{
          label: t('planCalendar.previousMonth'),
          isDisabled: month.isSameOrBefore(plan.startDate, 'month'),
        }}
        next={{
          label: t('planCalendar.nextMonth'),
          isDisabled: month.isSameOrAfter(plan.targetDate, 'month'),
        }}
        onChange={offset => setMonth(month.clone().add(offset, 'months'))}
      />
      <Calendar
        initialDate={month.format(ISO_DATE_FORMAT)}
        firstDay={MONDAY}
        hideExtraDays
        customHeader={WeekdayNames}
        dayComponent={CalendarDay}
        theme={CALENDAR_THEME}
        style={styles.calendar}
      />
      <Legend sessions={sessions} />
    </Card>
  );
}

const styles = StyleSheet.create({
  calendar: {marginHorizontal: -14},
  legend: {columnGap: 16},
  swatch: {width: 14, height: 4, borderRadius: 2},
});
