import {act, screen} from '@testing-library/react-native';

import {buildNewShoe, type Shoe} from '../../src/domain/shoes';
import {saveShoe} from '../../src/queries/shoes';
import {openAccount} from '../support/navigation';
import {getSnapshot} from '../support/recording';
import {pressControl, renderApp, typeText} from '../support/renderApp';
import {startPhone, type TestPhone} from '../support/testPhone';

function openConnections(phone: TestPhone) {
  return openAccount(phone, /Connections/);
}

function addShoe(phone: TestPhone, name: string, overrides: Partial<Shoe> = {}) {
  saveShoe(phone.services.queryClient, {...buildNewShoe(name, name, 0), ...overrides});
}

it('pairs a strap after Bluetooth is switched on', async () => {
  const phone = await startPhone();
  phone.adapters.bluetooth.store.setState({isPoweredOn: false});
  await openConnections(phone);
  await pressControl('Connect: Heart-rate sensor');
  await screen.findByText(/Bluetooth is off/);

  phone.adapters.bluetooth.store.setState({isPoweredOn: true});
  await pressControl('Retry');
  await pressControl('Chest strap 4F2A');

  expect(await screen.findByText('Connected · Chest strap 4F2A')).toBeOnTheScreen();
});

it('opens Premium when a free user connects shoes', async () => {
  await openConnections(await startPhone());

  await pressControl('Connect: Connected shoes');

  expect(await screen.findByText(/stride is doing/)).toBeOnTheScreen();
});

it('says what to do when no watch is paired', async () => {
  const phone = await startPhone();
  phone.adapters.watchBridge.store.setState({isPaired: false});
  await openConnections(phone);

  await pressControl('Connect: Smartwatch');

  expect(await screen.findByText(/No watch is paired/)).toBeOnTheScreen();
});

it('stores the typed miles of a new pair as metres', async () => {
  const phone = await startPhone({athlete: {units: 'imperial'}});
  await openConnections(phone);
  await pressControl('Add shoes');

  await typeText('Name', 'Racers');
  await typeText('Distance already run', '100');
  await pressControl('Save');

  const request = phone.server.requests.find(({endpoint}) => endpoint.startsWith('PUT /shoes'));
  expect(request.body.initialDistanceM).toBeCloseTo(160_934, -1);
});

it("adds a pair's own workouts to its initial distance", async () => {
  const phone = await startPhone();
  addShoe(phone, 'Racers', {initialDistanceM: 100_000});
  await phone.createWorkout({shoeId: 'Racers', distanceM: 12_000});
  await phone.createWorkout({shoeId: null, distanceM: 5000});

  await openConnections(phone);

  expect(await screen.findByText('112 km in total')).toBeOnTheScreen();
});

it('records in the pair that was used last, unless it is retired', async () => {
  const phone = await startPhone();
  addShoe(phone, 'Trainers');
  addShoe(phone, 'Racers');
  addShoe(phone, 'Old pair', {isRetired: true});
  await phone.createWorkout({shoeId: 'Racers', startAt: '2026-05-01T08:00:00Z'});
  await phone.createWorkout({shoeId: 'Old pair', startAt: '2026-05-02T08:00:00Z'});
  await renderApp(phone);
  await pressControl('Start');
  await screen.findByRole('button', {name: /^Shoes:/});

  await pressControl('Start run');
  await pressControl('Start now');

  expect(getSnapshot(phone).options.shoeId).toBe('Racers');
});

it('keeps the typed name of a pair when the user declines to discard it', async () => {
  await openConnections(await startPhone());
  await pressControl('Add shoes');
  await typeText('Name', 'Racers');

  await pressControl('Close');
  await pressControl('Keep editing');

  expect(await screen.findByDisplayValue('Racers')).toBeOnTheScreen();
});

it('locks the stride of a recording for a free user', async () => {
  const phone = await startPhone();
  await phone.createWorkout({avgCadence: 170, avgStrideM: 1.1});
  await renderApp(phone);

  await pressControl(/Morning run/);

  expect(await screen.findByText(/Your shoes measured this run/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Stride/)).toBeNull();
});

it("shows today's calories offline", async () => {
  const phone = await startPhone();
  phone.adapters.networkStatus.setOnline(false);
  await act(() => phone.services.connections.addConnection('nutrition'));

  await openAccount(phone, /Nutrition/);

  expect(await screen.findByLabelText('Eaten: 1,030')).toBeOnTheScreen();
});
