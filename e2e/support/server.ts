import {execFile} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {promisify} from 'node:util';

import axios, {type AxiosInstance} from 'axios';

import {encodeTrack, type Track} from '../../src/domain/track/trackPoint';
import type {WorkoutFields} from '../../src/domain/workout';
import type {Credentials, Tokens} from '../../src/services/api/auth.api';
import type {UserUpdate} from '../../src/services/api/users.api';
import {buildWorkoutFields} from '../../test/support/builders';
import {API_URL, SERVER_ENVIRONMENT, TIME_ZONE} from './environment';
import {waitForCode} from './mailbox';

export interface Account extends Credentials {
  id: string;
  tokens: Tokens;
  /** Calls the real server as this account. */
  api: AxiosInstance;
}

async function openSession(url: string, {email, password}: Credentials): Promise<Account> {
  const {data: tokens} = await axios.post(`${API_URL}${url}`, {email, password});
  const api = axios.create({
    baseURL: API_URL,
    headers: {Authorization: `Bearer ${tokens.accessToken}`},
  });
  return {id: (await api.get('/me')).data.id, email, password, tokens, api};
}

export function signInAccount(credentials: Credentials) {
  return openSession('/auth/session', credentials);
}

export function buildCredentials() {
  return {email: `${randomUUID()}@example.com`, password: 'correct horse'};
}

/** A new account with a complete profile and a confirmed address. */
export async function createAccount(profile: UserUpdate = {}) {
  const account = await createUnconfirmedAccount(profile);
  const code = await waitForCode(account.email, 'Confirm');
  await account.api.post('/account/email-confirmation', {email: account.email, code});
  return account;
}

export async function createUnconfirmedAccount(profile: UserUpdate = {}) {
  const account = await openSession('/auth/register', buildCredentials());
  await account.api.put('/me', {
    displayName: 'Ada Runner',
    birthYear: 1992,
    sex: 'female',
    weightKg: 60,
    heightCm: 170,
    timeZone: TIME_ZONE,
    ...profile,
  });
  return account;
}

/** Stores a workout as another phone would, and returns its id. */
export async function uploadWorkout(
  account: Account,
  overrides: Partial<WorkoutFields> = {},
  track?: Track,
) {
  const mutation = {
    kind: 'create',
    mutationId: randomUUID(),
    workoutId: randomUUID(),
    updatedAt: new Date().toISOString(),
    workout: buildWorkoutFields({
      startAt: new Date(Date.now() - 3_600_000).toISOString(),
      ...overrides,
    }),
    track: track ? encodeTrack(track) : null,
  };
  const response = await account.api.post('/workouts/sync', {mutations: [mutation]});
  return response.data.results[0].workout.id as string;
}

/** Runs a command of the server's Poetry environment against the flows' database. */
export async function runServerCommand(...args: string[]) {
  const env = {...process.env, ...SERVER_ENVIRONMENT};
  return (await promisify(execFile)('poetry', ['-C', 'server', 'run', ...args], {env})).stdout;
}
