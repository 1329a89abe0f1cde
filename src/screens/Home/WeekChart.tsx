import {sumBy} from 'lodash';
import moment from 'moment';
import {useTranslation} from 'react-i18next';

import {type AxisBar, AxisBarChart} from '../../components/charts/AxisBarChart';
import {listWeekDates} from '../../domain/dates';
import {getSessionDistanceM} from '../../domain/plans/plan';
import {getRunningDistanceM} from '../../domain/progress/load';
import {METERS_PER_DISTANCE_UNIT} from '../../domain/units';
import type {Workout} from '../../domain/workout';
import {useAthlete} from '../../hooks/useAthlete';
import {useToday} from '../../hooks/useToday';
import {DATE_FORMATS} from '../../utils/dateFormats';
import {
  formatDistance,
  formatHoursAndMinutes,
  formatNumber,
  formatRoundedDuration,
  formatShortDistance,
} from '../../utils/format';
import type {RingTarget} from './useRingTarget';
import {sumMetric} from './weekTotals';

const CHART_HEIGHT = 84;
const MIN_AXIS_MINUTES = 40;

/** Each day's running distance or, where the ring counts no distance, its active minutes. */
export function WeekChart({workouts, target}: {workouts: Workout[]; target: RingTarget}) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const today = useToday();
  const isDistance = 'distanceM' in target;

  function buildDayBar(date: string): AxisBar {
    const done = sumBy(
      workouts.filter(({localDate}) => localDate === date),
      isDistance ? getRunningDistanceM : 'movingS',
    );
    const planned = sumBy(
      target.sessions.filter(
        session => session.date === date && date >= today && session.status !== 'done',
      ),
      session => (isDistance ? getSessionDistanceM(session) : (session.targetDurationS ?? 0)),
    );
    const amount = done || planned;
    const isPlanned = done === 0 && planned > 0;
    return {
      value: amount / (isDistance ? METERS_PER_DISTANCE_UNIT[units] : 60),
      color: isPlanned ? 'chartMuted' : 'primary',
      label: moment(date).format(DATE_FORMATS.shortWeekday).charAt(0),
      isCurrent: date === today,
      description: t(isPlanned ? 'weekRing.plannedDay' : 'weekRing.day', {
        weekday: moment(date).format(DATE_FORMATS.weekday),
        amount: (isDistance ? formatShortDistance(amount, units) : formatRoundedDuration(amount))
          .text,
      }),
    };
  }

  function getCaption(): string {
    if (target.kind === 'minutes') {
      return t('weekRing.minutesChart', {target: target.minutes});
    }
    if (target.kind === 'sessions') {
      const duration = formatHoursAndMinutes(sumMetric(workouts, 'movingS'));
      return t('weekRing.sessionsChart', {duration});
    }
    const otherM = sumMetric(workouts, 'distanceM') - sumBy(workouts, getRunningDistanceM);
    return otherM > 0
      ? t('weekRing.otherDistance', {distance: formatDistance(otherM, units, 1).text})
      : t('weekRing.distanceChart', {unit: t(`history.chartUnit.${units}`)});
  }

  const bars = listWeekDates(today).map(buildDayBar);
  return (
    <AxisBarChart
      caption={getCaption()}
      accessibilityLabel={bars.map(bar => bar.description).join(', ')}
      bars={bars}
      height={CHART_HEIGHT}
      minAxisMaximum={isDistance ? undefined : MIN_AXIS_MINUTES}
      formatTick={formatNumber}
    />
  );
}
