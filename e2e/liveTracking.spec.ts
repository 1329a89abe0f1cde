import {expect, type Page} from '@playwright/test';

import {API_URL} from './support/environment';
import {
  ageLiveSessions,
  copyLiveLink,
  interceptViewerSocket,
  openViewer,
  prepareLiveRun,
  startWatchedRun,
} from './support/liveTracking';
import {
  advanceTime,
  findText,
  finishAndSave,
  finishRecording,
  pressButton,
  setOnline,
  simulateRun,
  startRecording,
  test,
} from './support/phone';

async function countTrailPoints(viewerPage: Page) {
  return (await viewerPage.locator('.map-line').getAttribute('d')).match(/[ML]/g).length;
}

function findEndedHeading(viewerPage: Page) {
  return viewerPage.getByRole('heading', {name: 'Live tracking has ended'});
}

test('a viewer sees the position, and a new one within 15 s', async ({page, browser}) => {
  const {viewerPage} = await startWatchedRun(page, browser);
  const mapsLink = viewerPage.getByRole('link', {name: 'Open in a maps app'});
  const firstPositionUrl = await mapsLink.getAttribute('href');
  await expect(viewerPage.getByRole('heading', {name: 'Ada Runner'})).toBeVisible();
  await expect(viewerPage.locator('.map-marker.position')).toBeVisible();

  await simulateRun(page, {distanceM: 60, speedMps: 4});

  await expect(mapsLink).not.toHaveAttribute('href', firstPositionUrl);
  expect(await countTrailPoints(viewerPage)).toBe(2);
});

test("the viewer's page loads nothing from another host", async ({page, browser}) => {
  const {viewerPage} = await startWatchedRun(page, browser);

  const origins = await viewerPage.evaluate(() =>
    performance.getEntriesByType('resource').map(entry => new URL(entry.name).origin),
  );

  expect(new Set(origins)).toEqual(new Set([API_URL]));
});

test('a session is stale after 10 minutes, until the next position', async ({page, browser}) => {
  const {account, viewerPage} = await startWatchedRun(page, browser);

  await ageLiveSessions(account, 10);

  await expect(viewerPage.getByRole('status')).toHaveText('No recent signal');
  await expect(viewerPage.getByText(/^1\d min ago$/)).toBeVisible();
  await advanceTime(page, 15);
  await expect(viewerPage.getByRole('status')).toHaveText('Live');
});

test('the runner sees that no position is sent without GPS', async ({page, browser}) => {
  await startWatchedRun(page, browser);

  await page.evaluate(() => window.phone.adapters.replay.store.setState({hasSignal: false}));
  await advanceTime(page, 40);

  await expect(page.getByRole('button', {name: 'Live tracking: No signal'})).toBeVisible();
});

test('a finished run does not become stale before it is saved', async ({page, browser}) => {
  const {account, viewerPage} = await startWatchedRun(page, browser);
  const finishResponse = page.waitForResponse('**/finish');
  await finishRecording(page);
  await finishResponse;

  await ageLiveSessions(account, 10);

  await expect(viewerPage.getByRole('status')).toHaveText('Finished', {timeout: 40_000});
});

test('a viewer who reconnects gets the missed positions', async ({page, browser}) => {
  const {viewerPage} = await startWatchedRun(page, browser);
  const setReachable = await interceptViewerSocket(viewerPage);
  await setReachable(false);
  await expect(viewerPage.getByRole('status')).toHaveText('Reconnecting');
  await simulateRun(page, {distanceM: 120, speedMps: 4});

  await setReachable(true);

  await expect.poll(() => countTrailPoints(viewerPage), {timeout: 60_000}).toBe(3);
});

test('Stop sharing ends the link and removes the position', async ({page, browser}) => {
  const {viewerPage} = await startWatchedRun(page, browser);

  await pressButton(page, 'Live tracking: Live');
  await pressButton(page, 'Stop sharing');
  await page.getByRole('alertdialog').getByRole('button', {name: 'Stop sharing'}).click();

  await expect(findEndedHeading(viewerPage)).toBeVisible();
  await expect(viewerPage.locator('.map-marker')).toHaveCount(0);
});

test('a run saved offline ends its session when it syncs', async ({page, browser}) => {
  const {viewerPage} = await startWatchedRun(page, browser);
  await setOnline(page, false);
  await simulateRun(page, {distanceM: 300});
  await finishAndSave(page);
  await expect(viewerPage.getByRole('status')).toHaveText('Live');

  await setOnline(page, true);

  await expect(findEndedHeading(viewerPage)).toBeVisible();
});

test('a run started offline gets its link once online', async ({page, browser}) => {
  await prepareLiveRun(page);
  await setOnline(page, false);
  await startRecording(page);
  await simulateRun(page, {distanceM: 100});

  await setOnline(page, true);

  const viewerPage = await openViewer(browser, await copyLiveLink(page));
  await expect(viewerPage.getByRole('status')).toHaveText('Live');
});

test('a wrong token shows that the link does not work', async ({page}) => {
  await page.goto(`${API_URL}/live#wrong`);

  await expect(findText(page, 'This link does not work')).toBeVisible();
});
