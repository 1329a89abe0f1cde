import {useNavigation} from '@react-navigation/native';
import moment from 'moment';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {List} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {DoTodayButton} from '../../components/plans/DoTodayButton';
import {LoopButton} from '../../components/plans/LoopButton';
import {ReturnOfferCard} from '../../components/plans/ReturnOfferCard';
import {SessionHeading} from '../../components/plans/SessionHeading';
import {SessionRow} from '../../components/plans/SessionRow';
import {StepChart} from '../../components/plans/StepChart';
import {NoWorkoutsState} from '../../components/workout/NoWorkoutsState';
import {StartButtons} from '../../components/workout/StartButtons';
import {findBreak, findPlannedSession, type Plan, type PlanSession} from '../../domain/plans/plan';
import {useAthlete} from '../../hooks/useAthlete';
import {useIsShortWindow} from '../../hooks/useIsShortWindow';
import {useSessionStart} from '../../hooks/useSessionStart';
import {useToday} from '../../hooks/useToday';
import {useActivePlan} from '../../queries/plans';
import {useWorkoutsBetweenQuery} from '../../queries/workouts';
import {DATE_FORMATS} from '../../utils/dateFormats';
import {formatPlanTitle, formatWeekTitle} from '../../utils/planText';
import {describeSession, formatSessionTitle} from '../../utils/sessionText';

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
      {(session.steps.length === 1 || !isShortWindow) && session.kind !== 'run_walk' && (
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
function NextSessionCard({plan}: {plan: Plan}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {units} = useAthlete();
  const today = useToday();
  const isDone = plan.sessions.some(({date, status}) => date === today && status === 'done');
  const nextSession = plan.sessions.find(({date, status}) => date > today && status === 'planned');
  const planBreak = findBreak(plan, today);
  const restTitle = planBreak
    ? t('planBreaks.today', {date: moment(planBreak.lastDate).format(DATE_FORMATS.dayAndMonth)})
    : t('home.restDay');
  return (
    <Card title={isDone ? t('home.sessionDone') : restTitle} caption={formatPlanTitle(plan, units)}>
      <StartButtons />
      {nextSession && (
        <List>
          <SessionRow
            session={nextSession}
            title={t('home.nextSession', {kind: formatSessionTitle(nextSession)})}
            subtitle={describeSession(nextSession, plan.speeds, units)}
            onPress={() => navigation.navigate('PlanSession', {sessionId: nextSession.id})}
          />
        </List>
      )}
      {nextSession && <DoTodayButton plan={plan} session={nextSession} />}
    </Card>
  );
}

/** In a short window the ring leaves no room for the illustration. */
function FirstWorkoutCard() {
  const {t} = useTranslation();
  return useIsShortWindow() ? (
    <Card title={t('home.emptyTitle')}>
      <StartButtons />
      <AppText color="textMuted">{t('home.emptyMessage')}</AppText>
    </Card>
  ) : (
    <NoWorkoutsState />
  );
}

/** Has Home's only Start. */
export function TodayCard({isHistoryEmpty}: {isHistoryEmpty: boolean}) {
  const {t} = useTranslation();
  const plan = useActivePlan();
  const today = useToday();
  if (!plan) {
    return isHistoryEmpty ? (
      <FirstWorkoutCard />
    ) : (
      <Card title={t('home.startTitle')}>
        <StartButtons />
      </Card>
    );
  }
  const session = findPlannedSession(plan, today);
  return (
    <>
      <ReturnOfferCard plan={plan} />
      {session ? <SessionCard plan={plan} session={session} /> : <NextSessionCard plan={plan} />}
    </>
  );
}
