import {buildStraightTrack, NOW_MS} from '../../support/builders';
import {HttpError, NetworkError} from '../../support/InMemoryServer';
import {startPhone} from '../../support/testPhone';
import {
  interceptNextSync,
  listSentBatches,
  readWorkout,
  SYNC_ENDPOINT,
  syncPhone,
} from './syncHelpers';

it('keeps a workout pending while offline', async () => {
  const phone = await startPhone();
  phone.adapters.networkStatus.setOnline(false);

  const workoutId = await phone.createWorkout();

  expect(await readWorkout(phone, workoutId)).toMatchObject({syncStatus: 'pending'});
});

it('files a workout under the date at its own UTC offset', async () => {
  const phone = await startPhone();

  const workoutId = await phone.createWorkout({startAt: '2026-05-03T16:00:00Z', utcOffsetMin: 540});

  expect((await readWorkout(phone, workoutId)).localDate).toBe('2026-05-04');
});

it.each(['track', 'workout.source', 'workout.goal'])(
  'sends an edit without %s',
  async fieldPath => {
    const phone = await startPhone();
    const workoutId = await phone.createWorkout({}, buildStraightTrack({distanceM: 40}));

    await phone.services.workouts.updateWorkout(workoutId, {title: 'Edited'});
    await syncPhone(phone);

    expect(listSentBatches(phone)[1][0]).not.toHaveProperty(fieldPath);
  },
);

it('retries by itself after a server fault', async () => {
  const phone = await startPhone();
  const restoreHandler = phone.server.failEndpoint(SYNC_ENDPOINT, new HttpError(503));
  const workoutId = await phone.createWorkout();
  restoreHandler();

  await phone.adapters.clock.advanceTime(31_000);

  expect(await readWorkout(phone, workoutId)).toMatchObject({syncStatus: 'synced'});
});

it('repeats the same mutationId after a lost request', async () => {
  const phone = await startPhone();
  interceptNextSync(phone, () => {
    throw new NetworkError();
  });

  await phone.createWorkout();
  await syncPhone(phone);

  const [[firstAttempt], [secondAttempt]] = listSentBatches(phone);
  expect(secondAttempt.mutationId).toBe(firstAttempt.mutationId);
});

it('keeps an edit that was made during the upload', async () => {
  const phone = await startPhone();
  interceptNextSync(phone, async (request, defaultHandler) => {
    await phone.services.workouts.updateWorkout(request.body.mutations[0].workoutId, {
      title: 'Edited',
    });
    return defaultHandler(request);
  });

  const workoutId = await phone.createWorkout();

  expect(phone.server.workouts.get(workoutId).title).toBe('Edited');
});

it('stamps an edit later than the version it changed, even with a slow clock', async () => {
  const phone = await startPhone();
  const workoutId = await phone.createWorkout();
  phone.adapters.clock.setTime(NOW_MS - 60_000);

  await phone.services.workouts.updateWorkout(workoutId, {title: 'Edited'});
  await syncPhone(phone);

  expect(Date.parse(listSentBatches(phone).at(-1)[0].editTimes.title.minTime)).toBe(NOW_MS + 1);
});

it('stamps an import with its start, so that it loses to any edit of the same workout', async () => {
  const phone = await startPhone();

  await phone.createWorkout({source: 'import', startAt: '2026-01-05T07:00:00.000Z'});

  expect(listSentBatches(phone)[0][0].updatedAt).toBe('2026-01-05T07:00:00.000Z');
});

describe('a rejected workout', () => {
  const fieldErrors = [{field: 'startAt', code: 'start_in_future', message: ''}];

  async function createRejectedWorkout() {
    const phone = await startPhone();
    interceptNextSync(phone, () => ({results: [{status: 'rejected', fieldErrors}]}));
    return {phone, workoutId: await phone.createWorkout()};
  }

  it('stays on the phone with its field error', async () => {
    const {phone, workoutId} = await createRejectedWorkout();

    expect(await readWorkout(phone, workoutId)).toMatchObject({
      syncStatus: 'rejected',
      fieldErrors,
    });
  });

  it('does not block a later workout', async () => {
    const {phone} = await createRejectedWorkout();

    const laterWorkoutId = await phone.createWorkout();

    expect([...phone.server.workouts.keys()]).toEqual([laterWorkoutId]);
  });

  it('is sent again after an edit', async () => {
    const {phone, workoutId} = await createRejectedWorkout();

    await phone.services.workouts.updateWorkout(workoutId, {title: 'Edited'});
    await syncPhone(phone);

    expect((await readWorkout(phone, workoutId)).syncStatus).toBe('synced');
  });
});

it('does not repeat a rejected deletion', async () => {
  const phone = await startPhone();
  interceptNextSync(phone, () => ({results: [{status: 'rejected', fieldErrors: []}]}));

  await phone.services.workouts.deleteWorkout('invalid-id');
  await syncPhone(phone);

  expect(listSentBatches(phone)).toHaveLength(1);
});

it('uploads the other workouts when a proxy refuses one as too large', async () => {
  const phone = await startPhone();
  const defaultHandler = phone.server.setHandler(SYNC_ENDPOINT, request => {
    if (request.body.mutations.some(mutation => mutation.track)) {
      throw new HttpError(413);
    }
    return defaultHandler(request);
  });
  phone.adapters.networkStatus.setOnline(false);
  await phone.createWorkout({}, buildStraightTrack({distanceM: 40}));
  const smallWorkoutId = await phone.createWorkout();

  phone.adapters.networkStatus.setOnline(true);
  await syncPhone(phone);

  expect([...phone.server.workouts.keys()]).toEqual([smallWorkoutId]);
});

it('limits a batch by bytes', async () => {
  const phone = await startPhone();
  const track = buildStraightTrack({distanceM: 40_000});
  phone.adapters.networkStatus.setOnline(false);
  await phone.createWorkout({}, track);
  await phone.createWorkout({}, track);

  phone.adapters.networkStatus.setOnline(true);
  await syncPhone(phone);

  expect(listSentBatches(phone).map(batch => batch.length)).toEqual([1, 1]);
});

describe('a second phone', () => {
  async function startTwoPhones() {
    const firstPhone = await startPhone();
    const workoutId = await firstPhone.createWorkout({}, buildStraightTrack({distanceM: 40}));
    return {firstPhone, workoutId, secondPhone: await startPhone({server: firstPhone.server})};
  }

  it('downloads a track once and then has it offline', async () => {
    const {secondPhone, workoutId} = await startTwoPhones();
    await secondPhone.services.workouts.loadTrack(workoutId);
    secondPhone.adapters.networkStatus.setOnline(false);

    const track = await secondPhone.services.workouts.loadTrack(workoutId);

    expect(track.points).toHaveLength(11);
  });

  it('drops its pending edit of a workout that the first phone deleted', async () => {
    const {firstPhone, secondPhone, workoutId} = await startTwoPhones();
    await firstPhone.services.workouts.deleteWorkout(workoutId);
    await syncPhone(firstPhone);

    await secondPhone.services.workouts.updateWorkout(workoutId, {title: 'Edited'});
    await syncPhone(secondPhone);

    expect(await readWorkout(secondPhone, workoutId)).toBeNull();
  });

  it('removes a workout that the first phone deleted', async () => {
    const {firstPhone, secondPhone, workoutId} = await startTwoPhones();
    await firstPhone.services.workouts.deleteWorkout(workoutId);
    await syncPhone(firstPhone);

    await syncPhone(secondPhone);

    expect(await readWorkout(secondPhone, workoutId)).toBeNull();
  });
});
