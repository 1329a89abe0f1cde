import type {Shoe} from '../../domain/shoes';
import type {ApiClient} from './apiClient';
import {type ApiRequest, buildRequest, sendRequest} from './requests';

export function fetchShoes(api: ApiClient): Promise<Shoe[]> {
  return sendRequest(api, 'GET /shoes', {});
}

export function buildSaveShoeRequest({id, ...data}: Shoe): ApiRequest {
  return buildRequest('PUT /shoes/{shoe_id}', {path: {shoe_id: id}, body: data});
}

export function buildDeleteShoeRequest(shoeId: string): ApiRequest {
  return buildRequest('DELETE /shoes/{shoe_id}', {path: {shoe_id: shoeId}});
}
