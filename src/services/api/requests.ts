/** Requests typed from the server's OpenAPI file, so a changed endpoint fails to compile. */
import type {AxiosRequestConfig} from 'axios';

import {getErrorStatus} from '../../core/apiError';
import type {ApiClient} from './apiClient';
import type {paths} from './schema.generated';
import type {Schemas} from './schemas';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The generated operations, keyed by endpoint, such as "GET /routes/{route_id}". */
type Operations = {
  [
    Entry in {
      [Path in keyof paths]: {
        [M in Method]: paths[Path][M] extends {responses: unknown}
          ? {endpoint: `${Uppercase<M>} ${Path}`; operation: paths[Path][M]}
          : never;
      }[Method];
    }[keyof paths] as Entry['endpoint']
  ]: Entry['operation'];
};

type Endpoint = keyof Operations;

type JsonContent<Body> = {content: {'application/json': Body}};

type RequestInput<E extends Endpoint> = Omit<Operations[E]['parameters'], 'header' | 'cookie'> &
  (Operations[E] extends {requestBody: JsonContent<infer Body>} ? {body: Body} : {body?: never});

type SuccessResponse<Responses> = Responses[keyof Responses & (200 | 201 | 202 | 204)];

type ResponseBody<E extends Endpoint> =
  SuccessResponse<Operations[E]['responses']> extends JsonContent<infer Body> ? Body : void;

/** Plain data, so that it can wait in the request queue across restarts. */
export interface ApiRequest {
  method: string;
  url: string;
  params?: unknown;
  data?: unknown;
}

export type Page<Item> = Omit<Schemas['PersonPage'], 'items'> & {items: Item[]};
/** Null for the first page. */
export type PageCursor = string | null;

export function buildRequest<E extends Endpoint>(endpoint: E, input: RequestInput<E>): ApiRequest {
  const {path, query, body} = input as {
    path?: Record<string, string>;
    query?: unknown;
    body?: unknown;
  };
  const [method, template] = endpoint.split(' ') as [string, string];
  const url = template.replace(/\{(\w+)\}/g, (_, name) => encodeURIComponent(path![name]!));
  return {method, url, params: query, data: body};
}

export async function sendRequest<E extends Endpoint>(
  api: ApiClient,
  endpoint: E,
  input: RequestInput<E>,
  config?: AxiosRequestConfig,
): Promise<ResponseBody<E>> {
  return (await api.request({...buildRequest(endpoint, input), ...config})).data;
}

/** Null for a resource that was deleted or that the user may no longer see. */
export async function resolveNotFoundAsNull<Data>(response: Promise<Data>): Promise<Data | null> {
  try {
    return await response;
  } catch (error) {
    if (getErrorStatus(error) === 404) {
      return null;
    }
    throw error;
  }
}
