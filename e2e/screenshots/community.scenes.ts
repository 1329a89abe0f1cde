import type {Page} from '@playwright/test';
import {NIL as NIL_UUID} from 'uuid';

import {createFriends, openFeed, openSetting, sendComment} from '../support/community';
import {findText, openApp, openTab, pressButton, setOnline, test} from '../support/phone';
import {tapMap} from '../support/routes';
import {createAccount} from '../support/server';
import {captureScreen, failRequests, getSeededAccount, stallRequests} from './capture';

async function captureWithText(page: Page, name: string, text: string | RegExp) {
  await findText(page, text).first().waitFor();
  await captureScreen(page, name);
}

test('feed and people', async ({page}) => {
  await openFeed(page, await getSeededAccount());
  await captureWithText(page, 'feed', 'Legs and core');
  await pressButton(page, /^Three laps of the centre/);
  await captureWithText(page, 'shared-workout', /^Comments$/);
  await pressButton(page, 'More actions: Three laps of the centre');
  await captureScreen(page, 'shared-workout-actions');
  await pressButton(page, 'Report workout');
  await pressButton(page, 'Send report');
  await captureWithText(page, 'report', 'Choose one.');
  await pressButton(page, 'Back');
  await pressButton(page, /^Jonas Okafor/);
  await captureWithText(page, 'person-profile', /so you are friends/);
  await pressButton(page, /^Followers/);
  await captureWithText(page, 'people-followers', 'Noah Lindqvist');
});

test('notifications and privacy zones', async ({page}) => {
  await openApp(page, await getSeededAccount());
  await page.getByRole('button', {name: /^Notifications, /}).waitFor();
  await captureScreen(page, 'notification-bell');
  await pressButton(page, /^Notifications/);
  await captureWithText(page, 'notifications', 'Started following you');
  await pressButton(page, 'Back');
  await openSetting(page, /^Privacy zones/);
  await captureWithText(page, 'privacy-zones', /^Zone \d/);
  await pressButton(page, 'Add a zone');
  await tapMap(page, 40, 20);
  await captureScreen(page, 'privacy-zone-add');
});

test('sharing as the owner', async ({page}) => {
  const {owner, viewer} = await createFriends();
  await owner.api.put('/me', {
    displayName: 'Olivia Featherstonehaugh-Cholmondeley',
    units: 'imperial',
  });
  await owner.api.put(`/me/blocks/${viewer.id}`);
  await openApp(page, owner);
  await pressButton(page, /^Harbour run/);
  await findText(page, 'Likes and comments').scrollIntoViewIfNeeded();
  await captureScreen(page, 'workout-social-card');
  await pressButton(page, 'What others see');
  await captureScreen(page, 'shared-preview');
  await pressButton(page, '0 comments');
  await captureWithText(page, 'comments-empty', /^No comments yet/);
  await setOnline(page, false);
  await sendComment(page, 'Windy on the way back, but the new shoes felt great.');
  await captureWithText(page, 'comments-offline', 'Waiting to send');
  await setOnline(page, true);
  await page.reload();
  await openSetting(page, /^Blocked people/);
  await captureWithText(page, 'blocked-people', 'Victor Lund');
});

test('community without content', async ({page}) => {
  await openFeed(page, await createAccount());
  await captureWithText(page, 'feed-empty', 'People to follow');
  await pressButton(page, 'Find people');
  await captureScreen(page, 'people-find');
  await page.getByLabel('Search by name').fill('Zebedee');
  await captureWithText(page, 'people-no-match', 'Nobody by that name');
  await pressButton(page, 'Your profile');
  await captureWithText(page, 'person-profile-empty', 'No shared workouts yet');
  await page.evaluate(
    targetId =>
      window.phone.adapters.push.emitMessage({kind: 'like', targetId, text: '', isOpened: true}),
    NIL_UUID,
  );
  await captureWithText(page, 'shared-workout-missing', 'This workout is not available');
  await page.reload();
  await pressButton(page, 'Notifications');
  await captureWithText(page, 'notifications-empty', 'Nothing new yet');
  await pressButton(page, 'Back');
  await openSetting(page, /^Privacy zones/);
  await captureWithText(page, 'privacy-zones-empty', 'No zones yet');
  await pressButton(page, 'Back');
  await pressButton(page, /^Blocked people/);
  await captureWithText(page, 'blocked-people-empty', 'Nobody is blocked');
});

test('community without a server', async ({page}) => {
  await openApp(page, await createAccount());
  await stallRequests(page, '/feed');
  await failRequests(page, '/people');
  await openTab(page, 'Community');
  await captureScreen(page, 'feed-loading');
  await pressButton(page, 'Find people');
  await captureWithText(page, 'people-error', 'That did not load');
  await setOnline(page, false);
  await page.getByLabel('Search by name').fill('Jonas');
  await captureWithText(page, 'people-offline', /^You are offline$/);
});
