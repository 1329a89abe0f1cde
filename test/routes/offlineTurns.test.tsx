import {act, screen} from '@testing-library/react-native';

import {decodePolyline, encodePolyline} from '../../src/domain/polyline';
import type {Route} from '../../src/domain/routes/route';
import {pressControl, renderApp} from '../support/renderApp';
import {startPhone, type TestPhone} from '../support/testPhone';
import {buildRoute} from './builders';

const ROUTE = buildRoute();
const TURNS = {forward: [{distanceM: 300, direction: 'left', streetName: null}], backward: []};
const THREE_WEEKS_MS = 21 * 24 * 3600 * 1000;

async function showSavedRoute() {
  const phone = await startPhone();
  phone.server.setHandler('GET /routes/saved', () => [ROUTE]);
  phone.server.setHandler('POST /routes/turns', () => TURNS);
  await renderApp(phone);
  await pressControl('Routes', 'tab');
  await pressControl('Saved');
  await screen.findByText('Riverside');
  await pressControl('Mine');
  return phone;
}

async function restartThreeWeeksLater(phone: TestPhone, savedRoutes: Route[]) {
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + THREE_WEEKS_MS);
  phone.server.setHandler('GET /routes/saved', () => savedRoutes);
  await act(() => phone.services.queryClient.refetchQueries({queryKey: ['routes', 'lists']}));
  screen.unmount();
  await phone.restartApp();
}

afterEach(() => jest.restoreAllMocks());

it('keeps the turns of a saved route for as long as the route', async () => {
  const phone = await showSavedRoute();

  await restartThreeWeeksLater(phone, [ROUTE]);

  expect(phone.services.cache.findRouteTurns(ROUTE.polyline)).toEqual(TURNS);
});

it('drops the old turns of a route that is no longer saved', async () => {
  const phone = await showSavedRoute();

  await restartThreeWeeksLater(phone, []);

  expect(phone.services.cache.findRouteTurns(ROUTE.polyline)).toBeUndefined();
});

it('reverses a route offline, with its turns', async () => {
  const phone = await showSavedRoute();
  await act(async () => phone.adapters.networkStatus.setOnline(false));
  await pressControl('Saved');
  await pressControl('Use: Riverside');

  await pressControl(/Riverside · 2.0 km/);
  await pressControl(/^Reverse the direction/);

  const reversedPolyline = encodePolyline(decodePolyline(ROUTE.polyline).reverse());
  expect(screen.getByText('Riverside · 2.0 km')).toBeVisible();
  expect(phone.services.cache.findRouteTurns(reversedPolyline).backward).toEqual(TURNS.forward);
});
