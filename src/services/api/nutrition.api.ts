import type {NutritionDay} from '../../domain/connections/nutrition';
import type {ApiClient} from './apiClient';
import {type ApiRequest, buildRequest, sendRequest} from './requests';

export function fetchNutritionDays(api: ApiClient): Promise<NutritionDay[]> {
  return sendRequest(api, 'GET /nutrition/days', {});
}

export function buildNutritionRequest(days: NutritionDay[]): ApiRequest {
  return buildRequest('PUT /nutrition/days', {body: {days}});
}
