import {NIL as NIL_UUID} from 'uuid';

import {createFriends, openFeed, openSetting, sendComment} from '../support/community';
import {findText, openApp, openTab, pressButton, setOnline, test} from '../support/phone';
import {tapMap} from '../support/routes';
import {createAccount} from '../support/server';
import {
  captureAtText,
  captureScreen,
  failRequests,
  getSeededAccount,
  stallRequests,
} from './capture';

test('feed and people', async ({page}) => {
  await openFeed(page, await getSeededAccount());
  await captureAtText(page, 'Three laps of the centre', 'feed');
  await pressButton(page, /^Three laps of the centre/);
  await captureAtText(page, /^Comments$/, 'shared-workout');
  await pressButton(page, 'More actions: Three laps of the centre');
  await captureScreen(page, 'shared-workout-actions');
  await pressButton(page, 'Report workout');
  await pressButton(page, 'Send report');
  await captureAtText(page, 'Choose one.', 'report');
  await pressButton(page, 'Back');
  await pressButton(page, /^Jonas Okafor/);
  await captureAtText(page, /so you are friends/, 'person-profile');
  await pressButton(page, /^Followers/);
  await captureAtText(page, 'Noah Lindqvist', 'people-followers');
});

test('notifications and privacy zones', async ({page}) => {
  await openApp(page, await getSeededAccount());
  await page.getByRole('button', {name: /^Notifications, /}).waitFor();
  await findText(page, 'Recent workouts').waitFor();
  await captureScreen(page, 'notification-bell');
  await pressButton(page, /^Notifications/);
  await captureAtText(page, 'Started following you', 'notifications');
  await pressButton(page, 'Back');
  await openSetting(page, /^Privacy zones/);
  await captureAtText(page, /^Zone \d/, 'privacy-zones');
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
  await captureAtText(page, /^No comments yet/, 'comments-empty');
  await setOnline(page, false);
  await sendComment(page, 'Windy on the way back, but the new shoes felt great.');
  await captureAtText(page, 'Waiting to send', 'comments-offline');
  await setOnline(page, true);
  await page.reload();
  await openSetting(page, /^Blocked people/);
  await captureAtText(page, 'Victor Lund', 'blocked-people');
});

test('community without content', async ({page}) => {
  await openFeed(page, await createAccount());
  await captureAtText(page, 'People to follow', 'feed-empty');
  await pressButton(page, 'Find people');
  await captureScreen(page, 'people-find');
  await page.getByLabel('Search by name').fill('Zebedee');
  await captureAtText(page, 'Nobody by that name', 'people-no-match');
  await pressButton(page, 'Your profile');
  await captureAtText(page, 'No shared workouts yet', 'person-profile-empty');
  await page.evaluate(
    targetId =>
      window.phone.adapters.push.emitMessage({kind: 'like', targetId, text: '', isOpened: true}),
    NIL_UUID,
  );
  await captureAtText(page, 'This workout is not available', 'shared-workout-missing');
  await page.reload();
  await pressButton(page, 'Notifications');
  await captureAtText(page, 'Nothing new yet', 'notifications-empty');
  await pressButton(page, 'Back');
  await openSetting(page, /^Privacy zones/);
  await captureAtText(page, 'No zones yet', 'privacy-zones-empty');
  await pressButton(page, 'Back');
  await pressButton(page, /^Blocked people/);
  await captureAtText(page, 'Nobody is blocked', 'blocked-people-empty');
});

test('community without a server', async ({page}) => {
  await openApp(page, await createAccount());
  await stallRequests(page, '/feed');
  await failRequests(page, '/people');
  await openTab(page, 'Community');
  await captureScreen(page, 'feed-loading');
  await pressButton(page, 'Find people');
  await captureAtText(page, 'That did not load', 'people-error');
  await setOnline(page, false);
  await page.getByLabel('Search by name').fill('Jonas');
  await captureAtText(page, /^You are offline$/, 'people-offline');
});
