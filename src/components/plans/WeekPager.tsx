import {compact, sumBy} from 'lodash';
import moment from 'moment';
import {useTranslation} from 'react-i18next';

import {addDays} from '../../domain/dates';
import {
  countWeeks,
  getFirstWeekNumber,
  listWeekSessions,
  type PlanOutline,
} from '../../domain/plans/plan';
import type {Units} from '../../domain/units';
import {useAthlete} from '../../hooks/useAthlete';
import {useToday} from '../../hooks/useToday';
import {formatDateRange} from '../../utils/dateFormats';
import {formatShortDistance} from '../../utils/format';
import {formatWeekTitle} from '../../utils/planText';
import {formatMinutes} from '../../utils/sessionText';
import {Pager} from '../Pager';

interface WeekPagerProps {
  plan: PlanOutline;
  weekNumber: number;
  onChange(weekNumber: number): void;
}

function formatWeekVolume(plan: PlanOutline, weekNumber: number, units: Units): string | null {
  const runs = listWeekSessions(plan, weekNumber).filter(session => session.volumeM > 0);
  if (runs.length === 0) {
    return null;
  }
  return runs.every(session => session.targetDurationS)
    ? formatMinutes(sumBy(runs, 'targetDurationS')).text
    : formatShortDistance(sumBy(runs, 'volumeM'), units).text;
}

export function WeekPager({plan, weekNumber, onChange}: WeekPagerProps) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const {startDate} = plan.weeks[weekNumber]!;
  const today = useToday();
  const isCurrentWeek = moment(today).isSame(startDate, 'isoWeek');
  const dates = formatDateRange({firstDate: startDate, lastDate: addDays(startDate, 6)}, today);
  return (
    <Pager
      title={isCurrentWeek ? t('plans.thisWeek') : formatWeekTitle(plan, weekNumber)}
      subtitle={compact([dates, formatWeekVolume(plan, weekNumber, units)]).join(' · ')}
      previous={{
        label: t('plans.previousWeek'),
        isDisabled: weekNumber <= getFirstWeekNumber(plan),
      }}
      next={{label: t('plans.nextWeek'), isDisabled: weekNumber >= countWeeks(plan)}}
      onChange={offset => onChange(weekNumber + offset)}
    />
  );
}
