import type {ApiClient} from './apiClient';
import type {QueuedRequest} from './requestQueue';
import type {Schemas} from './schemas';

export type LiveSession = Schemas['LiveSessionResponse'];

export async function startLiveSession(
  api: ApiClient,
  body: Schemas['LiveSessionRequest'],
): Promise<LiveSession> {
  return (await api.post<LiveSession>('/live-sessions', body)).data;
}

export function buildEndLiveSessionRequest(sessionId: string): QueuedRequest {
  return {method: 'DELETE', url: `/live-sessions/${sessionId}`};
}
