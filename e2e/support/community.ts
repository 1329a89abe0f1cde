import {randomUUID} from 'node:crypto';

import type {Page} from '@playwright/test';

import {SAMPLE_LOOP} from '../../dev/replay/sampleLoop';
import {encodeSummaryPolyline} from '../../src/domain/polyline';
import {openApp, openTab, pressButton} from './phone';
import {type Account, createAccount, uploadWorkout} from './server';

/** Two friends. `owner` has shared "Harbour run" with friends. */
export async function createFriends() {
  const {owner, viewer, workoutId} = await createAthletes();
  await owner.api.put(`/me/followees/${viewer.id}`);
  await viewer.api.put(`/me/followees/${owner.id}`);
  return {owner, viewer, workoutId};
}

/** Two strangers. The flows share a database, so `ownerName` is unique for searching. */
export async function createAthletes() {
  const ownerName = `Olivia ${randomUUID().slice(0, 8)}`;
  const owner = await createAccount({displayName: ownerName});
  const viewer = await createAccount({displayName: 'Victor Lund'});
  const workoutId = await uploadWorkout(owner, {
    title: 'Harbour run',
    privacy: 'friends',
    summaryPolyline: encodeSummaryPolyline([SAMPLE_LOOP]),
  });
  return {owner, ownerName, viewer, workoutId};
}

export async function openFeed(page: Page, account: Account) {
  await openApp(page, account);
  await openTab(page, 'Community');
}

export async function openSetting(page: Page, name: RegExp) {
  await pressButton(page, 'Account');
  await pressButton(page, /^Settings/);
  await pressButton(page, name);
}

export async function sendComment(page: Page, text: string) {
  await page.getByRole('textbox', {name: 'Add a comment'}).fill(text);
  await pressButton(page, 'Send comment');
}
