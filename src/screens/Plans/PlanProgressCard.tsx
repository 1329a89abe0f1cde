import moment from 'moment';
import {useTranslation} from 'react-i18next';

import {Notice} from '../../components/Notice';
import {getAdjustmentIcon} from '../../components/plans/adjustmentIcon';
import {BREAK_ICONS} from '../../components/plans/breakIcons';
import {VolumeChart} from '../../components/plans/VolumeChart';
import {RingCard} from '../../components/RingCard';
import {
  countDoneSessions,
  countWeeks,
  findBreak,
  getWeekNumber,
  listWeekSessions,
  listWeekTotals,
  type Plan,
} from '../../domain/plans/plan';
import {useAthlete} from '../../hooks/useAthlete';
import {usePremium} from '../../hooks/usePremium';
import {useToday} from '../../hooks/useToday';
import {DATE_FORMATS} from '../../utils/dateFormats';
import {describeAdjustment} from '../../utils/planText';

/** The weeks in which under half of the sessions are done. */
function listMissedWeekNumbers(plan: Plan): number[] {
  return plan.weeks
    .map(week => week.number)
    .filter(weekNumber => {
      const sessions = listWeekSessions(plan, weekNumber);
      return sessions.filter(({status}) => status === 'done').length < sessions.length / 2;
    });
}

function WeekNotice({plan, today}: {plan: Plan; today: string}) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const {isPremium, requirePremium} = usePremium();
  const week = plan.weeks[getWeekNumber(plan, today)]!;
  const adjustment = plan.adjustments.find(({weekNumber}) => weekNumber === week.number);
  if (plan.catalogId === null && !isPremium) {
    return (
      <Notice
        icon="crown-outline"
        tone="neutral"
        message={t('plans.premiumEnded')}
        action={{label: t('plans.renewPremium'), onPress: () => requirePremium('adaptivePlans')}}
      />
    );
  }
  const planBreak = findBreak(plan, today);
  if (planBreak) {
    const date = moment(planBreak.lastDate).format(DATE_FORMATS.dayAndMonth);
    return <Notice icon={BREAK_ICONS[planBreak.reason]} message={t('plans.breakNote', {date})} />;
  }
  if (adjustment) {
    return (
      <Notice
        icon={getAdjustmentIcon(adjustment)}
        message={describeAdjustment(adjustment, units)}
      />
    );
  }
  const phase = today < week.startDate ? 'lead_in' : week.phase;
  if (week.change) {
    return <Notice icon="calendar-sync-outline" message={t(`plans.changeNotes.${week.change}`)} />;
  }
  const message =
    phase === 'build' && week.stage && week.stage !== 'taper'
      ? t(`plans.stageNotes.${week.stage}`)
      : t(`plans.phaseNotes.${phase}`);
  return <Notice icon="flag-outline" message={message} />;
}

export function PlanProgressCard({plan}: {plan: Plan}) {
  const {t} = useTranslation();
  const today = useToday();
  const weekCount = countWeeks(plan);
  const isLeadIn = today < plan.weeks[1]!.startDate;
  const weekNumber = isLeadIn ? undefined : getWeekNumber(plan, today);
  const remainingDayCount = Math.max(moment(plan.targetDate).diff(today, 'days'), 0);
  return (
    <RingCard
      progress={(weekNumber ?? 0) / weekCount}
      value={String(weekNumber ?? weekCount)}
      caption={isLeadIn ? t('plans.weeksToGo') : t('plans.ofWeeks', {weekCount})}
      leftStat={{
        label: t('plans.sessionsDone'),
        value: `${countDoneSessions(plan)}/${plan.sessions.length}`,
      }}
      rightStat={{label: t(`plans.daysLeft.${plan.goalType}`), value: String(remainingDayCount)}}>
      <VolumeChart
        totals={listWeekTotals(plan)}
        currentWeekNumber={weekNumber}
        missedWeekNumbers={listMissedWeekNumbers(plan)}
      />
      <WeekNotice plan={plan} today={today} />
    </RingCard>
  );
}
