import type {Person, PersonProfile} from '../../domain/community';
import type {ApiClient} from './apiClient';
import {
  type ApiRequest,
  buildRequest,
  type Page,
  type PageCursor,
  resolveNotFoundAsNull,
  sendRequest,
} from './requests';
import type {Schemas} from './schemas';

export type RelatedPeopleList =
  {kind: 'followers' | 'followees'; personId: string} | {kind: 'likes'; workoutId: string};
export type PeopleList =
  RelatedPeopleList | {kind: 'suggestions' | 'blocked'} | {kind: 'search'; text: string};

export function fetchPeople(
  api: ApiClient,
  list: PeopleList,
  cursor: PageCursor,
): Promise<Page<Person>> {
  switch (list.kind) {
    case 'followers':
    case 'followees':
      return sendRequest(api, `GET /people/{person_id}/${list.kind}`, {
        path: {person_id: list.personId},
        query: {cursor},
      });
    case 'likes':
      return sendRequest(api, 'GET /shared-workouts/{workout_id}/likes', {
        path: {workout_id: list.workoutId},
        query: {cursor},
      });
    case 'suggestions':
      return sendRequest(api, 'GET /people/suggestions', {});
    case 'blocked':
      return sendRequest(api, 'GET /me/blocks', {query: {cursor}});
    case 'search':
      return sendRequest(api, 'GET /people/search', {
        query: {cursor: cursor ?? undefined, text: list.text},
      });
  }
}

export function fetchProfile(api: ApiClient, personId: string): Promise<PersonProfile | null> {
  return resolveNotFoundAsNull(
    sendRequest(api, 'GET /people/{person_id}', {path: {person_id: personId}}),
  );
}

export function buildFollowRequest(personId: string, isFollowee: boolean): ApiRequest {
  return buildRequest(`${isFollowee ? 'PUT' : 'DELETE'} /me/followees/{person_id}`, {
    path: {person_id: personId},
  });
}

export async function removeFollower(api: ApiClient, personId: string): Promise<void> {
  await sendRequest(api, 'DELETE /me/followers/{person_id}', {path: {person_id: personId}});
}

export async function blockPerson(api: ApiClient, personId: string): Promise<void> {
  await sendRequest(api, 'PUT /me/blocks/{person_id}', {path: {person_id: personId}});
}

export async function unblockPerson(api: ApiClient, personId: string): Promise<void> {
  await sendRequest(api, 'DELETE /me/blocks/{person_id}', {path: {person_id: personId}});
}

export async function sendReport(api: ApiClient, report: Schemas['ReportCreate']): Promise<void> {
  await sendRequest(api, 'POST /reports', {body: report});
}
