import type {ApiClient} from './apiClient';
import type {Tokens} from './auth.api';
import type {Schemas} from './schemas';

export type PasswordReset = Schemas['PasswordResetRequest'];
export type PasswordChange = Schemas['PasswordChangeRequest'];

export async function requestResetCode(
  api: ApiClient,
  body: Schemas['ResetCodeRequest'],
): Promise<void> {
  await api.post('/account/reset-code', body);
}

export async function resetPassword(api: ApiClient, body: PasswordReset): Promise<Tokens> {
  return (await api.post<Tokens>('/account/password-reset', body)).data;
}

export async function changePassword(api: ApiClient, body: PasswordChange): Promise<void> {
  await api.post('/account/password-change', body);
}

export async function deleteAccount(
  api: ApiClient,
  body: Schemas['AccountDeletionRequest'],
): Promise<void> {
  await api.post('/account/deletion', body);
}
