import {type ComponentProps, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {SegmentedControl} from '../../components/SegmentedControl';
import type {Tag} from '../../components/Tag';
import type {Trend, WeekValue} from '../../services/api/progress.api';
import {formatNumber} from '../../utils/format';

const TREND_ICONS = {up: 'trending-up', level: 'trending-neutral', down: 'trending-down'} as const;
const WEEKS_PER_YEAR = 52;

interface TrendPeriod {
  /** Undefined with too little data. */
  trend: Trend | undefined;
  weeks: WeekValue[];
  firstValue: number | null;
  lastValue: number | null;
  tag: ComponentProps<typeof Tag> | undefined;
  periodControl: ReactNode;
}

/** The chosen period of a chart, at first the longest. */
export function useTrendPeriod(
  {trends, weeks}: {trends: Trend[]; weeks: WeekValue[]},
  controlLabel: string,
): TrendPeriod {
  const {t} = useTranslation();
  const [weekCount, setWeekCount] = useState<number>();
  const trend = trends.find(candidate => candidate.weekCount === weekCount) ?? trends.at(-1);
  const findValue = (date?: string): number | null =>
    weeks.find(week => week.date === date)?.value ?? null;
  const options = trends.map(({weekCount: value}) => ({
    value,
    label:
      value < WEEKS_PER_YEAR
        ? t('progress.threeMonths')
        : t('progress.years', {count: value / WEEKS_PER_YEAR}),
  }));
  return {
    trend,
    weeks: trend ? weeks.filter(({date}) => date >= trend.firstDate) : [],
    firstValue: findValue(trend?.firstDate),
    lastValue: findValue(trend?.lastDate),
    tag: trend && {
      icon: TREND_ICONS[trend.direction],
      tone: trend.direction === 'up' ? 'success' : 'neutral',
      label: t(`progress.change.${trend.direction}`, {
        percent: formatNumber(Math.abs(trend.changePercent)),
      }),
    },
    periodControl: trend && trends.length > 1 && (
      <SegmentedControl
        label={controlLabel}
        options={options}
        value={trend.weekCount}
        onChange={value => setWeekCount(value)}
      />
    ),
  };
}
