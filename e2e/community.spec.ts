import {expect} from '@playwright/test';

import {
  createAthletes,
  createFriends,
  openFeed,
  openSetting,
  sendComment,
} from './support/community';
import {waitForMail} from './support/mailbox';
import {
  findText,
  openApp,
  openSecondPhone,
  openTab,
  pressButton,
  restartApp,
  setOnline,
  test,
} from './support/phone';
import {tapMap} from './support/routes';
import {createAccount, runServerCommand} from './support/server';

const EMPTY_FEED_TITLE = 'Running is better together';

test('two accounts follow each other, like and comment', async ({page, browser}) => {
  const {owner, ownerName, viewer} = await createAthletes();
  await openFeed(page, viewer);
  await pressButton(page, 'Find people');
  await page.getByLabel('Search by name').fill(ownerName);
  const followResponse = page.waitForResponse('**/me/followees/*');
  await pressButton(page, `Follow ${ownerName}`);
  await followResponse;

  const ownerPhone = await openSecondPhone(browser, owner);
  await pressButton(ownerPhone, 'Notifications, 1 new');
  await pressButton(ownerPhone, /Started following you/);
  const followBackResponse = ownerPhone.waitForResponse('**/me/followees/*');
  await pressButton(ownerPhone, 'Follow Victor Lund');
  await followBackResponse;

  await pressButton(page, 'Back');
  await pressButton(page, 'Like, 0 likes');
  await pressButton(page, '0 comments');
  await sendComment(page, 'Strong work!');
  await expect(findText(page, 'Just now')).toBeVisible();

  await restartApp(ownerPhone);
  await pressButton(ownerPhone, 'Notifications, 2 new');
  await pressButton(ownerPhone, /Commented on “Harbour run”/);
  await expect(ownerPhone.getByRole('button', {name: 'Like, 1 like'})).toBeVisible();
  await expect(findText(ownerPhone, /^Strong work!$/)).toBeVisible();

  await pressButton(ownerPhone, 'More actions: Comment by Victor Lund');
  await pressButton(ownerPhone, 'Delete comment');
  await pressButton(ownerPhone, 'Delete');
  await expect(findText(ownerPhone, /^No comments yet/)).toBeVisible();
});

test("making a workout private removes it from a friend's feed", async ({page, browser}) => {
  const {owner, viewer} = await createFriends();
  await openFeed(page, viewer);
  await expect(findText(page, 'Harbour run')).toBeVisible();
  await openTab(page, 'Home');

  const ownerPhone = await openSecondPhone(browser, owner);
  await pressButton(ownerPhone, /^Harbour run/);
  await pressButton(ownerPhone, 'What others see');
  await pressButton(ownerPhone, /^Change sharing/);
  await ownerPhone.getByRole('radio', {name: 'Only me'}).click();
  await pressButton(ownerPhone, /^Save/);
  await expect(findText(ownerPhone, 'Nobody else can see this')).toBeVisible();

  await openTab(page, 'Community');
  await expect(findText(page, EMPTY_FEED_TITLE)).toBeVisible();
});

test('blocking hides both people from each other until it is undone', async ({page}) => {
  const {owner, viewer} = await createFriends();
  await openFeed(page, viewer);

  await pressButton(page, 'More actions: Harbour run');
  await pressButton(page, /^Block Olivia/);
  await pressButton(page, 'Block');

  await expect(findText(page, EMPTY_FEED_TITLE)).toBeVisible();
  await expect(owner.api.get(`/people/${viewer.id}`)).rejects.toMatchObject({status: 404});

  await openSetting(page, /^Blocked people/);
  await pressButton(page, /^Unblock Olivia/);
  await pressButton(page, 'Unblock');

  await expect(findText(page, 'Nobody is blocked')).toBeVisible();
  expect((await owner.api.get(`/people/${viewer.id}`)).data.displayName).toBe('Victor Lund');
});

test('a like and a comment made offline survive a restart and are sent once', async ({page}) => {
  const {owner, viewer, workoutId} = await createFriends();
  await openFeed(page, viewer);
  await expect(findText(page, 'Harbour run')).toBeVisible();
  await setOnline(page, false);
  await pressButton(page, 'Like, 0 likes');
  await pressButton(page, '0 comments');
  await sendComment(page, 'Strong work!');
  await expect(findText(page, 'Waiting to send')).toBeVisible();
  await pressButton(page, 'Back');

  await restartApp(page);
  await openTab(page, 'Community');
  await expect(page.getByRole('button', {name: 'Unlike, 1 like'})).toBeVisible();
  await setOnline(page, true);

  await expect
    .poll(async () => (await owner.api.get(`/shared-workouts/${workoutId}`)).data)
    .toMatchObject({likeCount: 1, commentCount: 1});
});

test('a report mails the operator a command that removes the workout', async ({page}) => {
  const {viewer} = await createFriends();
  await openFeed(page, viewer);

  await pressButton(page, 'More actions: Harbour run');
  await pressButton(page, 'Report workout');
  await page.getByRole('radio', {name: 'Spam or a fake account'}).click();
  await pressButton(page, 'Send report');
  const mail = await waitForMail('Reply-To', viewer.email);
  await runServerCommand(...mail.body.match(/waypace remove-content \S+ \S+/)[0].split(' '));

  expect((await viewer.api.get('/feed')).data.items).toEqual([]);
});

test('a privacy zone is added in Settings', async ({page}) => {
  await openApp(page, await createAccount());
  await openSetting(page, /^Privacy zones/);

  await pressButton(page, 'Add a zone');
  await tapMap(page, 0, 0);
  await pressButton(page, 'Hide this place');

  await expect(findText(page, 'Zone 1')).toBeVisible();
});
