import type {WorkoutTemplate} from '../../domain/steps/step';
import type {ApiClient} from './apiClient';
import {type ApiRequest, buildRequest, sendRequest} from './requests';

export function fetchWorkoutTemplates(api: ApiClient): Promise<WorkoutTemplate[]> {
  return sendRequest(api, 'GET /workout-templates', {});
}

export function buildSaveTemplateRequest({id, ...body}: WorkoutTemplate): ApiRequest {
  return buildRequest('PUT /workout-templates/{template_id}', {path: {template_id: id}, body});
}

export function buildDeleteTemplateRequest(id: string): ApiRequest {
  return buildRequest('DELETE /workout-templates/{template_id}', {path: {template_id: id}});
}
