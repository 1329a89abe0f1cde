import {keyBy} from 'lodash';
import moment from 'moment';
import {createContext, useContext, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Calendar, type DateData} from 'react-native-calendars';

import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {WeekdayNames} from '../../components/WeekdayNames';
import type {DayTotals} from '../../domain/history';
import {useAthlete} from '../../hooks/useAthlete';
import {useToday} from '../../hooks/useToday';
import type {RangeTotals} from '../../queries/history';
import {createThemedStyles} from '../../theme/useTheme';
import {DATE_FORMATS} from '../../utils/dateFormats';
import {formatDistance, formatHoursAndMinutes} from '../../utils/format';

const MONDAY = 1;
const CALENDAR_THEME = {calendarBackground: 'transparent'};
const MAX_FONT_SCALE = 1.1;
/** From this distance on, a decimal would not fit the cell. */
const MIN_WHOLE_DISTANCE_M = 100_000;

interface CalendarContent {
  totalsByDate: Record<string, DayTotals>;
  onDaySelect?(date: string): void;
}

/** `Calendar` passes its day component nothing but the date. */
const CalendarContext = createContext<CalendarContent>({totalsByDate: {}});

function CalendarDay({date}: {date?: DateData}) {
  const styles = useStyles();
  const {units} = useAthlete();
  const {totalsByDate, onDaySelect} = useContext(CalendarContext);
  const cellStyle = [styles.cell, date?.dateString === useToday() && styles.today];
  const totals = date && totalsByDate[date.dateString];
  const dayNumber = (
    <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {date?.day}
    </AppText>
  );
  if (!totals) {
    return <View style={cellStyle}>{dayNumber}</View>;
  }
  const {localDate, distanceM, movingS} = totals;
  const distance = formatDistance(distanceM, units, distanceM < MIN_WHOLE_DISTANCE_M ? 1 : 0);
  const amount = distanceM > 0 ? distance.text : formatHoursAndMinutes(movingS);
  return (
    <Touchable
      aria-label={`${moment(localDate).format(DATE_FORMATS.weekdayAndDate)}: ${amount}`}
      hitSlop={4}
      onPress={() => onDaySelect?.(localDate)}
      style={[cellStyle, styles.workoutDay]}>
      {dayNumber}
      {distanceM > 0 ? (
        <AppText variant="bodyStrong" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.amount}>
          {distance.value}
        </AppText>
      ) : (
        <Icon name="check" size={18} />
      )}
    </Touchable>
  );
}

/** The distance of each day. */
export function MonthCalendar({
  days,
  dateRange,
  onDaySelect,
}: RangeTotals & Pick<CalendarContent, 'onDaySelect'>) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const content = useMemo(
    () => ({totalsByDate: keyBy(days, 'localDate'), onDaySelect}),
    [days, onDaySelect],
  );
  return (
    <CalendarContext value={content}>
      <Calendar
        key={dateRange.firstDate}
        initialDate={dateRange.firstDate}
        firstDay={MONDAY}
        hideExtraDays
        customHeader={WeekdayNames}
        dayComponent={CalendarDay}
        theme={CALENDAR_THEME}
        style={calendarStyles.calendar}
      />
      <AppText variant="caption" color="textMuted" align="center">
        {t('history.chart.day', {unit: t(`history.chartUnit.${units}`)})}
      </AppText>
    </CalendarContext>
  );
}

const calendarStyles = StyleSheet.create({
  calendar: {marginHorizontal: -14},
});

const useStyles = createThemedStyles(colors => ({
  cell: {
    alignSelf: 'stretch',
    alignItems: 'center',
    height: 44,
    marginHorizontal: 1.5,
    marginVertical: -5,
    borderWidth: 1.5,
    borderRadius: 12,
    borderColor: 'transparent',
  },
  today: {borderColor: colors.primary},
  workoutDay: {backgroundColor: colors.primaryTint},
  amount: {fontSize: 13, lineHeight: 18},
}));
