import type {Challenge, ChallengeRules, Standing} from '../../domain/challenges';
import type {ApiClient} from './apiClient';
import {type Page, type PageCursor, resolveNotFoundAsNull, sendRequest} from './requests';

export function fetchChallenges(api: ApiClient): Promise<Challenge[]> {
  return sendRequest(api, 'GET /challenges', {});
}

export function fetchChallenge(api: ApiClient, challengeId: string): Promise<Challenge | null> {
  return resolveNotFoundAsNull(
    sendRequest(api, 'GET /challenges/{challenge_id}', {path: {challenge_id: challengeId}}),
  );
}

export function fetchLinkedChallenge(
  api: ApiClient,
  inviteToken: string,
): Promise<Challenge | null> {
  return resolveNotFoundAsNull(
    sendRequest(api, 'GET /challenge-links/{invite_token}', {path: {invite_token: inviteToken}}),
  );
}

export function fetchStandings(
  api: ApiClient,
  challengeId: string,
  cursor: PageCursor,
): Promise<Page<Standing>> {
  return sendRequest(api, 'GET /challenges/{challenge_id}/standings', {
    path: {challenge_id: challengeId},
    query: {cursor: cursor ?? undefined},
  });
}

export function createChallenge(api: ApiClient, rules: ChallengeRules): Promise<void> {
  return sendRequest(api, 'POST /challenges', {body: rules});
}

export function deleteChallenge(api: ApiClient, challengeId: string): Promise<void> {
  return sendRequest(api, 'DELETE /challenges/{challenge_id}', {path: {challenge_id: challengeId}});
}

/** Without an `inviteToken`, the user must have been invited. */
export function joinChallenge(
  api: ApiClient,
  challengeId: string,
  inviteToken?: string,
): Promise<void> {
  return inviteToken
    ? sendRequest(api, 'PUT /challenge-links/{invite_token}/membership', {
        path: {invite_token: inviteToken},
      })
    : sendRequest(api, 'PUT /challenges/{challenge_id}/membership', {
        path: {challenge_id: challengeId},
      });
}

export function inviteMember(api: ApiClient, challengeId: string, personId: string): Promise<void> {
  return sendRequest(api, 'PUT /challenges/{challenge_id}/members/{person_id}', {
    path: {challenge_id: challengeId, person_id: personId},
  });
}

export function removeMember(api: ApiClient, challengeId: string, personId: string): Promise<void> {
  return sendRequest(api, 'DELETE /challenges/{challenge_id}/members/{person_id}', {
    path: {challenge_id: challengeId, person_id: personId},
  });
}

export function setLinkEnabled(
  api: ApiClient,
  challengeId: string,
  isEnabled: boolean,
): Promise<void> {
  return sendRequest(api, `${isEnabled ? 'PUT' : 'DELETE'} /challenges/{challenge_id}/link`, {
    path: {challenge_id: challengeId},
  });
}
