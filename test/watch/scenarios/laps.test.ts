import {buildSession} from '../../laps/sessionSupport';
import {flushPromises} from '../../support/flushPromises';
import {startDevices, startRun} from './devices';

async function runTwoLaps(devices) {
  await devices.runMeters(400);
  devices.watch.markLap();
  await flushPromises();
  await devices.runMeters(200);
  await devices.pressButton('finish');
}

async function listLapDistances({phone}) {
  const [workout] = await phone.listWorkouts();
  return workout.laps.map(lap => Math.round(lap.distanceM / 20) * 20);
}

it("marks one lap in the phone's recording, though the message is repeated", async () => {
  const devices = await startRun('phone');

  await runTwoLaps(devices);

  expect(await listLapDistances(devices)).toEqual([400, 200]);
});

it('keeps the laps of a run without the phone', async () => {
  const devices = await startDevices();
  devices.leavePhone();
  await devices.openWatch();
  await devices.pressButton('start');
  await runTwoLaps(devices);

  devices.link.isUp = true;
  await devices.waitSeconds(6);

  expect(await listLapDistances(devices)).toEqual([400, 200]);
});

it("keeps each device's laps once when the watch's run replaces the phone's", async () => {
  const devices = await startRun('watch');
  await devices.runMeters(200);
  devices.phone.services.stepCoach.markLap();
  await devices.runMeters(100);
  devices.watch.markLap();
  await flushPromises();
  devices.leavePhone();
  await runTwoLaps(devices);

  devices.link.isUp = true;
  await devices.waitSeconds(6);

  expect(await listLapDistances(devices)).toEqual([200, 100, 400, 200]);
});

it("shows the session's step, and starts the next one on Lap", async () => {
  const devices = await startDevices();
  await devices.openWatch();
  const planSession = buildSession({kind: 'warm_up'}, {kind: 'fast', durationS: 120});
  await devices.phone.startRecording({planSession});
  await devices.runMeters(100);

  devices.watch.markLap();
  await flushPromises();
  await devices.runMeters(80);

  expect(devices.getDisplay().recording.step).toMatchObject({
    title: 'Run',
    remainder: '1:40',
    target: 'Strong effort',
  });
});
