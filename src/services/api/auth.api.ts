import type {ApiClient} from './apiClient';
import type {Schemas} from './schemas';

export type Credentials = Schemas['SignInRequest'];
export type Tokens = Schemas['TokenResponse'];

export async function registerAccount(api: ApiClient, credentials: Credentials): Promise<Tokens> {
  return (await api.post<Tokens>('/auth/register', credentials)).data;
}

export async function createSession(api: ApiClient, credentials: Credentials): Promise<Tokens> {
  return (await api.post<Tokens>('/auth/session', credentials)).data;
}

export async function refreshSession(
  api: ApiClient,
  body: Schemas['RefreshRequest'],
): Promise<Tokens> {
  return (await api.post<Tokens>('/auth/refresh', body)).data;
}

export async function deleteSession(
  api: ApiClient,
  body: Schemas['RefreshRequest'],
): Promise<void> {
  await api.post('/auth/sign-out', body);
}
