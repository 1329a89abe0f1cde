import type {ApiClient} from './apiClient';
import {type ApiRequest, buildRequest, sendRequest} from './requests';
import type {Schemas} from './schemas';

export type LiveSession = Schemas['LiveSessionResponse'];

export function startLiveSession(
  api: ApiClient,
  body: Schemas['LiveSessionRequest'],
): Promise<LiveSession> {
  return sendRequest(api, 'POST /live-sessions', {body});
}

export function buildEndLiveSessionRequest(sessionId: string): ApiRequest {
  return buildRequest('DELETE /live-sessions/{session_id}', {path: {session_id: sessionId}});
}

export function buildFinishLiveSessionRequest(sessionId: string): ApiRequest {
  return buildRequest('POST /live-sessions/{session_id}/finish', {path: {session_id: sessionId}});
}
