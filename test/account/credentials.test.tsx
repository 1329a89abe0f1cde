import {act, screen} from '@testing-library/react-native';

import {openAccount} from '../support/navigation';
import {pressControl, renderApp, typeText} from '../support/renderApp';
import {startPhone} from '../support/testPhone';
import {buildFieldError, revokeSession} from './sessionSupport';

describe('Welcome', () => {
  it('explains why a revoked session ended', async () => {
    const phone = await openAccount(await startPhone());

    await act(() => revokeSession(phone));

    expect(await screen.findByText(/You were signed out/)).toBeVisible();
  });

  it('takes a code that the user already has without sending another', async () => {
    const phone = await startPhone({isSignedIn: false});
    await renderApp(phone);
    await typeText('Email', 'ada@example.com');
    await pressControl('Forgot your password?');

    await pressControl('I already have a code');

    expect(screen.getByLabelText('Code from the email')).toBeVisible();
    expect(phone.server.listRequests('POST /account/reset-code')).toEqual([]);
  });

  it('leads to the privacy notice before an account exists', async () => {
    await renderApp(await startPhone({isSignedIn: false}));
    await pressControl('Create an account');

    await pressControl('Privacy notice');

    expect(screen.getByText('What we store')).toBeVisible();
  });
});

describe('Reset password', () => {
  it.each([
    ['12345', 'Enter all the digits from the email.'],
    ['123 456', /code is wrong or no longer works/],
  ])('explains why the code %s is refused', async (code, expectedText) => {
    const phone = await startPhone({isSignedIn: false});
    const error = buildFieldError('code', 'invalid_reset_code');
    phone.server.failEndpoint('POST /account/password-reset', error);
    await renderApp(phone);
    await typeText('Email', 'ada@example.com');
    await pressControl('Forgot your password?');
    await pressControl('Send code');
    await typeText('Code from the email', code);
    await typeText('New password', 'battery staple');

    await pressControl('Save and sign in');

    expect(await screen.findByText(expectedText)).toBeVisible();
  });
});

describe('Delete account', () => {
  async function openDeleteAccount() {
    const phone = await openAccount(await startPhone(), 'Settings', 'Delete account');
    await typeText('Current password', 'correct horse');
    return phone;
  }

  it('sends nothing unless confirmed', async () => {
    const {server} = await openDeleteAccount();
    await pressControl('Delete my account');

    await pressControl('Keep my account');

    expect(server.listRequests('POST /account/deletion')).toEqual([]);
  });

  it("keeps the phone's data when the password is wrong", async () => {
    const phone = await openDeleteAccount();
    const workoutId = await phone.createWorkout();
    phone.server.failEndpoint(
      'POST /account/deletion',
      buildFieldError('currentPassword', 'wrong_password'),
    );
    await pressControl('Delete my account');

    await pressControl('Delete for good');

    expect(await screen.findByText('That is not your current password.')).toBeVisible();
    await phone.restartApp();
    expect(await phone.listWorkouts()).toMatchObject([{id: workoutId}]);
  });

  it('is refused during a recording', async () => {
    const phone = await openDeleteAccount();
    await act(() => phone.startRecording());

    await pressControl('Delete my account');

    expect(await screen.findByText(/Save or discard your recording/)).toBeOnTheScreen();
  });
});
