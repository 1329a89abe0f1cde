import {range, round} from 'lodash';
import moment from 'moment';
import {useTranslation} from 'react-i18next';

import {Card} from '../../components/Card';
import {TrendChart} from '../../components/charts/TrendChart';
import {ChartHeading} from '../../components/progress/ChartHeading';
import {compareYears, MONTH_DAYS} from '../../domain/progress/yearComparison';
import {METERS_PER_DISTANCE_UNIT} from '../../domain/units';
import {useAthlete} from '../../hooks/useAthlete';
import {useToday} from '../../hooks/useToday';
import {DATE_FORMATS} from '../../utils/dateFormats';
import {formatNumber, formatShortDistance} from '../../utils/format';
import {useYearRunDays} from './useYearRunDays';

const MIN_DISTANCE_SPAN = 20;

function formatMonthDay(monthDay: string, format: string): string {
  return moment(`2024-${monthDay}`).format(format);
}

export function YearCard() {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const today = useToday();
  const days = useYearRunDays();
  if (!days) {
    return null;
  }
  const {year, todayIndex, thisYearM, lastYearM} = compareYears(days, today);
  const hasLastYear = lastYearM.at(-1)! > 0;
  const convertToUnits = (distanceM: number): number => distanceM / METERS_PER_DISTANCE_UNIT[units];
  const formatTotal = (distanceM: number): string => formatShortDistance(distanceM, units).text;
  // From the rounded totals, so that the tag agrees with the sentence.
  const [thisTotal, lastTotal] = [thisYearM, lastYearM].map(distancesM =>
    round(convertToUnits(distancesM[todayIndex]!), 1),
  );
  const gapM = (thisTotal! - lastTotal!) * METERS_PER_DISTANCE_UNIT[units];
  const gapTag = {
    label: t(gapM > 0 ? 'yearComparison.more' : 'yearComparison.less', {
      distance: formatTotal(Math.abs(gapM)),
    }),
    tone: gapM > 0 ? 'success' : 'neutral',
  } as const;

  function describeDay(index: number): string {
    const totals = [
      index <= todayIndex && `${year}: ${formatTotal(thisYearM[index]!)}`,
      hasLastYear && `${year - 1}: ${formatTotal(lastYearM[index]!)}`,
    ];
    const date = formatMonthDay(MONTH_DAYS[index]!, DATE_FORMATS.dayAndMonth);
    return [date, ...totals.filter(Boolean)].join(' · ');
  }

  // The chart ends with this quarter, since a whole year would dwarf its first weeks.
  const quarter = moment(today).quarter();
  const lastIndex = MONTH_DAYS.indexOf(moment(today).endOf('quarter').format('MM-DD'));
  const labelledDays = range(0, 3 * quarter, Math.min(quarter, 3)).map(month =>
    moment({month, day: 1}).format('MM-DD'),
  );
  const textValues = {
    year,
    lastYear: year - 1,
    distance: formatTotal(thisYearM[todayIndex]!),
    lastDistance: formatTotal(lastYearM[todayIndex]!),
    unit: t(`history.chartUnit.${units}`),
  };
  const textKey = hasLastYear ? 'withLastYear' : 'withoutLastYear';
  return (
    <Card>
      <ChartHeading
        title={t(`yearComparison.${textKey}.title`, textValues)}
        sentence={t(`yearComparison.${textKey}.sentence`, textValues)}
        tag={hasLastYear && gapM !== 0 ? gapTag : undefined}
      />
      {days.length > 0 && (
        <TrendChart
          caption={t(`yearComparison.${textKey}.chart`, textValues)}
          values={thisYearM.map(convertToUnits)}
          comparedValues={lastYearM
            .slice(0, lastIndex + 1)
            .map(totalM => (hasLastYear ? convertToUnits(totalM) : null))}
          xLabels={labelledDays.map(day => ({
            position: MONTH_DAYS.indexOf(day) / lastIndex,
            text: formatMonthDay(day, DATE_FORMATS.shortMonth),
          }))}
          minYSpan={MIN_DISTANCE_SPAN}
          formatTick={formatNumber}
          describeValue={describeDay}
        />
      )}
    </Card>
  );
}
