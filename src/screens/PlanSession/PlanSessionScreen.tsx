import {useNavigation} from '@react-navigation/native';
import moment from 'moment';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Row} from '../../components/Layout';
import {Notice} from '../../components/Notice';
import {DoTodayButton} from '../../components/plans/DoTodayButton';
import {LoopButton} from '../../components/plans/LoopButton';
import {GoalTimeNotice} from '../../components/plans/OutlookNotices';
import {SessionHeading} from '../../components/plans/SessionHeading';
import {SessionStatusTag} from '../../components/plans/SessionStatusTag';
import {StepChart} from '../../components/plans/StepChart';
import {Screen} from '../../components/Screen';
import {
  getSessionStatus,
  isSessionEditable,
  type Plan,
  type PlanSession,
} from '../../domain/plans/plan';
import {useSessionStart} from '../../hooks/useSessionStart';
import {useToday} from '../../hooks/useToday';
import type {RootScreenProps} from '../../navigation/types';
import {useCurrentPlanQuery} from '../../queries/plans';
import {DATE_FORMATS} from '../../utils/dateFormats';
import {formatWeekTitle} from '../../utils/planText';
import {describePurpose} from '../../utils/sessionText';
import {RemoveSessionButton} from './RemoveSessionButton';
import {SessionActionsCard} from './SessionActionsCard';
import {SessionStepsCard} from './SessionStepsCard';

function SessionDetails({plan, session}: {plan: Plan; session: PlanSession}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const {startSession} = useSessionStart(plan, session);
  const status = getSessionStatus(session, today);
  const {workoutId} = session;
  const isAdded = session.focus === 'tune_up' || session.focus === 'custom';
  return (
    <>
      <Card>
        <SessionHeading session={session} caption={formatWeekTitle(plan, session.weekNumber)} />
        {status !== 'planned' && (
          <Row>
            <SessionStatusTag status={status} />
          </Row>
        )}
        <StepChart session={session} />
        <AppText color="textMuted">{describePurpose(session)}</AppText>
        {session.date === plan.targetDate && <GoalTimeNotice plan={plan} />}
        <DoTodayButton plan={plan} session={session} />
        {status === 'planned' && session.date === today && (
          <>
            <Button label={t('common.start')} icon="play" onPress={startSession} />
            <LoopButton plan={plan} session={session} />
          </>
        )}
        {status === 'missed' && (
          <Notice icon="calendar-sync-outline" message={t('planSession.missedHint')} />
        )}
        {workoutId !== null && (
          <Button
            label={t('planSession.viewWorkout')}
            variant="secondary"
            onPress={() => navigation.navigate('WorkoutDetail', {workoutId})}
          />
        )}
      </Card>
      <SessionStepsCard session={session} speeds={plan.speeds} />
      {plan.state === 'active' && isSessionEditable(session) && (
        <SessionActionsCard plan={plan} session={session} />
      )}
      {plan.state === 'active' && isAdded && status !== 'done' && session.date >= today && (
        <RemoveSessionButton plan={plan} session={session} />
      )}
    </>
  );
}

export function PlanSessionScreen({route, navigation}: RootScreenProps<'PlanSession'>) {
  const {t} = useTranslation();
  const plan = useCurrentPlanQuery().data;
  const session = plan?.sessions.find(({id}) => id === route.params.sessionId);
  return plan && session ? (
    <Screen title={moment(session.date).format(DATE_FORMATS.weekdayAndDate)}>
      <SessionDetails plan={plan} session={session} />
    </Screen>
  ) : (
    <Screen title={t('tabs.PlansTab')}>
      <EmptyState
        illustration="calendar"
        title={t('planSession.removedTitle')}
        message={t('planSession.removedMessage')}>
        <Button label={t('planSession.backToPlan')} onPress={navigation.goBack} />
      </EmptyState>
    </Screen>
  );
}
