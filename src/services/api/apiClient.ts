import axios, {type AxiosInstance} from 'axios';

import {getErrorStatus} from '../../core/apiError';
import type {Clock} from '../../platform/clock';
import type {ApiTransport} from '../../platform/network';

const REQUEST_TIMEOUT_MS = 20_000;

export type ApiClient = AxiosInstance;

export interface AccessTokenSource {
  getAccessToken(): string | null;
  /** Null when the server refuses the refresh token. */
  refreshAccessToken(): Promise<string | null>;
}

export function createPublicApiClient(transport: ApiTransport): ApiClient {
  return axios.create({...transport, timeout: REQUEST_TIMEOUT_MS});
}

/** The server corrects the times of edits by the error of this phone's clock. */
export function addClientTime(client: ApiClient, clock: Clock): void {
  client.interceptors.request.use(config => {
    config.headers.set('Client-Time', new Date(clock.getTimeMs()).toISOString());
    return config;
  });
}

/** Sends the bearer token. After a 401 it refreshes the token and repeats the request once. */
export function createApiClient(
  transport: ApiTransport,
  tokens: AccessTokenSource,
  clock: Clock,
): ApiClient {
  const client = createPublicApiClient(transport);
  const retryClient = createPublicApiClient(transport);

  addClientTime(client, clock);
  addClientTime(retryClient, clock);
  client.interceptors.request.use(config => {
    config.headers.setAuthorization(`Bearer ${tokens.getAccessToken()}`);
    return config;
  });
  client.interceptors.response.use(undefined, async error => {
    const accessToken = getErrorStatus(error) === 401 ? await tokens.refreshAccessToken() : null;
    if (accessToken === null) {
      throw error;
    }
    error.config.headers.setAuthorization(`Bearer ${accessToken}`);
    return retryClient.request(error.config);
  });
  return client;
}
