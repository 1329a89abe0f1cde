import type {User, VoiceSettings} from '../../domain/athlete';
import type {ApiClient} from './apiClient';
import {type ApiRequest, buildRequest, sendRequest} from './requests';
import type {Schemas} from './schemas';

export type UserUpdate = Partial<
  Pick<User, Exclude<keyof Schemas['UserUpdate'], 'updatedAt' | 'voiceSettings'>> & {
    voiceSettings: Partial<VoiceSettings>;
  }
>;

export function fetchCurrentUser(api: ApiClient): Promise<User> {
  return sendRequest(api, 'GET /me', {});
}

export function buildUserUpdateRequest(update: UserUpdate, nowMs: number): ApiRequest {
  return buildRequest('PUT /me', {body: {...update, updatedAt: new Date(nowMs).toISOString()}});
}
