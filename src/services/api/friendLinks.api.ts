import type {Person} from '../../domain/community';
import type {ApiClient} from './apiClient';
import {resolveNotFoundAsNull, sendRequest} from './requests';

/** Returns the URL. It stays the same until it is revoked. */
export async function createFriendLink(api: ApiClient): Promise<string> {
  return (await sendRequest(api, 'PUT /me/friend-link', {})).url;
}

export function revokeFriendLink(api: ApiClient): Promise<void> {
  return sendRequest(api, 'DELETE /me/friend-link', {});
}

export function fetchInviter(api: ApiClient, inviteToken: string): Promise<Person | null> {
  return resolveNotFoundAsNull(
    sendRequest(api, 'GET /friend-links/{invite_token}', {path: {invite_token: inviteToken}}),
  );
}
