import {omit} from 'lodash';

import {enqueueRequest} from '../../src/queries/requestQueue';
import {buildUserUpdateRequest, type UserUpdate} from '../../src/services/api/users.api';
import {buildAthlete, NOW_MS} from '../support/builders';
import {flushPromises} from '../support/flushPromises';
import {HttpError} from '../support/InMemoryServer';
import type {TestPhone} from '../support/testPhone';

export const SECOND_USER_ID = '00000000-0000-4000-8000-000000000002';

export function buildFieldError(field: string, code: string) {
  return new HttpError(422, 'invalid_request', [{field, code, message: ''}]);
}

/** Lets the phone meet a 401 that a refresh cannot resolve. */
export async function revokeSession(phone: TestPhone) {
  const restoreFunctions = ['GET /me', 'POST /auth/refresh'].map(endpoint =>
    phone.server.failEndpoint(endpoint, new HttpError(401)),
  );
  await Promise.allSettled([phone.services.api.get('/me')]);
  await phone.runtime.loadServices();
  restoreFunctions.forEach(restoreHandler => restoreHandler());
}

export async function signOut({runtime}: TestPhone) {
  await runtime.auth.signOut();
  await runtime.loadServices();
  await flushPromises();
}

/** Signs out, goes online, and signs in to an account that has no workouts on the server. */
export async function switchAccount(phone: TestPhone, userId: string) {
  await signOut(phone);
  phone.server.user = buildAthlete({id: userId});
  phone.server.workouts.clear();
  phone.adapters.networkStatus.setOnline(true);
  await phone.signIn();
}

export function getRuntimeStatus({runtime}: TestPhone) {
  return runtime.store.getState().status;
}

export async function enqueueUserUpdate({services}: TestPhone, update: UserUpdate) {
  enqueueRequest(services.queryClient, buildUserUpdateRequest(update, NOW_MS), []);
  await flushPromises();
}

export function listUserUpdates({server}: TestPhone) {
  return server.listRequests('PUT /me').map(request => omit(request.body, 'updatedAt'));
}
