import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';

import {expect, type Page} from '@playwright/test';

import {buildStraightTrack} from '../test/support/builders';
import {buildTrackedFields} from '../test/support/workoutLog';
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
import {drawPicture, pickPhoto} from './support/photos';
import {type Account, createAccount, uploadWorkout} from './support/server';

async function openOwnRun(page: Page, overrides = {}) {
  const account = await createAccount();
  const track = buildStraightTrack({distanceM: 2000});
  const workoutId = await uploadWorkout(
    account,
    {...buildTrackedFields(track), ...overrides},
    track,
  );
  await openApp(page, account);
  await pressButton(page, /Morning run/);
  return {account, workoutId};
}

async function listPhotoIds(account: Account, workoutId: string): Promise<string[]> {
  return (await account.api.get(`/shared-workouts/${workoutId}`)).data.photoIds;
}

test("a photo added offline survives a restart and reaches a follower's feed as a thumbnail", async ({
  page,
  browser,
}) => {
  const {account, workoutId} = await openOwnRun(page, {privacy: 'public'});
  const follower = await createAccount();
  await follower.api.put(`/me/followees/${account.id}`);
  await setOnline(page, false);
  await pickPhoto(page, 'Add photos');
  await findText(page, '1 photo is waiting to upload').waitFor();
  await restartApp(page);
  await setOnline(page, true);
  await expect.poll(() => listPhotoIds(account, workoutId)).toHaveLength(1);

  const followerPage = await openSecondPhone(browser, follower);
  const photoUrls: string[] = [];
  followerPage.on(
    'request',
    request => request.url().includes('/photos/') && photoUrls.push(request.url()),
  );
  await openTab(followerPage, 'Community');

  await expect(
    followerPage.getByRole('button', {name: 'Photo 1 of 1'}).locator('img'),
  ).toBeAttached();
  expect(photoUrls.filter(url => !url.endsWith('/thumbnail'))).toEqual([]);
});

test('a removed photo is gone for others, also by its URL', async ({page}) => {
  const {account, workoutId} = await openOwnRun(page, {privacy: 'public'});
  const viewer = await createAccount();
  await pickPhoto(page, 'Add photos');
  await expect.poll(() => listPhotoIds(viewer, workoutId)).toHaveLength(1);
  const [photoId] = await listPhotoIds(account, workoutId);

  await pressButton(page, 'Photo 1 of 1');
  await pressButton(page, 'Remove photo');
  await pressButton(page, 'Remove');

  const fetchStatus = async () =>
    (await viewer.api.get(`/photos/${photoId}/full`, {validateStatus: null})).status;
  await expect.poll(fetchStatus).toBe(404);
});

test('a file that is not an image is refused with the reason', async ({page}) => {
  await openOwnRun(page);

  await pickPhoto(page, 'Add photos', Buffer.from('not a picture'));

  await expect(findText(page, 'That file is not a photo that we can read.')).toBeVisible();
});

test('a profile photo reaches other people', async ({page}) => {
  const [account, viewer] = [await createAccount(), await createAccount()];
  await openApp(page, account);
  await pressButton(page, /^Account/);
  await pressButton(page, 'Edit profile');

  await pickPhoto(page, 'Add a photo');

  await expect
    .poll(async () => (await viewer.api.get(`/people/${account.id}`)).data.photoId)
    .not.toBeNull();
});

test("another person's photo can be reported", async ({page}) => {
  const [owner, viewer] = [await createAccount(), await createAccount()];
  const workoutId = await uploadWorkout(owner, {privacy: 'public'});
  const data = (await drawPicture(page)).toString('base64');
  await owner.api.post('/photos', {id: randomUUID(), workoutId, data});
  await viewer.api.put(`/me/followees/${owner.id}`);
  await openApp(page, viewer);
  await openTab(page, 'Community');
  await pressButton(page, 'Photo 1 of 1');

  await pressButton(page, 'Report photo');
  await page.getByRole('radio', {name: 'Offensive or unsafe'}).click();
  await pressButton(page, 'Send report');

  await expect(findText(page, 'We will look into it.')).toBeVisible();
});

test('a run is shared as a tall image', async ({page}) => {
  await openOwnRun(page);
  await pressButton(page, 'Share as an image');
  await page.getByRole('radio', {name: 'Tall'}).click();
  const download = page.waitForEvent('download');

  await pressButton(page, 'Share image');

  const png = await readFile(await (await download).path());
  const [width, height] = [png.readUInt32BE(16), png.readUInt32BE(20)];
  expect(height / width).toBeCloseTo(16 / 9, 1);
});
