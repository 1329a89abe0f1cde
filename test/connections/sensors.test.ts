import {ACTIVITY_TYPE_IDS, HOUR_MS, NOW_MS} from '../support/builders';
import {flushPromises} from '../support/flushPromises';
import {getSnapshot, runNorth, saveRecording, startRecordingPhone} from '../support/recording';
import {startPhone, type TestPhone} from '../support/testPhone';

async function pairStrap(phone: TestPhone) {
  phone.services.sensors.pairSensor('hrSensor', 'strap', 'Chest strap');
  await flushPromises();
  return phone;
}

async function startShoeRecording({
  activityTypeId = ACTIVITY_TYPE_IDS.run,
  premiumDurationMs = HOUR_MS,
}) {
  const premiumUntil = new Date(NOW_MS + premiumDurationMs).toISOString();
  const phone = await startRecordingPhone({activityTypeId}, {athlete: {premiumUntil}});
  phone.services.sensors.pairSensor('shoeSensor', 'shoes', 'Smart runners');
  await flushPromises();
  return phone;
}

function getStrapError(phone: TestPhone) {
  return phone.services.sensors.registry.findConnection('hrSensor').errorCode;
}

describe('heart-rate sensor', () => {
  it('loses its reading after 5 s out of range', async () => {
    const phone = await pairStrap(await startRecordingPhone());

    phone.adapters.bluetooth.store.setState({areSensorsInRange: false});
    await phone.adapters.clock.advanceTime(6000);

    expect(getSnapshot(phone).hr).toBeNull();
  });

  it.each(['areSensorsInRange', 'isPoweredOn'])('reconnects mid-run once %s again', async key => {
    const phone = await pairStrap(await startRecordingPhone());
    phone.adapters.bluetooth.store.setState({[key]: false});
    await phone.adapters.clock.advanceTime(40_000);

    phone.adapters.bluetooth.store.setState({[key]: true});
    await phone.adapters.clock.advanceTime(5000);

    expect([getSnapshot(phone).hr, getStrapError(phone)]).toEqual([72, null]);
  });

  it('fails a sync after 15 s without a value', async () => {
    const phone = await startPhone();
    phone.adapters.bluetooth.store.setState({areSensorsInRange: false});
    await pairStrap(phone);

    await phone.adapters.clock.advanceTime(15_000);

    expect(getStrapError(phone)).toBe('sensorUnreachable');
  });

  it('names Bluetooth being off as the error', async () => {
    const phone = await startPhone();
    phone.adapters.bluetooth.store.setState({isPoweredOn: false});

    await pairStrap(phone);

    expect(getStrapError(phone)).toBe('bluetoothOff');
  });

  it('stays paired across a restart', async () => {
    const phone = await pairStrap(await startPhone());
    await phone.restartApp();

    phone.services.sensors.retainSensors();
    await flushPromises();

    expect(phone.services.sensorReadings.getValue('hr')).toBe(72);
  });

  it('disconnects after pairing when nothing needs it', async () => {
    const phone = await pairStrap(await startPhone());

    expect(phone.adapters.bluetooth.connectionCount).toBe(0);
  });
});

describe('shoe sensor', () => {
  it('adds the stride to a GPS run', async () => {
    const phone = await startShoeRecording({});

    await runNorth(phone, 100);

    expect(getSnapshot(phone).avgStrideM).toBeCloseTo(1.41);
  });

  it('measures the distance on a treadmill', async () => {
    const phone = await startShoeRecording({activityTypeId: ACTIVITY_TYPE_IDS.treadmillRun});

    await runNorth(phone, 400);

    expect(getSnapshot(phone).distanceM).toBeCloseTo(400, -1);
  });

  it('keeps working when Premium expires during the run', async () => {
    const phone = await startShoeRecording({premiumDurationMs: 10_000});
    await runNorth(phone, 100);
    await phone.services.recorder.pauseRecording();
    await phone.services.recorder.resumeRecording();

    await runNorth(phone, 100);

    expect(getSnapshot(phone).strideM).toBe(1.41);
  });

  it('stays off in a run that started without Premium', async () => {
    const phone = await startShoeRecording({premiumDurationMs: -1});

    await runNorth(phone, 100);

    expect(getSnapshot(phone).avgStrideM).toBeNull();
  });
});

describe("phone's sensors", () => {
  it('give cadence without an accessory', async () => {
    const phone = await startRecordingPhone();

    await runNorth(phone, 100);

    expect(getSnapshot(phone).cadence).toBe(170);
  });

  it('give no cadence on a ride', async () => {
    const phone = await startRecordingPhone({activityTypeId: ACTIVITY_TYPE_IDS.ride});

    await runNorth(phone, 100);

    expect(getSnapshot(phone).avgCadence).toBeNull();
  });

  it('supply the altitude although the barometer was unchanged for 30 s before Start', async () => {
    const phone = await startPhone();
    const {adapters, services} = phone;
    services.sensors.retainSensors();
    await adapters.clock.advanceTime(30_000);

    await phone.startRecording({}, 'run');
    await saveRecording(phone);

    expect((await services.workouts.loadTrack('run')).altitudeSource).toBe('barometer');
  });
});

it('stops every sensor when the recording finishes', async () => {
  const phone = await pairStrap(await startRecordingPhone());
  const {bluetooth, motionSensors} = phone.adapters;

  await phone.services.recorder.finishRecording();

  expect([bluetooth.connectionCount, motionSensors.listenerCount]).toEqual([0, 0]);
});
