import type {Person, PersonProfile} from '../../domain/community';
import type {ApiClient} from './apiClient';
import {fetchOrNull, fetchPage, type Page, type PageCursor} from './fetching';
import type {QueuedRequest} from './requestQueue';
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
      return fetchPage(api, `/people/${list.personId}/${list.kind}`, {cursor});
    case 'likes':
      return fetchPage(api, `/shared-workouts/${list.workoutId}/likes`, {cursor});
    case 'suggestions':
      return fetchPage(api, '/people/suggestions', {cursor});
    case 'blocked':
      return fetchPage(api, '/me/blocks', {cursor});
    case 'search':
      return fetchPage(api, '/people/search', {cursor, text: list.text});
  }
}

export function fetchProfile(api: ApiClient, personId: string): Promise<PersonProfile | null> {
  return fetchOrNull(api, `/people/${personId}`);
}

export function buildFollowRequest(personId: string, isFollowee: boolean): QueuedRequest {
  return {method: isFollowee ? 'PUT' : 'DELETE', url: `/me/followees/${personId}`};
}

export async function removeFollower(api: ApiClient, personId: string): Promise<void> {
  await api.delete(`/me/followers/${personId}`);
}

export async function blockPerson(api: ApiClient, personId: string): Promise<void> {
  await api.put(`/me/blocks/${personId}`);
}

export async function unblockPerson(api: ApiClient, personId: string): Promise<void> {
  await api.delete(`/me/blocks/${personId}`);
}

export async function sendReport(api: ApiClient, report: Schemas['ReportCreate']): Promise<void> {
  await api.post('/reports', report);
}
