import {buildWorkoutFields} from '../support/builders';
import {flushPromises} from '../support/flushPromises';
import {interceptStatements} from '../support/interceptStatements';
import {getSnapshot, runNorth, startRecordingPhone} from '../support/recording';
import {startPhone} from '../support/testPhone';
import {
  getRuntimeStatus,
  revokeSession,
  SECOND_USER_ID,
  signOut,
  switchAccount,
} from './sessionSupport';

async function startPhoneWithUnsyncedWorkout() {
  const phone = await startPhone();
  phone.adapters.networkStatus.setOnline(false);
  phone.services.preferences.setState({lastPrivacy: 'public'});
  return {phone, userId: phone.services.userId, workoutId: await phone.createWorkout()};
}

it('returns to the running account when a retry follows a storage failure', async () => {
  const phone = await startPhone();
  jest.spyOn(phone.adapters.keyValueStore, 'getItem').mockRejectedValueOnce(new Error('busy'));
  await phone.runtime.loadServices();

  await phone.runtime.loadServices();

  expect(getRuntimeStatus(phone)).toBe('signedIn');
});

it('runs no service after a launch that fails', async () => {
  const phone = await startPhone();
  interceptStatements(phone, /from "recordings"/, () => Promise.reject(new Error('busy')));
  await phone.restartApp();
  await flushPromises();
  phone.server.requests.length = 0;

  await phone.adapters.backgroundFetch.runTask();

  expect(phone.server.requests).toEqual([]);
});

it('does not record when a sign-out overtakes Start', async () => {
  const phone = await startPhone();

  await Promise.all([phone.startRecording(), signOut(phone)]);

  expect(phone.adapters.foregroundService.store.getState().isRunning).toBe(false);
});

describe('a 401 that a refresh cannot resolve', () => {
  it('signs out', async () => {
    const phone = await startPhone();

    await revokeSession(phone);

    expect(getRuntimeStatus(phone)).toBe('signedOut');
  });

  it('does not interrupt a recording', async () => {
    const phone = await startRecordingPhone();

    await revokeSession(phone);
    await runNorth(phone, 100);

    expect(getRuntimeStatus(phone)).toBe('signedIn');
    expect(getSnapshot(phone).distanceM).toBeCloseTo(100, -1);
  });

  async function saveRecordingAfterRevocation() {
    const phone = await startRecordingPhone();
    const {workoutId} = getSnapshot(phone);
    await revokeSession(phone);
    phone.adapters.networkStatus.setOnline(false);
    await phone.services.recorder.finishRecording();
    await phone.services.recorder.saveRecording(buildWorkoutFields());
    await flushPromises();
    return {phone, workoutId};
  }

  it('signs out once the recording is saved', async () => {
    const {phone} = await saveRecordingAfterRevocation();

    expect(getRuntimeStatus(phone)).toBe('signedOut');
  });

  it('uploads the saved recording at the next sign-in', async () => {
    const {phone, workoutId} = await saveRecordingAfterRevocation();
    phone.adapters.networkStatus.setOnline(true);

    await phone.signIn();

    expect([...phone.server.workouts.keys()]).toEqual([workoutId]);
  });
});

describe('two accounts on one phone', () => {
  it("neither shows nor uploads the other account's workouts", async () => {
    const {phone} = await startPhoneWithUnsyncedWorkout();

    await switchAccount(phone, SECOND_USER_ID);

    expect(await phone.listWorkouts()).toEqual([]);
    expect(phone.server.workouts.size).toBe(0);
  });

  it('keeps their preferences apart', async () => {
    const {phone} = await startPhoneWithUnsyncedWorkout();

    await switchAccount(phone, SECOND_USER_ID);

    expect(phone.services.preferences.getState().lastPrivacy).toBe('private');
  });

  it("keeps one account's unsynced workout when the other is erased", async () => {
    const {phone, userId, workoutId} = await startPhoneWithUnsyncedWorkout();
    await switchAccount(phone, SECOND_USER_ID);

    await phone.runtime.eraseAccount(SECOND_USER_ID);

    await switchAccount(phone, userId);
    expect([...phone.server.workouts.keys()]).toEqual([workoutId]);
  });
});

describe('eraseAccount', () => {
  it('removes the database and the preferences', async () => {
    const {phone, userId} = await startPhoneWithUnsyncedWorkout();

    await phone.runtime.eraseAccount(userId);

    await switchAccount(phone, userId);
    expect(await phone.listWorkouts()).toEqual([]);
    expect(phone.services.preferences.getState().lastPrivacy).toBe('private');
  });

  it('removes the copy of an exported file', async () => {
    const {phone, userId} = await startPhoneWithUnsyncedWorkout();
    await phone.adapters.files.shareTextFile({name: 'run.gpx', mimeType: 'text/xml'}, '<gpx/>');

    await phone.runtime.eraseAccount(userId);

    expect(phone.adapters.files.sharedFiles).toEqual([]);
  });

  it('finishes an interrupted erasure at the next launch', async () => {
    const {phone, userId} = await startPhoneWithUnsyncedWorkout();
    jest.spyOn(phone.adapters.sqlite, 'deleteDatabase').mockRejectedValueOnce(new Error('busy'));
    await phone.runtime.eraseAccount(userId);

    await phone.restartApp();

    await switchAccount(phone, userId);
    expect(await phone.listWorkouts()).toEqual([]);
  });
});
