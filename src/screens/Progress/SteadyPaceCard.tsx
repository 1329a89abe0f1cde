import moment from 'moment';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {buildDateLabels} from '../../components/charts/dateLabels';
import {TrendChart} from '../../components/charts/TrendChart';
import {ChartHeading} from '../../components/progress/ChartHeading';
import {METERS_PER_DISTANCE_UNIT} from '../../domain/units';
import {useAthlete} from '../../hooks/useAthlete';
import {useToday} from '../../hooks/useToday';
import type {SteadySpeedProgress} from '../../services/api/progress.api';
import {DATE_FORMATS} from '../../utils/dateFormats';
import {formatDuration, formatHeartRate, formatPace} from '../../utils/format';
import {useTrendPeriod} from './useTrendPeriod';

const MIN_PACE_SPAN_S = 40;

export function SteadyPaceCard({steadySpeed}: {steadySpeed: SteadySpeedProgress}) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const today = useToday();
  const {trend, weeks, firstValue, lastValue, tag, periodControl} = useTrendPeriod(
    steadySpeed,
    t('steadyPace.period'),
  );
  if (!trend) {
    return (
      <Card>
        <ChartHeading
          title={t('steadyPace.title')}
          sentence={t('steadyPace.needsRuns', {count: steadySpeed.runCount})}
        />
      </Card>
    );
  }
  const formatDate = (date?: string): string => moment(date).format(DATE_FORMATS.fullDate);
  const dates = weeks.map(week => week.date);
  const heartRate = formatHeartRate(steadySpeed.referenceHr).text;
  return (
    <Card>
      <ChartHeading
        title={t(`steadyPace.titles.${trend.direction}`)}
        sentence={t('steadyPace.sentence', {
          heartRate,
          firstPace: formatPace(firstValue, units).text,
          firstDate: formatDate(trend.firstDate),
          lastPace: formatPace(lastValue, units).text,
          lastDate: formatDate(trend.lastDate),
        })}
        tag={tag}
      />
      <TrendChart
        caption={t('steadyPace.basis', {
          count: trend.runCount,
          unit: t(`units.pace.${units}`),
          heartRate,
        })}
        values={weeks.map(({value}) => value && METERS_PER_DISTANCE_UNIT[units] / value)}
        xLabels={buildDateLabels(dates, today)}
        minYSpan={MIN_PACE_SPAN_S}
        isInverted
        formatTick={formatDuration}
        describeValue={index => {
          const speedMps = weeks[index]!.value;
          const pace = speedMps ? formatPace(speedMps, units).text : t('steadyPace.gap');
          return `${formatDate(dates[index])}: ${pace}`;
        }}
      />
      {periodControl}
      <AppText variant="caption" color="textMuted">
        {t('steadyPace.hint')}
      </AppText>
    </Card>
  );
}
