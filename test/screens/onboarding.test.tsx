import {act, screen} from '@testing-library/react-native';

import {buildPermissionState} from '../../dev/fakes/FakePermissions';
import {HttpError} from '../support/InMemoryServer';
import {pressControl, renderApp, typeText} from '../support/renderApp';
import {startPhone} from '../support/testPhone';

describe('Welcome', () => {
  async function openWelcome() {
    const phone = await startPhone({isSignedIn: false});
    await renderApp(phone);
    await typeText('Email', 'ada@example.com');
    await typeText('Password', 'correct horse');
    return phone;
  }

  it('says when the credentials are wrong', async () => {
    const {server} = await openWelcome();
    server.failEndpoint('POST /auth/session', new HttpError(401, 'invalid_credentials'));

    await pressControl('Sign in');

    expect(await screen.findByText('That email and password do not match.')).toBeVisible();
  });

  it('says when the server cannot be reached', async () => {
    const {adapters} = await openWelcome();
    act(() => adapters.networkStatus.setOnline(false));

    await pressControl('Sign in');

    expect(await screen.findByText(/cannot reach Waypace/)).toBeVisible();
  });

  it('shows a 422 under its field', async () => {
    const {server} = await openWelcome();
    server.failEndpoint(
      'POST /auth/register',
      new HttpError(422, 'invalid_request', [{field: 'email', code: 'email_taken', message: ''}]),
    );
    await pressControl('Create an account');
    await typeText('Password', 'correct horse');

    await pressControl('Create account');

    expect(await screen.findByText(/already an account with this email/)).toBeVisible();
  });

  it('lets every permission be skipped', async () => {
    const {adapters} = await openWelcome();
    adapters.permissions.store.setState(buildPermissionState('denied'));
    await pressControl('Sign in');

    await pressControl('Continue');

    expect(await screen.findByText('Record your first workout.')).toBeVisible();
  });
});

describe('Profile setup', () => {
  async function openProfileSetup() {
    const phone = await startPhone({athlete: {weightKg: null}});
    await renderApp(phone);
    return phone;
  }

  it('stores pounds as kilograms', async () => {
    const {server} = await openProfileSetup();
    await pressControl('Miles, lb', 'radio');
    await typeText('Weight', '150');

    await pressControl('Continue');

    expect(server.user.weightKg).toBeCloseTo(68.04);
  });

  it('converts a typed weight when the units change', async () => {
    await openProfileSetup();
    await typeText('Weight', '70');

    await pressControl('Miles, lb', 'radio');

    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('154.3');
  });

  it('saves nothing while a field is invalid', async () => {
    const {server} = await openProfileSetup();
    await typeText('Weight', '7');

    await pressControl('Continue');

    expect(screen.getByText('Enter a number from 25 to 350.')).toBeVisible();
    expect(server.listRequests('PUT /me')).toEqual([]);
  });
});

describe('sign-out', () => {
  it('warns about unsynced workouts', async () => {
    const phone = await startPhone({athlete: {weightKg: null}});
    phone.adapters.networkStatus.setOnline(false);
    await phone.createWorkout();
    await renderApp(phone);

    await pressControl('Sign out');

    expect(await screen.findByText(/1 workout has not synced yet/)).toBeOnTheScreen();
  });
});
