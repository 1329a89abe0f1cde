import {screen} from '@testing-library/react-native';

import {HttpError} from '../../support/InMemoryServer';
import {pressControl, renderApp} from '../../support/renderApp';
import {startPhone} from '../../support/testPhone';
import {interceptNextSync, readWorkout, SYNC_ENDPOINT, syncPhone} from './syncHelpers';

const fieldErrors = [{field: 'body', code: 'storage_quota_exceeded', message: ''}];

async function createWorkoutOverQuota() {
  const phone = await startPhone();
  const storedId = await phone.createWorkout({title: 'Old run'});
  interceptNextSync(phone, () => ({results: [{status: 'rejected', fieldErrors}]}));
  return {phone, storedId, refusedId: await phone.createWorkout({title: 'New run'})};
}

it('says why a workout is on this phone only', async () => {
  const {phone} = await createWorkoutOverQuota();
  await renderApp(phone);

  await pressControl(/New run/);

  expect(await screen.findByText(/phone only\. Your account has used its 10 GB/)).toBeVisible();
});

it('uploads the workout once another is deleted', async () => {
  const {phone, storedId, refusedId} = await createWorkoutOverQuota();

  await phone.services.workouts.deleteWorkout(storedId);
  await syncPhone(phone);

  expect((await readWorkout(phone, refusedId)).syncStatus).toBe('synced');
});

it.each([408, 429])('keeps a workout pending after status %d', async status => {
  const phone = await startPhone();
  phone.server.setHandler(SYNC_ENDPOINT, () => {
    throw new HttpError(status);
  });

  const workoutId = await phone.createWorkout();

  expect((await readWorkout(phone, workoutId)).syncStatus).toBe('pending');
});
