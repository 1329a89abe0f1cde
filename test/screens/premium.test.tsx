import {act, screen, waitFor} from '@testing-library/react-native';

import {NOW_MS} from '../support/builders';
import {openAccount, openRecording} from '../support/navigation';
import {startRecordingPhone} from '../support/recording';
import {pressControl, renderApp, typeText} from '../support/renderApp';
import {startPhone} from '../support/testPhone';

const PREMIUM_ATHLETE = {premiumUntil: '2100-01-01T12:00:00Z'};

async function openPreRecord(athlete = {}) {
  const phone = await startPhone({athlete});
  await renderApp(phone);
  await pressControl('Start');
  return phone;
}

describe('Premium', () => {
  it('leads with the feature that was tapped', async () => {
    await openPreRecord();

    await pressControl(/^Goal/);

    expect(await screen.findByRole('heading', {name: /A coach in your/})).toBeVisible();
  });

  it('states the renewal terms of the chosen period', async () => {
    await openPreRecord();
    await pressControl(/^Goal/);

    await pressControl(/Monthly/, 'radio');

    expect(screen.getByText(/^\$5\.99 a month after the trial\. Renews until/)).toBeVisible();
  });

  it('continues to the feature after a purchase', async () => {
    await openPreRecord();
    await pressControl(/^Goal/);

    await pressControl('Start 7-day free trial');

    expect(await screen.findByText('Goal for this workout')).toBeOnTheScreen();
  });

  it('says that purchases are unavailable without a store adapter', async () => {
    const {adapters} = await openPreRecord();
    adapters.billing = null;

    await pressControl(/^Goal/);

    expect(await screen.findByText(/^Purchases are unavailable/)).toBeVisible();
  });

  it('stays unlocked offline until it expires', async () => {
    const {adapters} = await openPreRecord({premiumUntil: new Date(NOW_MS + 20_000).toISOString()});
    act(() => adapters.networkStatus.setOnline(false));
    await pressControl(/Live tracking/, 'switch');
    expect(screen.getByRole('switch', {name: /Live tracking/})).toBeChecked();

    await act(() => adapters.clock.advanceTime(30_000));

    expect(screen.getByRole('switch', {name: /Live tracking/})).not.toBeChecked();
  });
});

describe('goal', () => {
  it('stores a pace typed per mile in seconds per kilometre', async () => {
    const {services} = await openPreRecord({...PREMIUM_ATHLETE, units: 'imperial'});
    await pressControl(/^Goal/);
    await typeText('Minutes per mi', '8');
    await typeText('Seconds', '03');

    await pressControl('Set goal');
    await pressControl('Start run');
    await pressControl('Start now');

    expect(services.recorder.store.getState().options.goal.value).toBeCloseTo(300.12);
  });

  it('accepts a distance with a decimal comma', async () => {
    await openPreRecord(PREMIUM_ATHLETE);
    await pressControl(/^Goal/);
    await pressControl('Distance', 'radio');
    await typeText('Target', '5,2');

    await pressControl('Set goal');

    expect(await screen.findByText('Cover 5.20 km')).toBeVisible();
  });
});

describe('zones', () => {
  async function openZoneSettings(athlete = {}) {
    const phone = await startPhone({athlete: {...PREMIUM_ATHLETE, ...athlete}});
    return openAccount(phone, /^Settings/, /Heart-rate zones/);
  }

  it('saves edited bounds', async () => {
    const {server} = await openZoneSettings();
    await typeText('Zone 3 starts at', '140');

    await pressControl('Save');

    await waitFor(() => expect(server.user.hrZoneBounds).toEqual([95, 114, 140, 152, 171]));
  });

  it('refuses a bound that does not exceed the previous one', async () => {
    await openZoneSettings();
    await typeText('Zone 3 starts at', '114');

    await pressControl('Save');

    expect(await screen.findByText('Enter over 114.')).toBeVisible();
  });

  it('stores the standard zones as null', async () => {
    const {server} = await openZoneSettings({hrZoneBounds: [100, 120, 140, 160, 180]});

    await pressControl('Use standard zones');
    await pressControl('Save');

    await waitFor(() => expect(server.user.hrZoneBounds).toBeNull());
  });

  it('totals one week at a time in History', async () => {
    const phone = await startPhone({athlete: PREMIUM_ATHLETE});
    await phone.createWorkout({hrHistogram: {120: 600}});
    await phone.createWorkout({hrHistogram: {120: 900}, startAt: '2026-04-29T12:00:00Z'});
    await renderApp(phone);
    await pressControl('History', 'tab');
    await screen.findByLabelText('Zone 2: 10m');

    await pressControl('Zones of the week before');

    expect(screen.getByLabelText('Zone 2: 15m')).toBeVisible();
  });

  it('keeps the current zone when Premium expires during a run', async () => {
    const premiumUntil = new Date(NOW_MS + 10_000).toISOString();
    const phone = await startRecordingPhone({}, {athlete: {premiumUntil}});
    await phone.adapters.clock.advanceTime(30_000);
    phone.services.sensorReadings.reportReading('hr', 'accessory', 156);
    await phone.adapters.clock.advanceTime(1000);

    await openRecording(phone);

    expect(await screen.findByText('Zone 4')).toBeVisible();
  });
});
