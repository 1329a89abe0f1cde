import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import {useServices} from '../core/contexts';
import type {Workout} from '../domain/workout';
import {listEarlierSessions} from '../services/database/lapQueries';
import {WORKOUTS_QUERY_KEY} from './workouts';

/** The latest workouts with repeats before `workout`, newest first. */
export function useEarlierSessionsQuery({startAt}: Workout): UseQueryResult<Workout[]> {
  const {database} = useServices();
  return useQuery({
    queryKey: [...WORKOUTS_QUERY_KEY, 'earlierSessions', startAt],
    queryFn: () => listEarlierSessions(database, Date.parse(startAt)),
  });
}
