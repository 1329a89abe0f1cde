import type {User} from '../../domain/athlete';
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

export async function requestConfirmationCode(api: ApiClient, email: string): Promise<void> {
  await sendRequest(api, 'POST /account/confirmation-code', {body: {email}});
}

export async function requestEmailChange(
  api: ApiClient,
  body: Schemas['EmailChangeRequest'],
): Promise<void> {
  await sendRequest(api, 'POST /account/email-change', {body});
}

export function confirmEmail(
  api: ApiClient,
  body: Schemas['EmailConfirmationRequest'],
): Promise<User> {
  return sendRequest(api, 'POST /account/email-confirmation', {body});
}

export async function requestClaimCode(api: ApiClient, email: string): Promise<void> {
  await sendRequest(api, 'POST /account/claim-code', {body: {email}});
}

export function claimEmail(api: ApiClient, body: PasswordReset): Promise<Tokens> {
  return sendRequest(api, 'POST /account/claim', {body});
}
