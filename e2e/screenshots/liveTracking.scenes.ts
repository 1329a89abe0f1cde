import path from 'node:path';

import type {Page} from '@playwright/test';

import {buildCoordinate} from '../../test/support/builders';
import {API_URL} from '../support/environment';
import {
  ageLiveSessions,
  copyLiveLink,
  interceptViewerSocket,
  openViewer,
  prepareLiveRun,
} from '../support/liveTracking';
import {pressButton, setOnline, simulateRun, startRecording, test} from '../support/phone';
import {DESKTOP_VIEWPORT} from '../support/watch';
import {captureScreen, OUTPUT_DIRECTORY} from './capture';

async function captureViewer(viewerPage: Page, expectedText: string, name: string) {
  await viewerPage.getByText(expectedText, {exact: true}).waitFor();
  await viewerPage.setViewportSize(DESKTOP_VIEWPORT);
  await viewerPage.waitForFunction(() => [...document.images].every(image => image.complete));
  await viewerPage.screenshot({path: path.join(OUTPUT_DIRECTORY, `${name}-desktop.png`)});
  await captureScreen(viewerPage, name);
}

test('live tracking in the app', async ({page}) => {
  await prepareLiveRun(page);
  await captureScreen(page, 'live-option');
  await setOnline(page, false);
  await startRecording(page);
  await simulateRun(page, {distanceM: 300});
  await pressButton(page, 'Live tracking: Offline');
  await captureScreen(page, 'live-sheet-offline');
  await setOnline(page, true);
  await page.getByRole('button', {name: 'Share link'}).waitFor();
  await captureScreen(page, 'live-sheet');
  await pressButton(page, 'Stop sharing');
  await captureScreen(page, 'live-stop');
  await pressButton(page, 'Stop sharing');
  await pressButton(page, 'Live tracking: Not live');
  await captureScreen(page, 'live-sheet-off');
});

test("the viewer's page", async ({page, browser}) => {
  const account = await prepareLiveRun(page);
  await startRecording(page);
  const viewerPage = await openViewer(browser, await copyLiveLink(page));
  const setReachable = await interceptViewerSocket(viewerPage);
  await captureViewer(viewerPage, 'Waiting for GPS', 'web-live-waiting');
  await simulateRun(page, {distanceM: 1400, speedMps: 3.5});
  await captureViewer(viewerPage, 'Live', 'web-live');
  await setReachable(false);
  await captureViewer(viewerPage, 'Reconnecting', 'web-live-reconnecting');
  await setReachable(true);
  await ageLiveSessions(account, 12);
  await captureViewer(viewerPage, 'No recent signal', 'web-live-stale');
  await ageLiveSessions(account, 720);
  await captureViewer(viewerPage, 'Live tracking has ended', 'web-live-ended');
  await viewerPage.goto(`${API_URL}/live#wrong`);
  await captureViewer(viewerPage, 'This link does not work', 'web-live-invalid');
});

test("the viewer's page outside the imported regions", async ({page, browser}) => {
  const corners = [buildCoordinate(0), buildCoordinate(200), {lat: 60.003, lng: 25.005}];
  await prepareLiveRun(page);
  await startRecording(page);
  await simulateRun(page, {distanceM: 400, speedMps: 4, path: corners});
  const viewerPage = await openViewer(browser, await copyLiveLink(page));
  await captureViewer(viewerPage, 'We have no street map of this area', 'web-live-no-basemap');
});
