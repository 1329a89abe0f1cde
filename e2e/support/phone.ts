import {type Browser, expect, type Page, test as base} from '@playwright/test';

import {buildPermissionState} from '../../dev/fakes/FakePermissions';
import type {RunOptions} from '../../dev/replay/generatedRun';
import type {Account} from './server';

/** Fails a test in which the page throws or logs an error, and closes its other phones. */
export const test = base.extend({
  page: async ({page, browser}, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.stack));
    page.on('console', message => {
      // Chromium itself logs every 4xx and 5xx response, including those that a flow provokes.
      if (message.type() === 'error' && !message.text().startsWith('Failed to load resource')) {
        errors.push(message.text());
      }
    });
    await runTest(page);
    const otherContexts = browser.contexts().filter(context => context !== page.context());
    await Promise.all(otherContexts.map(context => context.close()));
    expect(errors).toEqual([]);
  },
});

function serializeStore(state: object) {
  return JSON.stringify({state, version: 0});
}

/** Opens the app with a manual clock. With an `account` it is signed in and past onboarding. */
export async function openApp(page: Page, account?: Account, url = '/') {
  const storage = {
    'fake:clock': serializeStore({isAutomatic: false}),
    ...(account && {
      session: JSON.stringify({...account.tokens, userId: account.id}),
      [`preferences:${account.id}`]: serializeStore({hasSeenPermissions: true}),
      'fake:permissions': serializeStore(buildPermissionState('granted')),
    }),
  };
  await page.addInitScript(items => {
    if (window.location.protocol === 'http:' && window.localStorage.length === 0) {
      Object.assign(window.localStorage, items);
    }
  }, storage);
  await page.goto(url);
  await waitForPhone(page);
}

/** At desktop width the phone is in a frame; this exposes it on the top window as well. */
async function waitForPhone(page: Page) {
  await page.waitForFunction(() => Boolean((window.phone ??= window.frames[0]?.phone)));
}

export async function openSecondPhone(browser: Browser, account?: Account) {
  const page = await (await browser.newContext()).newPage();
  await openApp(page, account);
  return page;
}

export async function restartApp(page: Page) {
  await page.reload();
  await waitForPhone(page);
}

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', {name, exact: true}).last().click();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', {name}).click();
}

/** Covered screens stay in the document, so this looks at the visible screen only. */
export function findText(page: Page, text: string | RegExp) {
  return page
    .getByText(text)
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({visible: true});
}

/** A metric by its accessible name, such as "Distance: 1.20 km". */
export function findMetric(page: Page, name: string | RegExp) {
  return page.getByRole('group', {name, exact: true});
}

export async function setOnline(page: Page, isOnline: boolean) {
  await page.evaluate(value => window.phone.adapters.networkStatus.setOnline(value), isOnline);
}

/** The fake clock can outrun stored commands and points. An empty update queues behind them. */
async function waitForRecorder(page: Page) {
  await page.evaluate(async () => {
    const services = await window.phone.runtime.loadServices();
    await services?.recorder.updateOptions({});
  });
}

/** The runner stands still meanwhile. */
export async function advanceTime(page: Page, durationS: number) {
  await waitForRecorder(page);
  await page.evaluate(value => window.phone.adapters.clock.advanceTime(value * 1000), durationS);
  await waitForRecorder(page);
}

export async function simulateRun(page: Page, options: RunOptions) {
  await waitForRecorder(page);
  await page.evaluate(value => window.phone.adapters.replay.simulateRun(value), options);
  await waitForRecorder(page);
}

export function listSpokenCues(page: Page) {
  return page.evaluate(() => window.phone.adapters.speech.spokenTexts);
}

/** From Pre-record to Recording. */
export async function startRecording(page: Page) {
  await pressButton(page, /^Start .+/);
  await pressButton(page, 'Start now');
  await expect(page.getByRole('button', {name: 'Pause', exact: true})).toBeVisible();
}

/** From Recording to the Save screen. */
export async function finishRecording(page: Page) {
  await pressButton(page, 'Finish');
  await page.getByRole('alertdialog').getByRole('button', {name: 'Finish'}).click();
}

/** From Recording to Workout detail. */
export async function finishAndSave(page: Page) {
  await finishRecording(page);
  await pressButton(page, 'Save workout');
  await expect(page.getByRole('button', {name: 'Save workout'})).toBeHidden();
}
