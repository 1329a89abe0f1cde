import {HttpError, NetworkError} from '../support/InMemoryServer';
import {startPhone} from '../support/testPhone';
import {getRuntimeStatus, SECOND_USER_ID, signOut, switchAccount} from './sessionSupport';

async function startPhoneWithExpiredAccessToken() {
  const phone = await startPhone();
  const expiredAuthorization = `Bearer ${phone.services.tokens.getAccessToken()}`;
  phone.server.setHandler('GET /me', ({authorization}) => {
    if (authorization === expiredAuthorization) {
      throw new HttpError(401);
    }
    return phone.server.user;
  });
  return phone;
}

it('refreshes an expired access token and repeats the request', async () => {
  const {services} = await startPhoneWithExpiredAccessToken();

  const response = await services.api.get('/me');

  expect(response.data.email).toBe('ada@example.com');
});

it('refreshes once for parallel 401 responses', async () => {
  const {server, services} = await startPhoneWithExpiredAccessToken();

  await Promise.all([1, 2, 3].map(() => services.api.get('/me')));

  expect(server.listRequests('POST /auth/refresh')).toHaveLength(1);
});

it('uses the refreshed token after a restart', async () => {
  const phone = await startPhoneWithExpiredAccessToken();
  await phone.services.api.get('/me');

  await phone.restartApp();
  await phone.services.api.get('/me');

  expect(phone.server.listRequests('POST /auth/refresh')).toHaveLength(1);
});

it.each([
  ['a lost response', new NetworkError()],
  ['a 503', new HttpError(503)],
])('stays signed in when the refresh fails with %s', async (_, error) => {
  const phone = await startPhoneWithExpiredAccessToken();
  phone.server.failEndpoint('POST /auth/refresh', error);

  await expect(phone.services.api.get('/me')).rejects.toThrow();
  await phone.runtime.loadServices();

  expect(getRuntimeStatus(phone)).toBe('signedIn');
});

it('revokes the refresh token at sign-out', async () => {
  const phone = await startPhone();

  await signOut(phone);

  expect(phone.server.listRequests('POST /auth/sign-out')).toMatchObject([
    {body: {refreshToken: 'refresh-token'}},
  ]);
});

it('stays signed out after an offline sign-out and a restart', async () => {
  const phone = await startPhone();
  phone.adapters.networkStatus.setOnline(false);
  await signOut(phone);

  await phone.restartApp();

  expect(getRuntimeStatus(phone)).toBe('signedOut');
});

it("gives the previous account's services no token of the next account", async () => {
  const phone = await startPhone();
  const {tokens} = phone.services;

  await switchAccount(phone, SECOND_USER_ID);

  expect(tokens.getAccessToken()).toBeNull();
  expect(await tokens.refreshAccessToken()).toBeNull();
});
