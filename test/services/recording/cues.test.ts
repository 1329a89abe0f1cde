import {buildIntervalCue} from '../../../src/services/cues/intervalCue';
import {ACTIVITY_TYPE_IDS, buildAthlete} from '../../support/builders';
import {runNorth, startRecordingPhone} from '../../support/recording';
import {startPhone} from '../../support/testPhone';

const VOICE_SETTINGS = {
  enabled: true,
  intervalKind: 'distance',
  intervalValue: 0.25,
  stats: ['distance'],
  voiceId: null,
};

function startWithVoice(changes = {}, athlete = {}) {
  return startRecordingPhone(
    {},
    {athlete: {voiceSettings: {...VOICE_SETTINGS, ...changes}, ...athlete}},
  );
}

function listCues({adapters}, prefix: string) {
  return adapters.speech.spokenTexts.filter(text => text.startsWith(prefix));
}

it('speaks distance, time and pace at 1 km by default', async () => {
  const phone = await startRecordingPhone();

  await runNorth(phone, 1020);

  expect(listCues(phone, 'Distance')).toEqual([
    'Distance 1 kilometre. Time 4 minutes 11 seconds. Average pace 4 minutes 11 seconds per kilometre.',
  ]);
});

it('speaks miles to an imperial user', async () => {
  const phone = await startWithVoice({}, {units: 'imperial'});

  await runNorth(phone, 420);

  expect(listCues(phone, 'Distance')).toEqual(['Distance 0.25 miles.']);
});

it.each([
  ['openWaterSwim', 'metric', 'Average pace 2 minutes 5 seconds per 100 metres.'],
  ['openWaterSwim', 'imperial', 'Average pace 1 minute 54 seconds per 100 yards.'],
  ['ride', 'metric', 'Average speed 2.9 kilometres an hour.'],
  ['ride', 'imperial', 'Average speed 1.8 miles an hour.'],
] as const)('speaks 0.8 m/s for %s in %s units as "%s"', (activityName, units, expectedCue) => {
  const athlete = buildAthlete({units, voiceSettings: {...VOICE_SETTINGS, stats: ['pace']}});
  const options = {activityTypeId: ACTIVITY_TYPE_IDS[activityName]};

  expect(buildIntervalCue({distanceM: 400, movingS: 500, options}, athlete)).toBe(expectedCue);
});

it('speaks feet to an imperial user', () => {
  const voiceSettings = {...VOICE_SETTINGS, stats: ['elevation']};

  const cue = buildIntervalCue({elevGainM: 100}, buildAthlete({units: 'imperial', voiceSettings}));

  expect(cue).toContain('328 feet');
});

it('speaks at a time interval', async () => {
  const phone = await startWithVoice({intervalKind: 'time', intervalValue: 1, stats: ['duration']});

  await runNorth(phone, 500);

  expect(listCues(phone, 'Time')).toEqual(['Time 1 minute.', 'Time 2 minutes.']);
});

it('does not repeat a cue after a pause', async () => {
  const phone = await startWithVoice();
  await runNorth(phone, 252);
  await phone.services.recorder.pauseRecording();
  await phone.services.recorder.resumeRecording();

  await runNorth(phone, 40);

  expect(listCues(phone, 'Distance')).toHaveLength(1);
});

it('does not repeat a cue after a recovery', async () => {
  const phone = await startWithVoice();
  await runNorth(phone, 252);
  await phone.restartApp();
  await phone.services.recorder.resumeRecording();

  await runNorth(phone, 40);

  expect(listCues(phone, 'Distance')).toHaveLength(1);
});

it('is silent while cues are off', async () => {
  const phone = await startWithVoice({enabled: false});

  await runNorth(phone, 260);

  expect(phone.adapters.speech.spokenTexts).toEqual([]);
});

it.each([
  [29, 0],
  [90, 1],
])('after %d s without a fix has warned %d times', async (silenceS, expectedCount) => {
  const phone = await startRecordingPhone();
  phone.adapters.replay.store.setState({hasSignal: false});

  await phone.adapters.clock.advanceTime(silenceS * 1000);

  expect(listCues(phone, 'GPS signal lost')).toHaveLength(expectedCount);
});

it('warns once when the location permission is revoked', async () => {
  const phone = await startRecordingPhone();
  phone.adapters.permissions.store.setState({location: 'blocked'});

  await phone.adapters.clock.advanceTime(5000);

  expect(listCues(phone, 'GPS signal lost')).toHaveLength(1);
});

it('speaks the next cue after a speech failure', async () => {
  const phone = await startWithVoice();
  jest
    .spyOn(phone.adapters.speech, 'speakText')
    .mockRejectedValueOnce(new Error('audio session lost'));

  await runNorth(phone, 504);

  expect(listCues(phone, 'Distance')).toEqual(['Distance 0.5 kilometres.']);
});

it('speaks a cue that waited 25 s for a long cue due at the same time', async () => {
  const {services, adapters} = await startPhone();
  const longUtterance = new Promise<void>(resolve => adapters.clock.startInterval(resolve, 25_000));
  jest.spyOn(adapters.speech, 'speakText').mockReturnValueOnce(longUtterance);

  services.cueSpeaker.speakCue('Average pace 5 minutes per kilometre. '.repeat(8));
  services.cueSpeaker.speakCue('Halfway');
  await adapters.clock.advanceTime(26_000);

  expect(adapters.speech.spokenTexts).toEqual(['Halfway']);
});

describe('while an utterance does not end', () => {
  async function blockSpeech() {
    const phone = await startPhone();
    jest.spyOn(phone.adapters.speech, 'speakText').mockReturnValueOnce(new Promise(() => {}));
    phone.services.cueSpeaker.speakCue('Blocked');
    return phone;
  }

  it('drops a cue that has become late', async () => {
    const {services, adapters} = await blockSpeech();

    services.cueSpeaker.speakCue('Late');
    await adapters.clock.advanceTime(60_000);

    expect(adapters.speech.spokenTexts).toEqual([]);
  });

  it('stops the speech engine after a timeout, which releases the music', async () => {
    const {adapters} = await blockSpeech();
    const stopSpy = jest.spyOn(adapters.speech, 'stopSpeaking');

    await adapters.clock.advanceTime(60_000);

    expect(stopSpy).toHaveBeenCalledTimes(1);
  });

  it('speaks again after a timeout', async () => {
    const {services, adapters} = await blockSpeech();
    await adapters.clock.advanceTime(60_000);

    services.cueSpeaker.speakCue('Next');
    await adapters.clock.advanceTime(1000);

    expect(adapters.speech.spokenTexts).toEqual(['Next']);
  });
});
