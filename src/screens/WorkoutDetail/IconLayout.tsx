import type {ReactNode} from 'react';

import {ActivityBadge} from '../../components/activity/ActivityBadge';
import {Screen} from '../../components/Screen';
import {getActivityType} from '../../domain/activityCatalog';
import type {Workout} from '../../domain/workout';
import {useRefreshAll} from '../../hooks/useRefreshAll';
import {WorkoutActions} from './WorkoutActions';

/** For a workout without a map: the activity's icon stands above the cards. */
export function IconLayout({workout, children}: {workout: Workout; children: ReactNode}) {
  const refreshAll = useRefreshAll();
  return (
    <Screen
      title={getActivityType(workout.activityTypeId).name}
      actions={<WorkoutActions workout={workout} variant="onDark" />}
      onRefresh={refreshAll}>
      <ActivityBadge activityTypeId={workout.activityTypeId} />
      {children}
    </Screen>
  );
}
