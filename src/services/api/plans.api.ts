import type {UseQueryOptions} from '@tanstack/react-query';

import {KEEP_OFFLINE} from '../../core/queryClient';
import type {CatalogPlan, Plan, PlanPreview, TrainingDays} from '../../domain/plans/plan';
import type {ApiClient} from './apiClient';
import type {QueuedRequest} from './requestQueue';
import type {Schemas} from './schemas';

export type PlanRequest = Schemas['CatalogPlanRequest'] | Schemas['PersonalizedPlanRequest'];

export const CURRENT_PLAN_QUERY_KEY = ['plans', 'current'];

export function buildCurrentPlanQuery(api: ApiClient): UseQueryOptions<Plan | null> {
  return {
    queryKey: CURRENT_PLAN_QUERY_KEY,
    queryFn: async () => (await api.get<Plan | null>('/plans/current')).data,
    ...KEEP_OFFLINE,
  };
}

export function buildPlanCatalogQuery(api: ApiClient): UseQueryOptions<CatalogPlan[]> {
  return {
    queryKey: ['plans', 'catalog'],
    queryFn: async () => (await api.get<CatalogPlan[]>('/plans/catalog')).data,
  };
}

export async function previewPlan(api: ApiClient, request: PlanRequest): Promise<PlanPreview> {
  return (await api.post<PlanPreview>('/plans/preview', request)).data;
}

export async function createPlan(api: ApiClient, request: PlanRequest): Promise<Plan> {
  return (await api.post<Plan>('/plans', request)).data;
}

/** Resolves with the new current plan, as the other writes do: there is none. */
export async function closePlan(api: ApiClient, planId: string): Promise<null> {
  await api.delete(`/plans/${planId}`);
  return null;
}

export async function updateTrainingDays(
  api: ApiClient,
  {planId, ...days}: {planId: string} & TrainingDays,
): Promise<Plan> {
  return (await api.put<Plan>(`/plans/${planId}/days`, days)).data;
}

export async function updatePlanSession(
  api: ApiClient,
  {
    planId,
    sessionId,
    ...update
  }: {planId: string; sessionId: string} & Schemas['PlanSessionUpdate'],
): Promise<Plan> {
  return (await api.patch<Plan>(`/plans/${planId}/sessions/${sessionId}`, update)).data;
}

export async function updateWorkoutLink(
  api: ApiClient,
  {
    planId,
    workoutId,
    ...update
  }: {planId: string; workoutId: string} & Schemas['WorkoutLinkUpdate'],
): Promise<Plan> {
  return (await api.put<Plan>(`/plans/${planId}/workouts/${workoutId}`, update)).data;
}

export function buildWeightEntryRequest(
  planId: string,
  {date, weightKg}: Schemas['WeightEntryResponse'],
): QueuedRequest {
  return {method: 'PUT', url: `/plans/${planId}/weights/${date}`, data: {weightKg}};
}
