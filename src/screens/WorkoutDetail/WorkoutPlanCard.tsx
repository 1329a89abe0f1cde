import moment from 'moment';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {BottomSheet} from '../../components/BottomSheet';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {RequestError} from '../../components/form/FormError';
import {List, ListRow, RadioRow} from '../../components/ListRow';
import {SessionRow} from '../../components/plans/SessionRow';
import {SessionStatusTag} from '../../components/plans/SessionStatusTag';
import {RunTipCard} from '../../components/workout/TipCard';
import {isRun} from '../../domain/activityCatalog';
import {addDays} from '../../domain/dates';
import type {Plan, PlanSession} from '../../domain/plans/plan';
import type {Workout} from '../../domain/workout';
import {useAthlete} from '../../hooks/useAthlete';
import {useToday} from '../../hooks/useToday';
import {useCurrentPlanQuery, usePlanMutation} from '../../queries/plans';
import {updateWorkoutLink} from '../../services/api/plans.api';
import {DATE_FORMATS} from '../../utils/dateFormats';
import {formatPlanTitle, formatWeekTitle} from '../../utils/planText';
import {formatSessionLabel, formatSessionSize} from '../../utils/sessionText';

/** A workout can count for a session up to this many days before or after it. */
const RELINK_WINDOW_DAYS = 6;
/** A tip is advice for the next runs, so an older run gets none. */
const MAX_TIP_AGE_DAYS = 14;

interface WorkoutLinkProps {
  plan: Plan;
  workout: Workout;
}

function listLinkableSessions({plan, workout}: WorkoutLinkProps): PlanSession[] {
  const firstDate = addDays(workout.localDate, -RELINK_WINDOW_DAYS);
  const lastDate = addDays(workout.localDate, RELINK_WINDOW_DAYS);
  return plan.sessions.filter(({date, workoutId}) =>
    workoutId ? workoutId === workout.id : date >= firstDate && date <= lastDate,
  );
}

function RelinkForm({
  plan,
  workout,
  linkedSessionId,
  onClose,
}: WorkoutLinkProps & {linkedSessionId: string | null; onClose(): void}) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const {mutate, error, isPending} = usePlanMutation(updateWorkoutLink);
  const [sessionId, setSessionId] = useState(linkedSessionId);
  return (
    <>
      <List>
        {listLinkableSessions({plan, workout}).map(session => (
          <RadioRow
            key={session.id}
            title={formatSessionLabel(session, units)}
            subtitle={moment(session.date).format(DATE_FORMATS.weekdayAndDate)}
            isSelected={session.id === sessionId}
            onPress={() => setSessionId(session.id)}
          />
        ))}
        <RadioRow
          title={t('workoutLink.none')}
          isSelected={sessionId === null}
          onPress={() => setSessionId(null)}
        />
      </List>
      <RequestError error={error} />
      <Button
        label={t('common.save')}
        isLoading={isPending}
        onPress={() =>
          mutate({planId: plan.id, workoutId: workout.id, sessionId}, {onSuccess: onClose})
        }
      />
    </>
  );
}

function WorkoutLinkCard({plan, workout}: WorkoutLinkProps) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  const session = plan.sessions.find(({workoutId}) => workoutId === workout.id);
  const isSynced = workout.syncStatus === 'synced';
  const action = {
    label: t('workoutLink.change'),
    accessibilityLabel: t('workoutLink.changeLabel'),
    onPress: () => setIsSheetOpen(true),
  };
  return (
    <Card title={formatPlanTitle(plan, units)} action={isSynced ? action : undefined}>
      <List>
        {session ? (
          <SessionRow
            session={session}
            subtitle={`${formatSessionSize(session, units).text} · ${formatWeekTitle(plan, session.weekNumber)}`}
            trailing={<SessionStatusTag status="done" />}
          />
        ) : (
          <ListRow
            icon="calendar-blank-outline"
            title={t(isSynced ? 'workoutLink.unlinked' : 'workoutLink.pending')}
            subtitle={t(isSynced ? 'workoutLink.unlinkedHint' : 'workoutLink.pendingHint')}
          />
        )}
      </List>
      <BottomSheet title={t('workoutLink.title')} isVisible={isSheetOpen} onClose={closeSheet}>
        <RelinkForm
          plan={plan}
          workout={workout}
          linkedSessionId={session?.id ?? null}
          onClose={closeSheet}
        />
      </BottomSheet>
    </Card>
  );
}

/** The plan session that a workout counts for, and the coaching tip about it. */
export function WorkoutPlanCard({workout}: {workout: Workout}) {
  const plan = useCurrentPlanQuery().data;
  const {localDate} = workout;
  const isRecent = localDate >= addDays(useToday(), -MAX_TIP_AGE_DAYS);
  return (
    <>
      {plan && localDate >= plan.startDate && localDate <= plan.targetDate && (
        <WorkoutLinkCard plan={plan} workout={workout} />
      )}
      {isRun(workout.activityTypeId) && isRecent && <RunTipCard run={workout} />}
    </>
  );
}
