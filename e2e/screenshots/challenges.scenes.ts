import {createChallenge, joinChallenge} from '../support/challenges';
import {findText, openApp, openTab, pressButton, setOnline, test} from '../support/phone';
import {pickPhoto} from '../support/photos';
import {getFutureDate} from '../support/plans';
import {createAccount, uploadWorkout} from '../support/server';
import {captureAtText, captureScreen, getSeededAccount} from './capture';

test('a challenge under way', async ({page}) => {
  await openApp(page, await getSeededAccount());
  await captureAtText(page, 'The long way north', 'challenge-home-card');
  await openTab(page, 'Community');
  await page
    .getByRole('button', {name: 'Photo 1 of 2'})
    .locator('img')
    .waitFor({state: 'attached'});
  await captureScreen(page, 'challenge-feed');
  await pressButton(page, 'Photo 1 of 2');
  await captureScreen(page, 'photo');
  await pressButton(page, 'Back');
  await pressButton(page, /^The long way north/);
  await page.getByRole('list', {name: 'Standings'}).waitFor();
  await captureScreen(page, 'challenge');
  await pressButton(page, '2 comments');
  await captureAtText(page, 'Count me in.', 'challenge-comments');
  await pressButton(page, 'Back');
  await pressButton(page, 'Invite');
  await captureAtText(page, 'Join by link', 'challenge-invite');
});

test('a first challenge', async ({page}) => {
  await openApp(page, await createAccount());
  await openTab(page, 'Community');
  await pressButton(page, /^Challenges/);
  await captureAtText(page, 'No challenges yet', 'challenges-empty');
  await pressButton(page, 'New challenge');
  await captureScreen(page, 'challenge-form');
  await captureAtText(page, 'Count workouts entered by hand', 'challenge-form-rules');
});

test('links', async ({page}) => {
  const creator = await createAccount();
  const challenge = await createChallenge(creator);
  await page.goto(challenge.inviteUrl);
  await captureScreen(page, 'web-challenge');
  await page.goto((await creator.api.put('/me/friend-link')).data.url);
  await captureScreen(page, 'web-friend-link');
  await openApp(page, await createAccount(), `/c/${challenge.inviteToken}`);
  await captureAtText(page, 'Join the challenge', 'challenge-invitation');
  await creator.api.delete(`/challenges/${challenge.id}/link`);
  await page.goto(`/c/${challenge.inviteToken}`);
  await captureAtText(page, 'no longer works', 'challenge-link-revoked');
});

test('challenges of every phase, in miles', async ({page}) => {
  const creator = await createAccount({displayName: 'Olivia Featherstonehaugh-Cholmondeley'});
  const member = await createAccount({displayName: 'Bo Friend', units: 'imperial'});
  const endDate = getFutureDate(-1);
  const rulesByScene = {
    trophy: {name: 'Harbour four', mode: 'individual', target: 4000, endDate},
    missed: {name: 'Ten hours', metric: 'time', target: 36_000, endDate},
    behind: {name: 'From Helsinki to Utsjoki and all the way back again', target: 2_500_000},
    upcoming: {
      name: 'Hill week',
      metric: 'elevationGain',
      target: 1000,
      startDate: getFutureDate(1),
    },
  };
  for (const rules of Object.values(rulesByScene)) {
    await joinChallenge(member, await createChallenge(creator, rules));
  }
  await uploadWorkout(member, {startAt: `${getFutureDate(-3)}T10:00:00Z`});
  await openApp(page, member);
  await pressButton(page, 'See all challenges');
  await captureAtText(page, 'Under way', 'challenges');
  for (const [scene, {name}] of Object.entries(rulesByScene)) {
    await pressButton(page, new RegExp(`^${name}`));
    await page.getByRole('list', {name: 'Standings'}).waitFor();
    await captureScreen(page, `challenge-${scene}`);
    await pressButton(page, 'Back');
  }
});

test('photos and an image of a run', async ({page}) => {
  await openApp(page, await getSeededAccount('free'));
  await pressButton(page, /\d\.\d\d km/);
  await findText(page, 'Splits').first().waitFor();
  await setOnline(page, false);
  await pickPhoto(page, 'Add photos');
  await captureAtText(page, 'waiting to upload', 'workout-photos');
  await pressButton(page, 'Share as an image');
  await captureScreen(page, 'share-image');
  await page.getByRole('radio', {name: 'Tall'}).click();
  await pressButton(page, 'Photo 1');
  await captureScreen(
    page,
    'share-image-tall',
    page.getByRole('img', {name: 'Preview of the image'}),
  );
});
