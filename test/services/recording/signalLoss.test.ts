import {ACTIVITY_TYPE_IDS} from '../../support/builders';
import {getSnapshot, runNorth, saveRecording, startRecordingPhone} from '../../support/recording';

function setSignal({adapters}, hasSignal: boolean) {
  adapters.replay.store.setState({hasSignal});
}

function listCues({adapters}, prefix: string) {
  return adapters.speech.spokenTexts.filter(text => text.startsWith(prefix));
}

describe('without GPS after an auto-pause', () => {
  async function stopAndLoseSignal() {
    const phone = await startRecordingPhone();
    await runNorth(phone, 200);
    await phone.adapters.clock.advanceTime(10_000);
    setSignal(phone, false);
    return phone;
  }

  it('does not count 5 minutes indoors as moving time', async () => {
    const phone = await stopAndLoseSignal();
    await phone.adapters.clock.advanceTime(300_000);
    await runNorth(phone, 20);
    setSignal(phone, true);

    await runNorth(phone, 200);

    expect((await saveRecording(phone)).movingS).toBeCloseTo(100, -1);
  });

  it('says that the clock is paused', async () => {
    const phone = await stopAndLoseSignal();

    await runNorth(phone, 160);

    expect(listCues(phone, 'GPS')).toEqual([
      'GPS signal lost. The clock stays paused until it is back.',
    ]);
  });

  it('counts the running once the signal is back', async () => {
    const phone = await stopAndLoseSignal();
    await runNorth(phone, 400);
    setSignal(phone, true);

    await runNorth(phone, 40);

    expect(getSnapshot(phone).distanceM).toBeCloseTo(640, -1);
  });
});

it('speaks the true pace for a kilometre that ended in a tunnel', async () => {
  const phone = await startRecordingPhone();
  await runNorth(phone, 800);
  setSignal(phone, false);
  await runNorth(phone, 600);
  setSignal(phone, true);

  await runNorth(phone, 8);

  expect(listCues(phone, 'Distance')).toEqual([
    'Distance 1 kilometre. Time 4 minutes 11 seconds. Average pace 4 minutes 11 seconds per kilometre.',
  ]);
});

it('never lowers the climb', async () => {
  const phone = await startRecordingPhone();
  const gainsM = [];
  phone.services.recorder.store.subscribe(({elevGainM}) => gainsM.push(elevGainM));

  await phone.adapters.replay.simulateRun({distanceM: 1800, speedMps: 6});

  expect(gainsM).toEqual([...gainsM].sort((first, second) => first - second));
  expect(gainsM.at(-1)).toBeGreaterThan(0);
});

describe('a ride that stops', () => {
  it.each([
    [true, 6, {isAutoPaused: true}],
    [false, 4, {isAutoPaused: false, currentSpeedMps: null}],
  ])('with auto-pause %s is after %d s %j', async (isAutoPauseEnabled, stopS, expected) => {
    const phone = await startRecordingPhone({
      activityTypeId: ACTIVITY_TYPE_IDS.ride,
      isAutoPauseEnabled,
    });
    await runNorth(phone, 100);

    await phone.adapters.clock.advanceTime(stopS * 1000);

    expect(getSnapshot(phone)).toMatchObject(expected);
  });
});

describe('on a treadmill', () => {
  const startTreadmill = () =>
    startRecordingPhone({activityTypeId: ACTIVITY_TYPE_IDS.treadmillRun});

  async function runWithShoes({adapters, services}, durationS: number) {
    const stopShoes = adapters.clock.startInterval(() => {
      services.sensorReadings.reportReading('cadence', 'accessory', 180);
      services.sensorReadings.reportReading('strideM', 'accessory', 1.2);
    }, 1000);
    await adapters.clock.advanceTime(durationS * 1000);
    stopShoes();
  }

  it('speaks every 5 minutes without a distance', async () => {
    const phone = await startTreadmill();

    await phone.adapters.clock.advanceTime(301_000);

    expect(listCues(phone, 'Time')).toEqual(['Time 5 minutes.']);
  });

  it('announces a dropout of the shoes and their return', async () => {
    const phone = await startTreadmill();
    await runWithShoes(phone, 20);
    await phone.adapters.clock.advanceTime(20_000);

    await runWithShoes(phone, 5);

    expect(listCues(phone, 'Shoe')).toEqual([
      'Shoe signal lost. Distance is not counting.',
      'Shoe signal is back.',
    ]);
  });

  it('never lowers the calories during a dropout', async () => {
    const phone = await startTreadmill();
    await runWithShoes(phone, 300);
    const calories = [];
    phone.services.recorder.store.subscribe(snapshot => calories.push(snapshot.calories));

    await phone.adapters.clock.advanceTime(300_000);

    expect(calories).toEqual([...calories].sort((first, second) => first - second));
  });
});
