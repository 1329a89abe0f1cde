import {buildStraightTrack} from '../../support/builders';
import {startPhone} from '../../support/testPhone';
import {interceptNextSync, listSentBatches, readWorkout, syncPhone} from './syncHelpers';

it('resolves the id of a merged duplicate to the surviving workout', async () => {
  const phone = await startPhone();
  const mergeTargetId = await phone.createWorkout();
  interceptNextSync(phone, ({body}) => ({
    results: [
      {status: 'deleted', workoutId: body.mutations[0].workoutId, mergedIntoId: mergeTargetId},
    ],
  }));

  const duplicateId = await phone.createWorkout();

  expect((await readWorkout(phone, duplicateId)).id).toBe(mergeTargetId);
});

it('uploads an edit that was made while its workout was being merged', async () => {
  const phone = await startPhone();
  const mergedIntoId = await phone.createWorkout();
  interceptNextSync(phone, async ({body}) => {
    const {workoutId} = body.mutations[0];
    await phone.services.workouts.updateWorkout(workoutId, {notes: 'Windy'});
    return {results: [{status: 'deleted', workoutId, mergedIntoId}]};
  });

  await phone.createWorkout();

  expect(listSentBatches(phone).at(-1)[0].workout.notes).toBe('Windy');
});

it('uploads a pending edit of a workout whose merge arrives by a pull', async () => {
  const phone = await startPhone();
  const {adapters, server, services} = phone;
  const mergedIntoId = await phone.createWorkout();
  const workoutId = await phone.createWorkout();
  adapters.networkStatus.setOnline(false);
  await services.workouts.updateWorkout(workoutId, {notes: 'Windy'});
  server.tombstones.set(workoutId, {workoutId, mergedIntoId, revision: ++server.revision});

  adapters.networkStatus.setOnline(true);
  await syncPhone(phone);

  expect(listSentBatches(phone).at(-1)[0].workout.notes).toBe('Windy');
});

it('downloads a track again after a merge has added its altitude', async () => {
  const phone = await startPhone();
  const {server} = phone;
  const workoutId = await phone.createWorkout({}, buildStraightTrack({distanceM: 40}));
  server.tracks.get(workoutId).altM.fill(12);
  Object.assign(server.workouts.get(workoutId), {trackVersion: 1, revision: ++server.revision});

  await syncPhone(phone);

  expect((await phone.services.workouts.loadTrack(workoutId)).points[0].altM).toBe(12);
});
