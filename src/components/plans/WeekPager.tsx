import {compact} from 'lodash';
import moment from 'moment';
import {useTranslation} from 'react-i18next';

import {addDays} from '../../domain/dates';
import {
  calculateWeekTotal,
  countWeeks,
  getFirstWeekNumber,
  type PlanOutline,
} from '../../domain/plans/plan';
import {useAthlete} from '../../hooks/useAthlete';
import {useToday} from '../../hooks/useToday';
import {formatDateRange} from '../../utils/dateFormats';
import {formatWeekTitle, formatWeekTotal} from '../../utils/planText';
import {Pager} from '../Pager';

interface WeekPagerProps {
  plan: PlanOutline;
  weekNumber: number;
  onChange(weekNumber: number): void;
}

export function WeekPager({plan, weekNumber, onChange}: WeekPagerProps) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const {startDate, phase, stage} = plan.weeks[weekNumber]!;
  const total = calculateWeekTotal(plan, weekNumber);
  const stageName = phase === 'recovery' ? phase : phase !== 'lead_in' && stage;
  const today = useToday();
  const isCurrentWeek = moment(today).isSame(startDate, 'isoWeek');
  const dates = formatDateRange({firstDate: startDate, lastDate: addDays(startDate, 6)}, today);
  return (
    <Pager
      title={isCurrentWeek ? t('plans.thisWeek') : formatWeekTitle(plan, weekNumber)}
      subtitle={compact([
        stageName && t(`plans.stages.${stageName}`),
        dates,
        total.volumeM > 0 && formatWeekTotal(total, units),
      ]).join(' · ')}
      previous={{
        label: t('plans.previousWeek'),
        isDisabled: weekNumber <= getFirstWeekNumber(plan),
      }}
      next={{label: t('plans.nextWeek'), isDisabled: weekNumber >= countWeeks(plan)}}
      onChange={offset => onChange(weekNumber + offset)}
    />
  );
}
