import {ACTIVITY_TYPE_IDS} from '../../support/builders';
import {flushPromises} from '../../support/flushPromises';
import {startDevices, startRun} from './devices';

const closeToMeters = (distanceM: number) => expect.closeTo(distanceM, -1.3);

async function restoreLink({link, waitSeconds}) {
  link.isUp = true;
  await waitSeconds(6);
}

it('keeps one workout when the phone stays behind at 600 m of a run started on the watch', async () => {
  const devices = await startRun('watch');
  await devices.runMeters(600);
  devices.leavePhone();
  await devices.runMeters(400);
  await devices.pressButton('finish');

  await restoreLink(devices);

  expect(await devices.phone.listWorkouts()).toMatchObject([{distanceM: closeToMeters(1000)}]);
});

describe('when the watch joins a run at 200 m and the phone stays behind at 300 m', () => {
  async function runWithoutPhone() {
    const devices = await startDevices();
    await devices.phone.startRecording({activityTypeId: 5});
    await devices.runMeters(200);
    await devices.openWatch();
    await devices.runMeters(100);
    devices.leavePhone();
    await devices.runMeters(300);
    return devices;
  }

  it('counts on from the distance of the phone', async () => {
    const {getDisplay} = await runWithoutPhone();

    expect(getDisplay()).toMatchObject({
      owner: 'watch',
      recording: {distanceM: closeToMeters(600)},
    });
  });

  it('pauses on the watch', async () => {
    const {getDisplay, pressButton} = await runWithoutPhone();

    await pressButton('pause');

    expect(getDisplay().recording.status).toBe('paused');
  });

  it("uploads both parts, and ends the phone's at the watch's finish", async () => {
    const devices = await runWithoutPhone();
    const {workoutId} = devices.phone.services.recorder.store.getState();
    await devices.pressButton('finish');
    await devices.waitSeconds(120);

    await restoreLink(devices);

    expect(await devices.phone.listWorkouts()).toMatchObject([
      {replacesWorkoutId: workoutId, activityTypeId: 5, distanceM: closeToMeters(400)},
      {id: workoutId, durationS: expect.closeTo(150, -1), distanceM: closeToMeters(300)},
    ]);
  });
});

describe('after a dropout of 40 s', () => {
  async function runThroughDropout() {
    const devices = await startRun('watch');
    devices.link.isUp = false;
    await devices.runMeters(160);
    devices.link.isUp = true;
    await devices.runMeters(120);
    return devices;
  }

  it('pauses the phone from the watch', async () => {
    const {pressButton, getPhoneStatus} = await runThroughDropout();

    await pressButton('pause');

    expect(getPhoneStatus()).toBe('paused');
  });

  it('pauses the watch from the phone', async () => {
    const {phone, getDisplay} = await runThroughDropout();

    await phone.services.recorder.pauseRecording();
    await flushPromises();

    expect(getDisplay().recording.status).toBe('paused');
  });

  it('finishes the watch from the phone, and leaves the save to the user', async () => {
    const {phone, getDisplay, getPhoneStatus} = await runThroughDropout();

    await phone.services.recorder.finishRecording();
    await flushPromises();

    expect([getDisplay().screen, getPhoneStatus()]).toEqual(['summary', 'finished']);
  });
});

it('keeps a Finish that is pressed 3 s into a dropout', async () => {
  const devices = await startRun('watch');
  await devices.runMeters(280);
  devices.link.isUp = false;
  await devices.runMeters(12);
  await devices.pressButton('finish');
  await devices.waitSeconds(20);

  await restoreLink(devices);

  expect(devices.getPhoneStatus()).toBeNull();
  expect(devices.getDisplay()).toMatchObject({screen: 'summary', isSavedOnPhone: true});
});

it('repeats a lost command without taking ownership', async () => {
  const {link, pressButton, waitSeconds, getPhoneStatus, getDisplay} = await startRun('watch');
  link.isUp = false;
  await pressButton('pause');
  link.isUp = true;

  await waitSeconds(5);

  expect([getPhoneStatus(), getDisplay().owner]).toEqual(['paused', 'phone']);
});

it('keeps its own copy when a phone within reach has missed the distance', async () => {
  const {phone, runMeters, pressButton} = await startRun('watch');
  phone.adapters.replay.store.setState({hasSignal: false});
  await runMeters(400);

  await pressButton('finish');

  expect(await phone.listWorkouts()).toMatchObject([{distanceM: closeToMeters(400)}]);
});

it("lets the phone record on when a killed watch's checkpoint arrives", async () => {
  const devices = await startRun('phone');
  devices.link.isUp = false;
  await devices.runMeters(280);
  devices.watch.restartApp();

  await restoreLink(devices);

  expect(devices.getPhoneStatus()).toBe('recording');
});

it('gives a cue after 5 minutes of an indoor workout without the phone', async () => {
  const {phone, openWatch, leavePhone, waitSeconds, getDisplay} = await startDevices();
  await phone.startRecording({activityTypeId: ACTIVITY_TYPE_IDS.treadmillRun});
  await openWatch();
  leavePhone();

  await waitSeconds(302);

  expect(getDisplay().pulseCount).toBe(1);
});

describe('the summary', () => {
  async function finishRun(distanceM: number) {
    const devices = await startRun('watch');
    await devices.runMeters(distanceM);
    await devices.pressButton('finish');
    return devices;
  }

  it.each([
    [280, true],
    [80, false],
  ])('after %d m has isSavedOnPhone %s', async (distanceM, isSavedOnPhone) => {
    const {getDisplay} = await finishRun(distanceM);

    expect(getDisplay()).toMatchObject({screen: 'summary', isSavedOnPhone});
  });

  it('closes when the user discards the run on the phone', async () => {
    const {phone, getDisplay} = await finishRun(80);

    await phone.services.recorder.discardRecording();
    await flushPromises();

    expect(getDisplay().screen).toBe('start');
  });
});

it('keeps showing a swim as a swim without the phone', async () => {
  const devices = await startDevices();
  await devices.openWatch();
  await devices.phone.startRecording({activityTypeId: ACTIVITY_TYPE_IDS.openWaterSwim});
  await devices.waitSeconds(2);

  devices.leavePhone();
  await devices.waitSeconds(35);

  expect(devices.getDisplay()).toMatchObject({owner: 'watch', recording: {isSwim: true}});
});
