import {buildStraightTrack, NOW_MS} from '../../support/builders';
import {startPhone} from '../../support/testPhone';
import {buildTrackedFields} from '../../support/workoutLog';
import {
  interceptNextSync,
  listSentBatches,
  readWorkout,
  SYNC_ENDPOINT,
  syncPhone,
} from './syncHelpers';

const track = buildStraightTrack({distanceM: 2000});

async function sendEdit(edit, fields = buildTrackedFields(track)) {
  const phone = await startPhone();
  const workoutId = await phone.createWorkout(fields, track);
  await phone.services.workouts.updateWorkout(workoutId, edit);
  await syncPhone(phone);
  return listSentBatches(phone).at(-1)[0];
}

it('sends only the field that changed', async () => {
  expect((await sendEdit({title: 'Hill reps'})).workout).toEqual({title: 'Hill reps'});
});

it('sends a trim with its metrics', async () => {
  const mutation = await sendEdit({trim: {startOffsetS: 0, endOffsetS: 250}});

  expect(mutation.workout).toMatchObject({trim: {endOffsetS: 250}, distanceM: 1000, movingS: 250});
  expect(Object.keys(mutation.editTimes)).toEqual(['trim']);
});

it('hides the map that a merge may add to a workout that is shared without one', async () => {
  expect((await sendEdit({privacy: 'public'}, {})).workout).toEqual({
    privacy: 'public',
    isMapHidden: true,
  });
});

it('does not send a confirmed edit again with one that was made during its upload', async () => {
  const phone = await startPhone();
  const workoutId = await phone.createWorkout();
  interceptNextSync(phone, async (request, defaultHandler) => {
    await phone.services.workouts.updateWorkout(workoutId, {effort: 7});
    return defaultHandler(request);
  });

  await phone.services.workouts.updateWorkout(workoutId, {title: 'Hill reps'});
  await syncPhone(phone);

  expect(listSentBatches(phone).at(-1)[0].workout).toEqual({effort: 7});
});

it("tells the server the phone's time", async () => {
  const phone = await startPhone();

  await phone.createWorkout();

  const [request] = phone.server.listRequests(SYNC_ENDPOINT);
  expect(Date.parse(request.clientTime)).toBe(NOW_MS);
});

describe('after an unexpected server error in one mutation', () => {
  const FAILURE = {status: 'rejected', fieldErrors: [{field: 'body', code: 'internal_error'}]};

  async function startPhoneWithFailure() {
    const phone = await startPhone();
    const defaultHandler = phone.server.setHandler(SYNC_ENDPOINT, ({body}) => ({
      results: body.mutations.map(mutation =>
        mutation.workout.title === 'Faulty'
          ? FAILURE
          : defaultHandler({body: {mutations: [mutation]}}).results[0],
      ),
    }));
    return {phone, defaultHandler, faultyId: await phone.createWorkout({title: 'Faulty'})};
  }

  it('uploads the other workouts', async () => {
    const {phone} = await startPhoneWithFailure();

    const workoutId = await phone.createWorkout();

    expect((await readWorkout(phone, workoutId)).syncStatus).toBe('synced');
  });

  it('tries that one again later', async () => {
    const {phone, defaultHandler, faultyId} = await startPhoneWithFailure();
    phone.server.setHandler(SYNC_ENDPOINT, defaultHandler);

    await syncPhone(phone);

    expect((await readWorkout(phone, faultyId)).syncStatus).toBe('synced');
  });
});
