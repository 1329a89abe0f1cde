import {buildStraightTrack} from '../../support/builders';
import {startPhone} from '../../support/testPhone';
import {interceptNextSync, syncPhone} from './syncHelpers';

it('uploads a workout again when the server is restored between a pull and a push', async () => {
  const phone = await startPhone();
  const workoutId = await phone.createWorkout();
  interceptNextSync(phone, (request, defaultHandler) => {
    phone.server.workouts.clear();
    phone.server.syncEpoch = 'epoch-2';
    return defaultHandler(request);
  });
  phone.adapters.networkStatus.setOnline(false);
  await phone.createWorkout();

  phone.adapters.networkStatus.setOnline(true);
  await syncPhone(phone);

  expect(phone.server.workouts.has(workoutId)).toBe(true);
});

it('uploads a workout and its track again after the server is restored without them', async () => {
  const phone = await startPhone();
  const workoutId = await phone.createWorkout({}, buildStraightTrack({distanceM: 40}));
  phone.server.workouts.clear();
  phone.server.tracks.clear();
  phone.server.syncEpoch = 'epoch-2';

  await syncPhone(phone);

  expect(phone.server.tracks.get(workoutId).t).toHaveLength(11);
});

it('repeats a deletion after the server is restored from before it', async () => {
  const phone = await startPhone();
  const workoutId = await phone.createWorkout();
  const backedUpWorkout = phone.server.workouts.get(workoutId);
  await phone.services.workouts.deleteWorkout(workoutId);
  await syncPhone(phone);
  phone.server.workouts.set(workoutId, backedUpWorkout);
  phone.server.tombstones.clear();
  phone.server.syncEpoch = 'epoch-2';

  await syncPhone(phone);

  expect(phone.server.workouts.has(workoutId)).toBe(false);
});
