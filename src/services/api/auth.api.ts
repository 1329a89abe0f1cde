import type {ApiClient} from './apiClient';
import {sendRequest} from './requests';
import type {Schemas} from './schemas';

export type Credentials = Schemas['SignInRequest'];
export type Tokens = Schemas['TokenResponse'];

export function registerAccount(api: ApiClient, credentials: Credentials): Promise<Tokens> {
  return sendRequest(api, 'POST /auth/register', {body: credentials});
}

export function createSession(api: ApiClient, credentials: Credentials): Promise<Tokens> {
  return sendRequest(api, 'POST /auth/session', {body: credentials});
}

export function refreshSession(api: ApiClient, body: Schemas['RefreshRequest']): Promise<Tokens> {
  return sendRequest(api, 'POST /auth/refresh', {body});
}

export async function deleteSession(
  api: ApiClient,
  body: Schemas['RefreshRequest'],
): Promise<void> {
  await sendRequest(api, 'POST /auth/sign-out', {body});
}
