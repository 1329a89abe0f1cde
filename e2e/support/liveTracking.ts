import type {Browser, Page, WebSocketRoute} from '@playwright/test';

import {advanceTime, openApp, pressButton, startRecording} from './phone';
import {grantPremium} from './premium';
import {type Account, createAccount, runServerCommand} from './server';

/** Opens Pre-record as a new premium account, with live tracking switched on. */
export async function prepareLiveRun(page: Page) {
  const account = await grantPremium(await createAccount());
  await openApp(page, account);
  await pressButton(page, 'Start');
  await page.getByRole('switch', {name: 'Live tracking'}).click();
  return account;
}

/** From Recording, and back to it. */
export async function copyLiveLink(page: Page) {
  await pressButton(page, /^Live tracking: (Live|No signal)$/);
  await pressButton(page, 'Copy link');
  await pressButton(page, 'Close');
  return page.evaluate(() => window.phone.adapters.sharing.store.getState().copiedText);
}

/** A browser without an account. */
export async function openViewer(browser: Browser, url: string) {
  const viewerPage = await (await browser.newContext()).newPage();
  await viewerPage.goto(url);
  return viewerPage;
}

/** Returns once a viewer sees the run's first position. */
export async function startWatchedRun(page: Page, browser: Browser) {
  const account = await prepareLiveRun(page);
  await startRecording(page);
  await advanceTime(page, 1);
  const viewerPage = await openViewer(browser, await copyLiveLink(page));
  await viewerPage.getByRole('link', {name: 'Open in a maps app'}).waitFor();
  return {account, viewerPage};
}

export async function ageLiveSessions(account: Account, minutes: number) {
  await runServerCommand('python', '-m', 'dev.age_live_sessions', account.id, String(minutes));
}

/** Reloads the viewer's page, and returns a function that cuts or restores its WebSocket. */
export async function interceptViewerSocket(viewerPage: Page) {
  let isReachable = true;
  let currentSocket: WebSocketRoute;
  await viewerPage.routeWebSocket(/socket\.io/, socket => {
    currentSocket = socket;
    return isReachable ? socket.connectToServer() : socket.close();
  });
  await viewerPage.reload();
  await viewerPage.getByRole('status').waitFor();
  return async function setReachable(value: boolean) {
    isReachable = value;
    if (!isReachable) {
      await currentSocket.close();
    }
  };
}
