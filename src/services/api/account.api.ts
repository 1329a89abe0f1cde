import type {ApiClient} from './apiClient';
import type {Tokens} from './auth.api';
import {sendRequest} from './requests';
import type {Schemas} from './schemas';

export type PasswordReset = Schemas['PasswordResetRequest'];
export type PasswordChange = Schemas['PasswordChangeRequest'];

export async function requestResetCode(
  api: ApiClient,
  body: Schemas['ResetCodeRequest'],
): Promise<void> {
  await sendRequest(api, 'POST /account/reset-code', {body});
}

export function resetPassword(api: ApiClient, body: PasswordReset): Promise<Tokens> {
  return sendRequest(api, 'POST /account/password-reset', {body});
}

export async function changePassword(api: ApiClient, body: PasswordChange): Promise<void> {
  await sendRequest(api, 'POST /account/password-change', {body});
}

export async function deleteAccount(
  api: ApiClient,
  body: Schemas['AccountDeletionRequest'],
): Promise<void> {
  await sendRequest(api, 'POST /account/deletion', {body});
}
