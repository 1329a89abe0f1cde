import type {User} from '../../domain/athlete';
import type {ApiClient} from './apiClient';
import {type ApiRequest, buildRequest, sendRequest} from './requests';
import type {Schemas} from './schemas';

export type UserUpdate = Partial<Pick<User, keyof Schemas['UserUpdate']>>;

export function fetchCurrentUser(api: ApiClient): Promise<User> {
  return sendRequest(api, 'GET /me', {});
}

export function buildUserUpdateRequest(update: UserUpdate): ApiRequest {
  return buildRequest('PUT /me', {body: update});
}
