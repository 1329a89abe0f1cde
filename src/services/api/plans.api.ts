import type {CatalogPlan, Plan, PlanPreview, TrainingDays} from '../../domain/plans/plan';
import type {ApiClient} from './apiClient';
import {type ApiRequest, buildRequest, sendRequest} from './requests';
import type {Schemas} from './schemas';

export type PlanRequest = Schemas['CatalogPlanRequest'] | Schemas['PersonalizedPlanRequest'];

export function fetchCurrentPlan(api: ApiClient): Promise<Plan | null> {
  return sendRequest(api, 'GET /plans/current', {});
}

export function fetchPlanCatalog(api: ApiClient): Promise<CatalogPlan[]> {
  return sendRequest(api, 'GET /plans/catalog', {});
}

export function previewPlan(api: ApiClient, request: PlanRequest): Promise<PlanPreview> {
  return sendRequest(api, 'POST /plans/preview', {body: request});
}

export function createPlan(api: ApiClient, request: PlanRequest): Promise<Plan> {
  return sendRequest(api, 'POST /plans', {body: request});
}

/** Resolves with the new current plan, as the other writes do: there is none. */
export async function closePlan(api: ApiClient, planId: string): Promise<null> {
  await sendRequest(api, 'DELETE /plans/{plan_id}', {path: {plan_id: planId}});
  return null;
}

export function updateTrainingDays(
  api: ApiClient,
  {planId, ...days}: {planId: string} & TrainingDays,
): Promise<Plan> {
  return sendRequest(api, 'PUT /plans/{plan_id}/days', {path: {plan_id: planId}, body: days});
}

export function updatePlanSession(
  api: ApiClient,
  {
    planId,
    sessionId,
    ...update
  }: {planId: string; sessionId: string} & Schemas['PlanSessionUpdate'],
): Promise<Plan> {
  return sendRequest(api, 'PATCH /plans/{plan_id}/sessions/{session_id}', {
    path: {plan_id: planId, session_id: sessionId},
    body: update,
  });
}

export function updateWorkoutLink(
  api: ApiClient,
  {
    planId,
    workoutId,
    ...update
  }: {planId: string; workoutId: string} & Schemas['WorkoutLinkUpdate'],
): Promise<Plan> {
  return sendRequest(api, 'PUT /plans/{plan_id}/workouts/{workout_id}', {
    path: {plan_id: planId, workout_id: workoutId},
    body: update,
  });
}

export function buildWeightEntryRequest(
  planId: string,
  {date, weightKg}: Schemas['WeightEntryResponse'],
): ApiRequest {
  return buildRequest('PUT /plans/{plan_id}/weights/{entry_date}', {
    path: {plan_id: planId, entry_date: date},
    body: {weightKg},
  });
}
