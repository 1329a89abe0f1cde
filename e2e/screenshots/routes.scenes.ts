import type {Page} from '@playwright/test';

import {decodePolyline} from '../../src/domain/polyline';
import {
  advanceTime,
  findText,
  openApp,
  openTab,
  pressButton,
  setOnline,
  simulateRun,
  startRecording,
  test,
} from '../support/phone';
import {createRoute, deliverFixesUntil, generateLoop, tapMap} from '../support/routes';
import {type Account, createAccount} from '../support/server';
import {captureScreen, failRequests, getSeededAccount, stallRequests} from './capture';

async function openNearbyRoutes(page: Page, account: Account) {
  await openApp(page, account);
  await openTab(page, 'Routes');
  await deliverFixesUntil(page, findText(page, / away/).first());
}

test('routes', async ({page}) => {
  await openNearbyRoutes(page, await getSeededAccount());
  await captureScreen(page, 'routes');
  await pressButton(page, 'Distance');
  await captureScreen(page, 'routes-distance');
  await pressButton(page, 'Close');
  await pressButton(page, 'Mine');
  await pressButton(page, 'Show as a list');
  await captureScreen(page, 'routes-list');
  await pressButton(page, /^Parks and boulevards/);
  await captureScreen(page, 'route-detail');
  await pressButton(page, 'Open the map');
  await captureScreen(page, 'route-detail-map');
  await pressButton(page, 'Close');
  await pressButton(page, 'Share');
  await captureScreen(page, 'route-detail-share');
  await pressButton(page, 'Close');
  await pressButton(page, 'More actions');
  await captureScreen(page, 'route-detail-actions');
  await pressButton(page, /^Edit route/);
  await page.getByLabel('Route name').waitFor();
  await captureScreen(page, 'route-edit');
});

test('routes without results', async ({page}) => {
  await openNearbyRoutes(page, await createAccount());
  await pressButton(page, 'Saved');
  await pressButton(page, 'Show as a list');
  await captureScreen(page, 'routes-list-empty');
  await pressButton(page, 'Show on the map');
  await pressButton(page, 'Nearby');
  await stallRequests(page, '/routes/search');
  await page.getByLabel('Search a place or route').fill('Park');
  await captureScreen(page, 'routes-loading');
  await failRequests(page, '/routes/search');
  await page.getByLabel('Search a place or route').fill('Harbour');
  await page.getByRole('button', {name: 'Retry'}).waitFor();
  await captureScreen(page, 'routes-error');
  await setOnline(page, false);
  await page.getByLabel('Search a place or route').fill('Hill');
  await captureScreen(page, 'routes-offline');
});

test('routes without location', async ({page}) => {
  await openApp(page, await createAccount());
  await page.evaluate(() =>
    window.phone.adapters.permissions.store.setState({location: 'blocked'}),
  );
  await openTab(page, 'Routes');
  await captureScreen(page, 'routes-no-location');
  await pressButton(page, 'Make a loop');
  await tapMap(page, 0, 0);
  await pressButton(page, 'Find loops');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'make-loop-unavailable');
  await pressButton(page, 'Draw a route instead');
  await tapMap(page, -90, 30);
  await tapMap(page, 60, -60);
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'route-builder-straight');
});

test('route builder', async ({page}) => {
  await openNearbyRoutes(page, await createAccount({units: 'imperial'}));
  await pressButton(page, 'Draw');
  await advanceTime(page, 1);
  await captureScreen(page, 'route-builder-empty');
  await tapMap(page, -110, 110);
  await tapMap(page, -80, -110);
  await tapMap(page, 120, -130);
  await tapMap(page, 140, 60);
  await page.getByRole('img', {name: 'Elevation profile'}).waitFor();
  await captureScreen(page, 'route-builder');
  await pressButton(page, 'Save route');
  await page.getByRole('radio', {name: 'Everyone'}).click();
  await pressButton(page, 'Save');
  await captureScreen(page, 'route-builder-save');
});

test('making and following a loop', async ({page}) => {
  await openNearbyRoutes(page, await createAccount());
  const path = decodePolyline((await generateLoop(page, '3')).polyline);
  await captureScreen(page, 'make-loop-results');
  await pressButton(page, 'Change');
  await captureScreen(page, 'make-loop');
  await pressButton(page, 'Find loops');
  await pressButton(page, /^Use: .+ km loop$/);
  await captureScreen(page, 'pre-record-route');
  await pressButton(page, /^Route/);
  await deliverFixesUntil(page, page.getByRole('radio', {name: 'Easy first run'}));
  await captureScreen(page, 'pre-record-route-picker');
  await pressButton(page, 'Close');
  await startRecording(page);
  await simulateRun(page, {path, distanceM: 600, speedMps: 4});
  await captureScreen(page, 'recording-on-route');
  const farPath = [60.1656, 60.165].map(lat => ({lat, lng: 24.9395}));
  await simulateRun(page, {path: farPath, distanceM: 40, speedMps: 4});
  await captureScreen(page, 'recording-off-route');
  await pressButton(page, 'Take me back');
  await page.getByRole('button', {name: 'Cancel way back'}).waitFor();
  await captureScreen(page, 'recording-way-back');
});

test('places and laps', async ({page}) => {
  await openNearbyRoutes(page, await createAccount());
  await captureScreen(page, 'routes-nearby');
  await page.getByLabel('Search a place or route').fill('Ka');
  await page.getByRole('button', {name: /^Kamppi/}).waitFor();
  await captureScreen(page, 'routes-places');
  await pressButton(page, /^Kamppi/);
  await captureScreen(page, 'routes-place');
  await generateLoop(page, '14');
  await findText(page, /laps, because/).waitFor();
  await captureScreen(page, 'make-loop-laps');
});

test('shared route', async ({page}) => {
  const owner = await createAccount();
  const {id} = await createRoute(owner, {name: 'Esplanadi, the cathedral and Kaisaniemi park'});
  const {shareUrl} = (await owner.api.put(`/routes/${id}/link`)).data.ownerDetails;
  await openApp(page, await createAccount(), new URL(shareUrl).pathname);
  await findText(page, /By Ada Runner/).waitFor();
  await captureScreen(page, 'route-detail-shared');
  await pressButton(page, 'More actions');
  await captureScreen(page, 'route-detail-shared-actions');
  await page.goto('/r/revoked');
  await findText(page, 'This route is no longer available').waitFor();
  await captureScreen(page, 'route-detail-missing');
  await stallRequests(page, '/shared-routes');
  await page.goto('/r/stalled');
  await page.getByRole('progressbar').waitFor();
  await captureScreen(page, 'route-detail-loading');
  await page.goto(shareUrl);
  await captureScreen(page, 'web-route');
  await page.goto(`${shareUrl}-revoked`);
  await captureScreen(page, 'web-route-missing');
});
