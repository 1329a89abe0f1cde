import {act, screen} from '@testing-library/react-native';

import {openAccount} from '../support/navigation';
import {pressControl, typeText} from '../support/renderApp';
import {startPhone} from '../support/testPhone';
import {listUserUpdates} from './sessionSupport';

describe('Account', () => {
  it.each([
    ['2026-06-15T12:00:00', 'Active until 15 Jun 2026'],
    ['2026-04-15T12:00:00', 'Free member'],
  ])('describes a premiumUntil of %s', async (premiumUntil, expectedText) => {
    await openAccount(await startPhone({athlete: {premiumUntil}}));

    expect(screen.getByText(expectedText)).toBeVisible();
  });
});

describe('Edit profile', () => {
  async function openEditProfile() {
    const phone = await startPhone({athlete: {weightKg: 68.039, heightCm: 172.72}});
    return openAccount(phone, 'Edit profile');
  }

  it('sends only the changed field', async () => {
    const phone = await openEditProfile();
    await typeText('Name', 'Ada Lovelace');

    await pressControl('Save');

    expect(listUserUpdates(phone)).toEqual([{displayName: 'Ada Lovelace'}]);
    expect(screen.getByText('Ada Lovelace')).toBeVisible();
  });

  it('leaves weight and height unrounded when only the units change', async () => {
    const phone = await openEditProfile();
    await pressControl('Miles, lb', 'radio');

    await pressControl('Save');

    expect(listUserUpdates(phone)).toEqual([{units: 'imperial'}]);
  });

  it('asks before discarding an edit', async () => {
    await openEditProfile();
    await typeText('Weight', '70');

    await pressControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  it('shows an offline change after a restart', async () => {
    const phone = await openAccount(await startPhone(), 'Settings');
    act(() => phone.adapters.networkStatus.setOnline(false));
    await pressControl('Miles, lb', 'radio');

    screen.unmount();
    await phone.restartApp();
    await openAccount(phone, 'Settings');

    expect(screen.getByText('A cue every 1 mi')).toBeVisible();
  });

  it("speaks a sample of the chosen stats in the user's units", async () => {
    const phone = await startPhone({athlete: {units: 'imperial'}});
    await openAccount(phone, 'Settings', 'Voice');
    for (const stat of ['Time', 'Pace', 'Heart rate']) {
      await pressControl(stat, 'switch');
    }

    await pressControl('Play a sample');

    expect(phone.adapters.speech.spokenTexts).toEqual(['Distance 2 miles. Heart rate 148.']);
  });

  it('opens Premium instead of heart-rate zones for a free user', async () => {
    await openAccount(await startPhone(), 'Settings');

    await pressControl('Heart-rate zones');

    expect(await screen.findByRole('button', {name: 'Restore purchases'})).toBeVisible();
  });

  it('says when the sample cannot be spoken', async () => {
    const {adapters} = await openAccount(await startPhone(), 'Settings', 'Voice');
    jest.spyOn(adapters.speech, 'speakText').mockRejectedValue(new Error('no speech engine'));

    await pressControl('Play a sample');

    expect(await screen.findByText(/voice could not play/)).toBeOnTheScreen();
  });
});

describe('Contact support', () => {
  it('keeps the message when the phone is offline', async () => {
    const {adapters} = await openAccount(
      await startPhone(),
      'Help',
      'Contact support',
      'Recording',
    );
    await typeText('Message', 'My run is short.');
    act(() => adapters.networkStatus.setOnline(false));

    await pressControl('Send message');

    expect(await screen.findByText(/cannot reach Waypace/)).toBeVisible();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('My run is short.');
  });
});
