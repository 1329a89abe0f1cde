import {API_URL} from '../support/environment';
import {findText, openApp, openTab, pressButton, test} from '../support/phone';
import {createAccount, uploadWorkout} from '../support/server';
import {captureScreen} from './capture';

const fieldErrors = [{field: 'body', code: 'storage_quota_exceeded', message: ''}];

test('a workout over the storage quota', async ({page}) => {
  const account = await createAccount();
  await uploadWorkout(account);
  await openApp(page, account);
  await openTab(page, 'History');
  await pressButton(page, /Morning run/);
  await page.route(`${API_URL}/workouts/sync`, route =>
    route.fulfill({json: {results: [{status: 'rejected', fieldErrors}]}}),
  );
  await pressButton(page, 'Edit');
  await page.getByRole('textbox', {name: 'Notes', exact: true}).fill('Windy');
  await pressButton(page, 'Save changes');
  await findText(page, /10 GB of storage/).waitFor();
  await captureScreen(page, 'workout-over-quota');
});
