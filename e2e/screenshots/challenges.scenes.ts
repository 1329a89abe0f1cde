import {createChallenge, formatDateIn} from '../support/challenges';
import {findText, openApp, openTab, pressButton, setOnline, test} from '../support/phone';
import {pickPhoto} from '../support/photos';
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

test('a link, and a finished challenge', async ({page}) => {
  const [creator, friend] = [
    await createAccount(),
    await createAccount({displayName: 'Bo Friend'}),
  ];
  const challenge = await createChallenge(creator, {
    mode: 'individual',
    target: 4000,
    endDate: formatDateIn(-1),
  });
  await uploadWorkout(friend, {startAt: `${formatDateIn(-3)}T10:00:00Z`});
  await page.goto(challenge.inviteUrl);
  await captureScreen(page, 'web-challenge');
  await openApp(page, friend, `/c/${challenge.inviteToken}`);
  await captureAtText(page, 'Join the challenge', 'challenge-invitation');
  await pressButton(page, 'Join the challenge');
  await page.getByRole('list', {name: 'Standings'}).waitFor();
  await captureScreen(page, 'challenge-trophy');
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
