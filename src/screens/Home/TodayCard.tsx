import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {List} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {LoopButton} from '../../components/plans/LoopButton';
import {SessionHeading} from '../../components/plans/SessionHeading';
import {SessionRow} from '../../components/plans/SessionRow';
import {StepChart} from '../../components/plans/StepChart';
import {StartButtons} from '../../components/workout/StartButtons';
import {findPlannedSession, type Plan, type PlanSession} from '../../domain/plans/plan';
import {useAthlete} from '../../hooks/useAthlete';
import {useIsShortWindow} from '../../hooks/useIsShortWindow';
import {useSessionStart} from '../../hooks/useSessionStart';
import {useToday} from '../../hooks/useToday';
import {useActivePlan} from '../../queries/plans';
import {useWorkoutsBetweenQuery} from '../../queries/workouts';
import {formatPlanTitle, formatWeekTitle} from '../../utils/planText';
import {describeSession, formatSessionKind} from '../../utils/sessionText';

function SessionCard({plan, session}: {plan: Plan; session: PlanSession}) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const isShortWindow = useIsShortWindow();
  const {startSession} = useSessionStart(plan, session);
  const workouts = useWorkoutsBetweenQuery(session.date, session.date).data;
  return (
    <Card>
      <SessionHeading
        session={session}
        caption={`${t('common.today')} · ${formatWeekTitle(plan, session.weekNumber)}`}
      />
      {!isShortWindow && <StepChart session={session} />}
      {session.steps.length === 1 && (
        <AppText color="textMuted">{describeSession(session, plan.speeds, units)}</AppText>
      )}
      {workouts?.some(workout => workout.syncStatus === 'pending') && (
        <Notice icon="cloud-sync-outline" message={t('workoutLink.pendingToday')} />
      )}
      <StartButtons onStart={startSession} />
      <LoopButton plan={plan} session={session} />
    </Card>
  );
}

/** For a day of the plan without a session to start: a rest day, or one that is done or skipped. */
function NextSessionCard({plan, children}: {plan: Plan; children: ReactNode}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {units} = useAthlete();
  const today = useToday();
  const isDone = plan.sessions.some(({date, status}) => date === today && status === 'done');
  const nextSession = plan.sessions.find(({date, status}) => date > today && status === 'planned');
  return (
    <Card
      title={t(isDone ? 'home.sessionDone' : 'home.restDay')}
      caption={formatPlanTitle(plan, units)}>
      {children}
      {nextSession && (
        <List>
          <SessionRow
            session={nextSession}
            title={t('home.nextSession', {kind: formatSessionKind(nextSession.kind)})}
            subtitle={describeSession(nextSession, plan.speeds, units)}
            onPress={() => navigation.navigate('PlanSession', {sessionId: nextSession.id})}
          />
        </List>
      )}
    </Card>
  );
}

/** While `isHistoryEmpty`, the empty state has the buttons for a workout outside the plan. */
export function TodayCard({isHistoryEmpty}: {isHistoryEmpty: boolean}) {
  const {t} = useTranslation();
  const plan = useActivePlan();
  const today = useToday();
  const startButtons = isHistoryEmpty ? null : <StartButtons />;
  if (!plan) {
    return startButtons && <Card title={t('home.startTitle')}>{startButtons}</Card>;
  }
  const session = findPlannedSession(plan, today);
  return session ? (
    <SessionCard plan={plan} session={session} />
  ) : (
    <NextSessionCard plan={plan}>{startButtons}</NextSessionCard>
  );
}
