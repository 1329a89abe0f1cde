import {act, screen} from '@testing-library/react-native';

import {flushUpdates, pressControl, renderApp, typeText} from '../support/renderApp';
import {startPhone, type TestPhone} from '../support/testPhone';
import {buildRoute} from './builders';

async function openRoutes(phone: TestPhone) {
  await renderApp(phone);
  await pressControl('Routes', 'tab');
  await act(() => phone.adapters.clock.advanceTime(1000));
}

async function moveMap(center: object) {
  act(() => screen.getByTestId('map').props.onCenterChange(center));
  await flushUpdates();
}

it('moves the map to a place, although routes are near it', async () => {
  const phone = await startPhone();
  const center = {lat: 60.168, lng: 24.931};
  phone.server.setHandler('GET /routes/nearby', () => [buildRoute()]);
  phone.server.setHandler('GET /maps/places', () => [
    {name: 'Kamppi', kind: 'district', areaName: 'Helsinki', ...center},
  ]);
  await openRoutes(phone);

  await pressControl('Search a place or route');
  await typeText('Search a place or route', 'kamppi');
  await screen.findByText('District · Helsinki');
  await pressControl(/^Kamppi/);

  expect(screen.getByTestId('map').props.fitCoordinates).toEqual([center]);
});

it('starts a loop at the area on the map when the user is somewhere else', async () => {
  const phone = await startPhone();
  const center = {lat: 60.168, lng: 24.931};
  phone.server.setHandler('POST /routes/loops', () => ({
    loops: [],
    failureReason: 'no_way_nearby',
    alternatives: [],
  }));
  await openRoutes(phone);
  await moveMap(center);
  await pressControl('Make a loop');
  await act(() => phone.adapters.clock.advanceTime(1000));

  await pressControl('Find loops');

  expect(phone.server.listRequests('POST /routes/loops')).toMatchObject([{body: {start: center}}]);
});

it('names the covered regions outside them', async () => {
  await openRoutes(await startPhone());

  await moveMap({lat: 49.41, lng: 8.69});
  await pressControl('Search this area');

  expect(await screen.findByText('Paths and places are available in Finland.')).toBeOnTheScreen();
});
