import moment from 'moment';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {type AxisBar, AxisBarChart} from '../../components/charts/AxisBarChart';
import type {IconName} from '../../components/Icon';
import {ChartHeading} from '../../components/progress/ChartHeading';
import {CardSkeleton} from '../../components/Skeleton';
import type {Tone} from '../../components/Tag';
import {
  listLoadWeeks,
  type LoadStatus,
  type LoadWeek,
  USUAL_RANGE,
} from '../../domain/progress/load';
import {useAthlete} from '../../hooks/useAthlete';
import {useLoadHistory} from '../../hooks/useLoadHistory';
import {useToday} from '../../hooks/useToday';
import {DATE_FORMATS, formatDateRange} from '../../utils/dateFormats';
import {formatNumber} from '../../utils/format';
import {describeLoad} from '../../utils/progressText';

const STATUS_TAGS: Record<Exclude<LoadStatus, 'unknown'>, {icon: IconName; tone: Tone}> = {
  low: {icon: 'arrow-down', tone: 'neutral'},
  plannedRest: {icon: 'calendar-check', tone: 'success'},
  normal: {icon: 'check', tone: 'success'},
  plannedRise: {icon: 'calendar-check', tone: 'success'},
  high: {icon: 'arrow-up', tone: 'warning'},
  spike: {icon: 'alert-outline', tone: 'warning'},
};

export function LoadCard() {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const today = useToday();
  const history = useLoadHistory();
  const weeks = useMemo(() => history && listLoadWeeks(history, today), [history, today]);
  if (!weeks) {
    return <CardSkeleton />;
  }
  const recentWeek = weeks.at(-1)!;
  const {status, estimatedCount} = recentWeek;

  function buildBar(week: LoadWeek, index: number): AxisBar {
    const {recent, usual} = week.load;
    const isThisYear = moment(week.firstDate).isSame(today, 'year');
    const firstLabel = moment(week.firstDate).format(
      isThisYear ? DATE_FORMATS.dayAndMonth : DATE_FORMATS.fullDate,
    );
    const lastLabel = week === recentWeek ? t('load.now') : undefined;
    return {
      value: recent,
      color: week.status === 'spike' ? 'amber' : 'primary',
      label: index === 0 ? firstLabel : lastLabel,
      description: t(usual ? 'load.bar' : 'load.barWithoutUsual', {
        dates: formatDateRange(week, today),
        load: formatNumber(recent),
        usual: formatNumber(usual),
      }),
      band: usual ? {min: usual * USUAL_RANGE.min, max: usual * USUAL_RANGE.max} : undefined,
    };
  }

  return (
    <Card>
      <ChartHeading
        title={t(`load.statuses.${status}.title`)}
        sentence={`${describeLoad(recentWeek, units)} ${t(`load.statuses.${status}.advice`)}`}
        tag={
          status === 'unknown'
            ? undefined
            : {...STATUS_TAGS[status], label: t(`load.statuses.${status}.tag`)}
        }
      />
      <AxisBarChart
        caption={t(weeks.some(week => week.load.usual) ? 'load.chart' : 'load.chartWithoutUsual')}
        bars={weeks.map(buildBar)}
        formatTick={formatNumber}
      />
      <AppText variant="caption" color="textMuted">
        {t('load.hint')}
        {estimatedCount > 0 && ` ${t('load.estimated', {count: estimatedCount})}`}
      </AppText>
    </Card>
  );
}
