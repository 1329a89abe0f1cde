import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Notice} from '../../components/Notice';
import {LoopButton} from '../../components/plans/LoopButton';
import {SessionHeading} from '../../components/plans/SessionHeading';
import {StepChart} from '../../components/plans/StepChart';
import {StartButtons} from '../../components/workout/StartButtons';
import {findPlannedSession, type Plan, type PlanSession} from '../../domain/plans/plan';
import {useAthlete} from '../../hooks/useAthlete';
import {useActivePlan} from '../../hooks/usePlan';
import {useSessionStart} from '../../hooks/useSessionStart';
import {useToday} from '../../hooks/useToday';
import {useWorkoutsBetweenQuery} from '../../hooks/useWorkouts';
import {formatWeekTitle} from '../../utils/planText';
import {describeSession} from '../../utils/sessionText';

function SessionCard({plan, session}: {plan: Plan; session: PlanSession}) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const {startSession} = useSessionStart(plan, session);
  const workouts = useWorkoutsBetweenQuery(session.date, session.date).data;
  return (
    <Card>
      <SessionHeading
        session={session}
        caption={`${t('common.today')} · ${formatWeekTitle(plan, session.weekNumber)}`}
      />
      <StepChart session={session} />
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

export function TodaySessionCard({fallback}: {fallback: ReactNode}): ReactNode {
  const plan = useActivePlan();
  const today = useToday();
  const session = plan && findPlannedSession(plan, today);
  return session ? <SessionCard plan={plan} session={session} /> : fallback;
}
