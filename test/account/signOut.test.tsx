import {act, screen, waitFor} from '@testing-library/react-native';

import {buildWithdrawalRequests} from '../../src/services/auth/unsentChanges';
import {storeSession} from '../../src/services/live/sessionStorage';
import {NOW_MS} from '../support/builders';
import {HttpError, NetworkError} from '../support/InMemoryServer';
import {pressControl, renderApp} from '../support/renderApp';
import {startPhone, type TestPhone} from '../support/testPhone';
import {buildFieldError, getRuntimeStatus, signOut} from './sessionSupport';

async function signOutWithChanges({runtime, services}: TestPhone) {
  await runtime.auth.signOut(await buildWithdrawalRequests(services.database, NOW_MS));
}

async function reconnectAfterRestart(phone: TestPhone) {
  await phone.restartApp();
  phone.adapters.networkStatus.setOnline(true);
  await waitFor(() => expect(phone.server.listRequests('POST /auth/sign-out')).toHaveLength(1));
}

describe('an offline sign-out', () => {
  let phone: TestPhone;
  let workoutId: string;

  beforeEach(async () => {
    phone = await startPhone();
    workoutId = await phone.createWorkout({privacy: 'public'});
    phone.adapters.networkStatus.setOnline(false);
  });

  it('revokes its token once online', async () => {
    await signOut(phone);

    await reconnectAfterRestart(phone);

    expect(phone.server.requests.at(-1).body).toEqual({refreshToken: 'refresh-token'});
  });

  it('sends a deletion first', async () => {
    await phone.services.workouts.deleteWorkout(workoutId);
    await signOutWithChanges(phone);

    await reconnectAfterRestart(phone);

    expect(phone.server.workouts.size).toBe(0);
  });

  it('sends a change to private first', async () => {
    await phone.services.workouts.updateWorkout(workoutId, {privacy: 'private'});
    await signOutWithChanges(phone);

    await reconnectAfterRestart(phone);

    expect(phone.server.workouts.get(workoutId).privacy).toBe('private');
  });

  it('ends the live link of a run that was saved offline', async () => {
    phone.server.setHandler('DELETE /live-sessions/:sessionId', () => null);
    const session = {id: 'session-1', workoutId: await phone.createWorkout(), viewerUrl: ''};
    await storeSession(phone.services.database, session);
    await signOutWithChanges(phone);

    await reconnectAfterRestart(phone);

    expect(phone.server.listRequests('DELETE /live-sessions/session-1')).toHaveLength(1);
  });

  it('warns that a deleted workout is still visible', async () => {
    await phone.services.workouts.deleteWorkout(workoutId);
    await renderApp(phone);

    await pressControl('Account');
    await pressControl('Sign out');

    expect(await screen.findByText(/Others still see a workout you deleted/)).toBeOnTheScreen();
  });
});

it('erases the data of an account that was deleted on another phone', async () => {
  const phone = await startPhone();
  await phone.createWorkout();
  phone.server.workouts.clear();
  await renderApp(phone);
  const restoreFunctions = ['GET /me', 'POST /auth/refresh'].map(endpoint =>
    phone.server.failEndpoint(endpoint, new HttpError(401, 'account_deleted')),
  );

  await act(() => Promise.allSettled([phone.services.api.get('/me')]));

  expect(await screen.findByText(/^This account was deleted/)).toBeOnTheScreen();
  expect(screen.queryByText(/will be waiting/)).toBeNull();
  screen.unmount();
  restoreFunctions.forEach(restoreHandler => restoreHandler());
  await phone.signIn();
  expect(await phone.listWorkouts()).toEqual([]);
});

it('signs in when the retry of a sign-up finds its own account', async () => {
  const phone = await startPhone({isSignedIn: false});
  const credentials = {email: 'ada@example.com', password: 'correct horse'};
  phone.server.failEndpoint('POST /auth/register', new NetworkError());
  await Promise.allSettled([phone.runtime.auth.createAccount(credentials)]);
  phone.server.failEndpoint('POST /auth/register', buildFieldError('email', 'email_taken'));

  await phone.runtime.auth.createAccount(credentials);

  await phone.runtime.loadServices();
  expect(getRuntimeStatus(phone)).toBe('signedIn');
});
