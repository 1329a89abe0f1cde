import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import {useServices} from '../core/contexts';
import {isRun} from '../domain/activityCatalog';
import type {Workout} from '../domain/workout';
import {fetchRunningForm, type RunningForm} from '../services/api/runningForm.api';

export function useRunningFormQuery(workout: Workout): UseQueryResult<RunningForm> {
  const {api} = useServices();
  const isFromDevice = workout.source === 'import' || workout.deviceName !== null;
  return useQuery({
    queryKey: ['runningForm', workout.id],
    queryFn: () => fetchRunningForm(api, workout.id),
    enabled: isRun(workout.activityTypeId) && isFromDevice && workout.syncStatus === 'synced',
  });
}
