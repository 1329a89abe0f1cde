/** Changes that fit a running plan to the user's life. Each resolves with the whole plan. */
import type {Plan} from '../../domain/plans/plan';
import type {ApiClient} from './apiClient';
import {sendRequest} from './requests';
import type {Schemas} from './schemas';

interface PlanKey {
  planId: string;
}

interface DateKey extends PlanKey {
  date: string;
}

export function addBreak(
  api: ApiClient,
  {planId, ...body}: PlanKey & Schemas['BreakCreate'],
): Promise<Plan> {
  return sendRequest(api, 'POST /plans/{plan_id}/breaks', {path: {plan_id: planId}, body});
}

export function removeBreak(api: ApiClient, {planId, date}: DateKey): Promise<Plan> {
  return sendRequest(api, 'DELETE /plans/{plan_id}/breaks/{first_date}', {
    path: {plan_id: planId, first_date: date},
  });
}

export function answerReturnOffer(
  api: ApiClient,
  {planId, ...body}: PlanKey & Schemas['ReturnDecision'],
): Promise<Plan> {
  return sendRequest(api, 'PUT /plans/{plan_id}/return', {path: {plan_id: planId}, body});
}

export function repeatWeek(
  api: ApiClient,
  {planId, ...body}: PlanKey & Schemas['WeekRepeat'],
): Promise<Plan> {
  return sendRequest(api, 'PUT /plans/{plan_id}/repeated-week', {path: {plan_id: planId}, body});
}

export function updateTargetDate(
  api: ApiClient,
  {planId, ...body}: PlanKey & Schemas['TargetDateUpdate'],
): Promise<Plan> {
  return sendRequest(api, 'PUT /plans/{plan_id}/target-date', {path: {plan_id: planId}, body});
}

export function putTuneUp(
  api: ApiClient,
  {planId, date, ...body}: DateKey & Schemas['TuneUpUpdate'],
): Promise<Plan> {
  return sendRequest(api, 'PUT /plans/{plan_id}/tune-ups/{session_date}', {
    path: {plan_id: planId, session_date: date},
    body,
  });
}

export function removeTuneUp(api: ApiClient, {planId, date}: DateKey): Promise<Plan> {
  return sendRequest(api, 'DELETE /plans/{plan_id}/tune-ups/{session_date}', {
    path: {plan_id: planId, session_date: date},
  });
}

export function putCustomSession(
  api: ApiClient,
  {planId, date, ...body}: DateKey & Schemas['CustomSessionUpdate'],
): Promise<Plan> {
  return sendRequest(api, 'PUT /plans/{plan_id}/custom-sessions/{session_date}', {
    path: {plan_id: planId, session_date: date},
    body,
  });
}

export function removeCustomSession(api: ApiClient, {planId, date}: DateKey): Promise<Plan> {
  return sendRequest(api, 'DELETE /plans/{plan_id}/custom-sessions/{session_date}', {
    path: {plan_id: planId, session_date: date},
  });
}
