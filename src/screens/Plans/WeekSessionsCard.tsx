import {useNavigation} from '@react-navigation/native';
import {sortBy} from 'lodash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Column, Row} from '../../components/Layout';
import {List, ListRow} from '../../components/ListRow';
import {BREAK_ICONS} from '../../components/plans/breakIcons';
import {SessionRow} from '../../components/plans/SessionRow';
import {SessionStatusTag} from '../../components/plans/SessionStatusTag';
import {WeekPager} from '../../components/plans/WeekPager';
import {i18n} from '../../core/i18n';
import {addDays} from '../../domain/dates';
import {
  countWeeks,
  getSessionStatus,
  getWeekNumber,
  listDeclaredBreaks,
  listWeekSessions,
  type Plan,
  type PlanSession,
} from '../../domain/plans/plan';
import type {Units} from '../../domain/units';
import type {Workout} from '../../domain/workout';
import {useAthlete} from '../../hooks/useAthlete';
import {useSessionStart} from '../../hooks/useSessionStart';
import {useToday} from '../../hooks/useToday';
import {useWorkoutsBetweenQuery} from '../../queries/workouts';
import {createThemedStyles} from '../../theme/useTheme';
import {formatDateRange} from '../../utils/dateFormats';
import {describeSession, formatSessionSize} from '../../utils/sessionText';

function describeResult(session: PlanSession, workout: Workout, units: Units): string {
  const result = {
    targetDistanceM: workout.distanceM,
    targetDurationS: session.targetDurationS && workout.movingS,
  };
  return i18n.t('planSession.result', {
    result: formatSessionSize(result, units).value,
    target: formatSessionSize(session, units).text,
  });
}

interface WeekSessionRowProps {
  plan: Plan;
  session: PlanSession;
  workout: Workout | undefined;
}

function WeekSessionRow({plan, session, workout}: WeekSessionRowProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const {units} = useAthlete();
  const today = useToday();
  const {startSession} = useSessionStart(plan, session);
  const status = getSessionStatus(session, today);
  const isDue = status === 'planned' && session.date === today;
  const chevron = isDue ? null : <Icon name="chevron-right" color="textMuted" />;
  return (
    <Row align="stretch">
      <Column flex={1}>
        <SessionRow
          session={session}
          subtitle={
            workout
              ? describeResult(session, workout, units)
              : describeSession(session, plan.speeds, units)
          }
          trailing={status === 'planned' ? chevron : <SessionStatusTag status={status} />}
          onPress={() => navigation.navigate('PlanSession', {sessionId: session.id})}
        />
      </Column>
      {isDue && (
        <Column justify="center" style={styles.start}>
          <Button label={t('common.start')} isCompact onPress={startSession} />
        </Column>
      )}
    </Row>
  );
}

export function WeekSessionsCard({plan}: {plan: Plan}) {
  const {t} = useTranslation();
  const today = useToday();
  const [chosenNumber = getWeekNumber(plan, today), setWeekNumber] = useState<number>();
  // Moving the race can remove the chosen week.
  const weekNumber = Math.min(chosenNumber, countWeeks(plan));
  const {startDate} = plan.weeks[weekNumber]!;
  const workouts = useWorkoutsBetweenQuery(startDate, addDays(startDate, 6)).data;
  const breaks = listDeclaredBreaks(plan).filter(
    ({firstDate, lastDate}) => firstDate <= addDays(startDate, 6) && lastDate >= startDate,
  );
  const breakRows = breaks.map(planBreak => ({
    date: planBreak.firstDate,
    element: (
      <ListRow
        key={planBreak.firstDate}
        icon={BREAK_ICONS[planBreak.reason]}
        title={t(`planBreaks.${planBreak.reason}`)}
        subtitle={formatDateRange(planBreak, today)}
      />
    ),
  }));
  const sessionRows = listWeekSessions(plan, weekNumber).map(session => ({
    date: session.date,
    element: (
      <WeekSessionRow
        key={session.id}
        plan={plan}
        session={session}
        workout={workouts?.find(workout => workout.id === session.workoutId)}
      />
    ),
  }));
  return (
    <Card>
      <WeekPager plan={plan} weekNumber={weekNumber} onChange={setWeekNumber} />
      <List>{sortBy([...sessionRows, ...breakRows], 'date').map(row => row.element)}</List>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  start: {paddingLeft: 8, borderTopWidth: 1, borderTopColor: colors.border},
}));
