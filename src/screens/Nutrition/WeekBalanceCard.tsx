import {sumBy} from 'lodash';
import moment from 'moment';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Column, Row} from '../../components/Layout';
import {ProgressBar} from '../../components/ProgressBar';
import {StatValue} from '../../components/StatValue';
import type {NutritionDay} from '../../domain/connections/nutrition';
import {DATE_FORMATS} from '../../utils/dateFormats';
import {formatCalories, formatNumber} from '../../utils/format';

const SERIES = [
  {field: 'caloriesIn', icon: 'food-apple', color: 'success', totalLabel: 'nutrition.weekIn'},
  {field: 'caloriesOut', icon: 'fire', color: 'primary', totalLabel: 'nutrition.weekOut'},
] as const;

function DayRow({day, maxCalories}: {day: NutritionDay; maxCalories: number}) {
  const {t} = useTranslation();
  const label = t('nutrition.dayLabel', {
    day: moment(day.date).format(DATE_FORMATS.weekday),
    caloriesIn: formatCalories(day.caloriesIn).text,
    caloriesOut: formatCalories(day.caloriesOut).text,
  });
  return (
    <Row accessible role="group" aria-label={label} gap={8}>
      <AppText variant="bodyStrong" style={styles.cell}>
        {moment(day.date).format(DATE_FORMATS.shortWeekday)}
      </AppText>
      <Column flex={1}>
        {SERIES.map(({field, icon, color}) => (
          <Row key={field} gap={6}>
            <Icon name={icon} size={14} color={color} />
            <Column flex={1}>
              <ProgressBar fraction={day[field] / maxCalories} color={color} />
            </Column>
            <AppText variant="caption" align="right" style={styles.cell}>
              {formatNumber(day[field] || null)}
            </AppText>
          </Row>
        ))}
      </Column>
    </Row>
  );
}

/** The totals leave out days without food, which would otherwise look like fasting. */
export function WeekBalanceCard({days}: {days: NutritionDay[]}) {
  const {t} = useTranslation();
  const loggedDays = days.filter(({caloriesIn}) => caloriesIn > 0);
  const maxCalories = Math.max(1, ...days.flatMap(day => [day.caloriesIn, day.caloriesOut]));
  return (
    <Card
      title={t('nutrition.week')}
      caption={t('nutrition.loggedDays', {count: loggedDays.length})}>
      <Row isWrapping justify="space-between">
        {SERIES.map(({field, icon, color, totalLabel}) => (
          <Row key={field} gap={6}>
            <Icon name={icon} color={color} />
            <StatValue
              label={t(totalLabel)}
              {...formatCalories(sumBy(loggedDays, field) || null)}
            />
          </Row>
        ))}
      </Row>
      {days.map(day => (
        <DayRow key={day.date} day={day} maxCalories={maxCalories} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  cell: {minWidth: 42},
});
