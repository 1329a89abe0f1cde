import {type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig} from 'axios';
import {v4 as generateUuid} from 'uuid';

import type {User} from '../../src/domain/athlete';
import type {Schemas} from '../../src/services/api/schemas';
import {buildAthlete} from './builders';
import {registerAuthHandlers} from './handlers/authHandlers';
import {registerCommunityHandlers} from './handlers/communityHandlers';
import {registerConnectionHandlers} from './handlers/connectionHandlers';
import {registerEmptyHandlers} from './handlers/emptyHandlers';
import {registerPremiumHandlers} from './handlers/premiumHandlers';
import {registerTemplateHandlers} from './handlers/templateHandlers';
import {registerWorkoutHandlers} from './handlers/workoutHandlers';

interface ServerRequest {
  /** For example "GET /me". */
  endpoint: string;
  /** The values of the `:name` segments of the handler's pattern. */
  pathParams: Record<string, string>;
  params: InternalAxiosRequestConfig['params'];
  body: InternalAxiosRequestConfig['data'];
  authorization: unknown;
  clientTime: unknown;
}

type Handler = (request: ServerRequest) => unknown;

/** Thrown by a handler to refuse a request. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code = 'error',
    readonly fieldErrors: Schemas['FieldError'][] = [],
  ) {
    super(code);
  }
}

/** Thrown by a handler to lose the response. */
export class NetworkError extends AxiosError {}

/** An axios adapter that returns the API's shapes and holds no business rules. */
export class InMemoryServer {
  readonly requests: ServerRequest[] = [];
  readonly workouts = new Map<string, Schemas['WorkoutResponse']>();
  readonly tracks = new Map<string, Schemas['Track']>();
  readonly tombstones = new Map<string, Schemas['Tombstone']>();
  syncEpoch = 'epoch-1';
  revision = 0;
  private readonly handlers = new Map<string, Handler>();

  constructor(public user: User = buildAthlete()) {
    registerAuthHandlers(this);
    registerCommunityHandlers(this);
    registerConnectionHandlers(this);
    registerEmptyHandlers(this);
    registerPremiumHandlers(this);
    registerTemplateHandlers(this);
    registerWorkoutHandlers(this);
  }

  /** `pattern` is like "GET /workouts/:workoutId/track". Returns the handler that it replaces. */
  setHandler(pattern: string, handler: Handler): Handler {
    const previousHandler = this.handlers.get(pattern);
    this.handlers.set(pattern, handler);
    return previousHandler;
  }

  /** Returns the function that restores the endpoint's previous handler. */
  failEndpoint(pattern: string, error: Error) {
    const previousHandler = this.setHandler(pattern, () => {
      throw error;
    });
    return () => this.setHandler(pattern, previousHandler);
  }

  /** Stores a workout as if another phone had uploaded it. */
  addWorkout(fields: Schemas['WorkoutFields']) {
    const id = generateUuid();
    const hasTrack = fields.summaryPolyline !== null;
    const revision = ++this.revision;
    this.workouts.set(id, {
      ...fields,
      id,
      revision,
      updatedAt: fields.startAt,
      baseUpdatedAt: fields.startAt,
      editedAt: {},
      hasTrack,
      trackVersion: 0,
      suggestedTrim: null,
    });
  }

  listRequests(endpoint: string): ServerRequest[] {
    return this.requests.filter(request => request.endpoint === endpoint);
  }

  readonly adapter: AxiosAdapter = async config => {
    const response = {status: 200, statusText: '', headers: {}, config};
    try {
      return {...response, data: JSON.stringify(await this.handleRequest(config))};
    } catch (error) {
      if (!(error instanceof HttpError)) {
        throw error;
      }
      const {status, code, fieldErrors} = error;
      throw new AxiosError(code, undefined, config, null, {
        ...response,
        status,
        data: {code, message: code, fieldErrors},
      });
    }
  };

  private handleRequest({method, url, params, data, headers}: InternalAxiosRequestConfig): unknown {
    const endpoint = `${method.toUpperCase()} ${url}`;
    const body = typeof data === 'string' ? JSON.parse(data) : data;
    const patterns = this.handlers.has(endpoint) ? [endpoint] : this.handlers.keys();
    for (const pattern of patterns) {
      const match = new RegExp(`^${pattern.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(endpoint);
      if (match) {
        const request = {
          endpoint,
          pathParams: {...match.groups},
          params,
          body,
          authorization: headers.Authorization,
          clientTime: headers['Client-Time'],
        };
        this.requests.push(request);
        return this.handlers.get(pattern)(request);
      }
    }
    throw new HttpError(404, 'not_found');
  }
}
