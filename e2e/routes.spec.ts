import {expect, type Page} from '@playwright/test';

import {decodePolyline, encodePolyline} from '../src/domain/polyline';
import {
  findMetric,
  findText,
  finishAndSave,
  listSpokenCues,
  openApp,
  openSecondPhone,
  openTab,
  pressButton,
  restartApp,
  setOnline,
  simulateRun,
  startRecording,
  test,
} from './support/phone';
import {createRoute, deliverFixesUntil, generateLoop, tapMap} from './support/routes';
import {createAccount} from './support/server';

function findUseButton(page: Page, routeName: string) {
  return page.getByRole('button', {name: `Use: ${routeName}`});
}

/** Waits for a route of the development seed. */
async function openNearbyList(page: Page) {
  await openTab(page, 'Routes');
  await pressButton(page, 'Show as a list');
  await deliverFixesUntil(page, findUseButton(page, 'Easy first run'));
}

/** Opens Route detail for a new account's only route, and returns the account. */
async function openOwnRoute(page: Page, name: string) {
  const owner = await createAccount();
  await createRoute(owner, {name});
  await openApp(page, owner);
  await openTab(page, 'Routes');
  await pressButton(page, 'Mine');
  await pressButton(page, new RegExp(`^${name}`));
  return owner;
}

async function waitForSnapWaypoints(page: Page) {
  return (await page.waitForRequest('**/routes/snap')).postDataJSON().waypoints;
}

async function listRouteCues(page: Page) {
  return (await listSpokenCues(page)).filter(cue => cue.includes('route'));
}

test('a second account finds a public 3-point route nearby', async ({page, browser}) => {
  await openApp(page, await createAccount());
  await openNearbyList(page);

  await pressButton(page, 'Draw');
  await tapMap(page, 0, 0);
  await tapMap(page, 140, -40);
  await tapMap(page, 100, -160);
  await pressButton(page, 'Save route');
  await page.getByRole('textbox', {name: 'Route name'}).fill('Three corners');
  await page.getByRole('radio', {name: 'Everyone'}).click();
  await pressButton(page, 'Save');
  await expect(findUseButton(page, 'Three corners')).toBeVisible();

  const secondPhone = await openSecondPhone(browser, await createAccount());
  await openNearbyList(secondPhone);
  await expect(findUseButton(secondPhone, 'Three corners')).toBeVisible();
});

test('a private route never appears to another account', async ({page}) => {
  const route = await createRoute(await createAccount(), {name: 'Secret lap'});
  const stranger = await createAccount();
  await openApp(page, stranger);

  await openNearbyList(page);
  await expect(findUseButton(page, 'Secret lap')).toBeHidden();
  await page.getByLabel('Search a place or route').fill('Secret lap');

  await expect(findText(page, 'No routes match')).toBeVisible();
  await expect(stranger.api.get(`/routes/${route.id}`)).rejects.toMatchObject({status: 404});
});

test('a loop is generated and followed to its end', async ({page}) => {
  await openApp(page, await createAccount());
  await openTab(page, 'Routes');
  const loop = await generateLoop(page, '2');
  const path = decodePolyline(loop.polyline);
  await pressButton(page, /^Use: .+ loop$/);
  await startRecording(page);

  await simulateRun(page, {path, distanceM: 500, speedMps: 10});
  await expect(findText(page, /^1\.[456] km left$/)).toBeVisible();
  await simulateRun(page, {
    path,
    startDistanceM: 500,
    distanceM: loop.distanceM - 480,
    speedMps: 10,
  });

  await expect(findText(page, 'Route complete')).toBeVisible();
  expect(await listRouteCues(page)).toEqual(['You have reached the end of the route.']);
});

test('turns are spoken offline, and Take me back retraces the run', async ({page}) => {
  await openApp(page, await createAccount());
  await openTab(page, 'Routes');
  const path = decodePolyline((await generateLoop(page, '3')).polyline);
  const turnsResponse = page.waitForResponse('**/routes/turns');
  await pressButton(page, /^Use: .+ loop$/);
  await turnsResponse;
  await setOnline(page, false);
  await startRecording(page);

  await simulateRun(page, {path, distanceM: 1000, speedMps: 8});
  await pressButton(page, 'Take me back');

  await expect
    .poll(() => listSpokenCues(page))
    .toEqual(
      expect.arrayContaining([
        expect.stringMatching(/^In \d0 metres, turn (left|right)/),
        expect.stringMatching(/^Turn around and go back the way you came/),
      ]),
    );
});

test('a district is found by its name', async ({page}) => {
  await openApp(page, await createAccount());
  await openTab(page, 'Routes');

  await page.getByLabel('Search a place or route').fill('kamppi');
  const request = page.waitForRequest(/routes\/nearby\?.*lat=60\.16/);
  await pressButton(page, /^Kamppi/);

  expect(new URL((await request).url()).searchParams.get('lng')).toMatch(/^24\.9[34]/);
});

test('leaving and rejoining a route are each spoken once', async ({page}) => {
  const [start, junction, end] = [24.9445, 24.9465, 24.9525].map(lng => ({lat: 60.1672, lng}));
  const account = await createAccount();
  await createRoute(account, {name: 'Eastward', polyline: encodePolyline([start, end])});
  await openApp(page, account);
  await pressButton(page, 'Start');
  await pressButton(page, /^Route/);
  await page.getByRole('radio', {name: 'Eastward'}).click();
  await startRecording(page);

  const path = [start, junction, {...junction, lat: 60.1683}, junction, end];
  await simulateRun(page, {path, distanceM: 420, speedMps: 5});

  expect(await listRouteCues(page)).toEqual([
    expect.stringMatching(/^You have left the route\. It is \d+ metres behind you\.$/),
    'You are back on the route.',
  ]);
});

test('a saved route is used offline after a restart', async ({page}) => {
  await openApp(page, await createAccount());
  await openNearbyList(page);
  const refetch = page.waitForResponse('**/routes/saved');
  await pressButton(page, 'Save: Easy first run');
  await refetch;

  await setOnline(page, false);
  await expect(findText(page, /^You are offline/)).toBeVisible();
  await restartApp(page);
  await openTab(page, 'Routes');
  await pressButton(page, 'Saved');
  await pressButton(page, 'Use: Easy first run');

  await expect(findText(page, /^Easy first run · \d\.\d km/)).toBeVisible();
});

test('a copied link opens the route in a browser and in the app', async ({page, browser}) => {
  await openOwnRoute(page, 'Harbour tour');

  await pressButton(page, 'Share');
  await pressButton(page, 'Copy link');
  await expect(findText(page, 'Link copied')).toBeVisible();
  const url = await page.evaluate(() => window.phone.adapters.sharing.store.getState().copiedText);

  await page.goto(url);
  await expect(page.getByRole('heading', {name: 'Harbour tour'})).toBeVisible();
  const appUrl = await page.getByRole('link', {name: 'Open in Waypace'}).getAttribute('href');
  const secondPhone = await (await browser.newContext()).newPage();
  await openApp(secondPhone, await createAccount(), appUrl.replace('waypace://', '/'));
  await expect(findUseButton(secondPhone, 'Harbour tour')).toBeVisible();
  await pressButton(secondPhone, 'Back');
  await expect(secondPhone.getByRole('tab', {name: 'Home', selected: true})).toBeVisible();
});

test('a workout is saved as a route', async ({page}) => {
  await openApp(page, await createAccount());
  await pressButton(page, 'Start');
  await startRecording(page);
  await simulateRun(page, {distanceM: 600, speedMps: 5});
  await finishAndSave(page);

  await pressButton(page, 'More actions');
  await pressButton(page, 'Save as a route');
  await page.getByRole('textbox', {name: 'Route name'}).fill('Short one');
  await pressButton(page, 'Save route');

  await expect(findUseButton(page, 'Short one')).toBeVisible();
  await expect(findMetric(page, /^Distance: 0\.(5[5-9]|60) km$/)).toBeVisible();
});

test('a renamed route has its new name in Mine', async ({page}) => {
  await openOwnRoute(page, 'Old name');

  await pressButton(page, 'More actions');
  await pressButton(page, /^Edit route/);
  await page.getByRole('textbox', {name: 'Route name'}).fill('New name');
  await pressButton(page, 'Save route');
  await page.getByRole('heading', {name: 'New name'}).waitFor();
  await pressButton(page, 'Back');

  await expect(page.getByRole('button', {name: /^New name/})).toBeVisible();
});

test('a deleted route leaves Mine and the server', async ({page}) => {
  const owner = await openOwnRoute(page, 'Short-lived');

  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete route');
  await pressButton(page, 'Delete');

  await expect(findText(page, 'You have not made a route yet')).toBeVisible();
  expect((await owner.api.get('/routes/mine')).data).toEqual([]);
});

test('dragging a builder point snaps the route to its new position', async ({page}) => {
  await openApp(page, await createAccount());
  await openNearbyList(page);
  await pressButton(page, 'Draw');
  await tapMap(page, -100, 0);
  const [[start, end]] = await Promise.all([waitForSnapWaypoints(page), tapMap(page, 100, 0)]);
  await page.getByRole('img', {name: 'Elevation profile'}).waitFor();

  await page.locator('.leaflet-marker-draggable').last().hover();
  await page.mouse.down();
  await page.mouse.move(300, 150, {steps: 5});
  const [waypoints] = await Promise.all([waitForSnapWaypoints(page), page.mouse.up()]);

  expect(waypoints).toEqual([start, expect.anything()]);
  expect(waypoints[1].lat).toBeGreaterThan(end.lat);
});
