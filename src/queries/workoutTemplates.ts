import {type QueryClient, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {reject, unionBy} from 'lodash';

import {useServices} from '../core/contexts';
import type {WorkoutTemplate} from '../domain/steps/step';
import {
  buildDeleteTemplateRequest,
  buildSaveTemplateRequest,
  fetchWorkoutTemplates,
} from '../services/api/workoutTemplates.api';
import {KEEP_OFFLINE} from './queryClient';
import {enqueueRequest} from './requestQueue';

const TEMPLATES_QUERY_KEY = ['workoutTemplates'];

/** The workouts that the user built, the most recently saved first. */
export function useWorkoutTemplatesQuery(): UseQueryResult<WorkoutTemplate[]> {
  const {api} = useServices();
  return useQuery({
    queryKey: TEMPLATES_QUERY_KEY,
    queryFn: () => fetchWorkoutTemplates(api),
    ...KEEP_OFFLINE,
  });
}

export function saveWorkoutTemplate(queryClient: QueryClient, template: WorkoutTemplate): void {
  enqueueRequest(queryClient, buildSaveTemplateRequest(template), [TEMPLATES_QUERY_KEY]);
  queryClient.setQueryData<WorkoutTemplate[]>(TEMPLATES_QUERY_KEY, templates =>
    unionBy([template], templates, 'id'),
  );
}

export function deleteWorkoutTemplate(queryClient: QueryClient, id: string): void {
  enqueueRequest(queryClient, buildDeleteTemplateRequest(id), [TEMPLATES_QUERY_KEY]);
  queryClient.setQueryData<WorkoutTemplate[]>(TEMPLATES_QUERY_KEY, templates =>
    reject(templates, {id}),
  );
}
