import {randomUUID} from 'node:crypto';

import {expect, type Page} from '@playwright/test';
import {range} from 'lodash';

import {createChallenge, joinChallenge} from './support/challenges';
import {
  findText,
  openApp,
  openSecondPhone,
  openTab,
  pressButton,
  setOnline,
  test,
} from './support/phone';
import {createAccount, uploadWorkout} from './support/server';

function findStanding(page: Page, name: string) {
  return page.getByRole('list', {name: 'Standings'}).getByRole('button', {name});
}

test('a follower accepts an invitation, and their private run counts', async ({page, browser}) => {
  const [creator, friend] = [
    await createAccount(),
    await createAccount({displayName: 'Bo Friend'}),
  ];
  await friend.api.put(`/me/followees/${creator.id}`);
  await openApp(page, creator);
  await openTab(page, 'Community');
  await pressButton(page, /^Challenges/);
  await pressButton(page, 'New challenge');
  await page.getByLabel('Name', {exact: true}).fill('Harbour hundred');
  await page.getByLabel('Goal', {exact: true}).fill('100');
  await pressButton(page, 'Create challenge');
  await pressButton(page, 'Invite');
  await pressButton(page, 'Invite Bo Friend');
  await findText(page, 'Invited').waitFor();
  const [{startDate}] = (await creator.api.get('/challenges')).data;
  await uploadWorkout(friend, {startAt: `${startDate}T00:00:00+14:00`, utcOffsetMin: 840});

  const friendPage = await openSecondPhone(browser, friend);
  await pressButton(friendPage, /^Harbour hundred/);
  await expect(findText(friendPage, 'private workouts included')).toBeVisible();
  await pressButton(friendPage, 'Join the challenge');

  await expect(findStanding(friendPage, '1. You, 5 km')).toBeVisible();
  await expect(findStanding(friendPage, '2. Ada Runner, 0 km')).toBeVisible();
});

test('a link opens without an account, and in the app leads to joining', async ({page}) => {
  const {inviteUrl, inviteToken} = await createChallenge(await createAccount());
  await page.goto(inviteUrl);
  await expect(page.getByRole('heading', {name: 'Harbour ten'})).toBeVisible();

  await openApp(page, await createAccount(), `/c/${inviteToken}`);
  await pressButton(page, 'Join the challenge');

  await expect(findStanding(page, '1. You, 0 km')).toBeVisible();
});

test('an entry that syncs late brings the trophy, and its deletion takes it away', async ({
  page,
}) => {
  const [creator, friend] = [await createAccount(), await createAccount()];
  await joinChallenge(friend, await createChallenge(creator));
  await uploadWorkout(friend);
  await openApp(page, creator);
  await findText(page, '5 of 10 km together').waitFor();
  await setOnline(page, false);
  await pressButton(page, 'Log a workout');
  await page.getByLabel('Minutes').fill('30');
  await page.getByLabel('Distance', {exact: true}).fill('5');
  await pressButton(page, 'Save workout');
  await pressButton(page, 'Back');

  await setOnline(page, true);
  await pressButton(page, /^Harbour ten/);
  await expect(findText(page, 'You made it, together')).toBeVisible();

  await pressButton(page, 'Back');
  await pressButton(page, /5\.00 km/);
  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete workout');
  await pressButton(page, 'Delete');
  await expect(findText(page, '5 of 10 km together')).toBeVisible();
});

test('a sent comment scrolls into view, and notifies the others in the thread', async ({
  page,
  browser,
}) => {
  const [creator, friend] = [await createAccount(), await createAccount()];
  const challenge = await createChallenge(creator);
  await joinChallenge(friend, challenge);
  for (const index of range(25)) {
    await friend.api.post(`/challenges/${challenge.id}/comments`, {
      id: randomUUID(),
      text: `Lap ${index}`,
    });
  }
  await openApp(page, creator);
  await pressButton(page, /^Harbour ten/);
  await pressButton(page, '25 comments');

  await page.getByRole('textbox').fill('See you on Sunday');
  await page.getByRole('textbox').press('Enter');

  await expect(findText(page, 'See you on Sunday')).toBeInViewport();
  const friendPage = await openSecondPhone(browser, friend);
  await pressButton(friendPage, /^Notifications/);
  await expect(findText(friendPage, 'See you on Sunday')).toBeVisible();
});

test('a removed member no longer has the challenge', async ({page}) => {
  const [creator, friend] = [await createAccount(), await createAccount()];
  const challenge = await createChallenge(creator);
  await joinChallenge(friend, challenge);
  await openApp(page, friend);
  await findText(page, 'Harbour ten').waitFor();

  await creator.api.delete(`/challenges/${challenge.id}/members/${friend.id}`);
  await openTab(page, 'Community');

  await expect(findText(page, 'Work towards a goal with friends.')).toBeVisible();
});

test('blocking a member takes them out of the standings', async ({page}) => {
  const [creator, member] = [
    await createAccount(),
    await createAccount({displayName: 'Bo Friend'}),
  ];
  await joinChallenge(member, await createChallenge(creator));
  await uploadWorkout(member);
  await openApp(page, creator);
  await pressButton(page, /^Harbour ten/);

  await findStanding(page, '1. Bo Friend, 5 km').click();
  await pressButton(page, 'More actions');
  await pressButton(page, 'Block Bo Friend');
  await pressButton(page, 'Block');
  await pressButton(page, 'Go back');

  await expect(findStanding(page, '1. You, 0 km')).toBeVisible();
  await expect(findStanding(page, 'Bo Friend')).toBeHidden();
});

test("a friend link leads to its sender's profile", async ({page}) => {
  const sender = await createAccount({displayName: 'Bo Friend'});
  const {url} = (await sender.api.put('/me/friend-link')).data;

  await openApp(page, await createAccount(), new URL(url).pathname);

  await expect(page.getByRole('heading', {name: 'Bo Friend'}).first()).toBeVisible();
});
