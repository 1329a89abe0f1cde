import type {RecordingOptions} from '../../src/domain/recording/recording';
import {buildCoordinate} from './builders';
import {startPhone, type TestPhone, type TestPhoneOptions} from './testPhone';

const STRAIGHT_PATH = [buildCoordinate(0), buildCoordinate(100_000)];

/** Continues due north from where the runner stands, at 4 m/s. */
export async function runNorth({adapters: {replay}}: TestPhone, distanceM: number) {
  const {lat, lng} = replay.track.points.at(-1);
  await replay.simulateRun({distanceM, speedMps: 4, path: [{lat, lng}, STRAIGHT_PATH[1]]});
}

/** A phone that has recorded its first fix, one second after Start. */
export async function startRecordingPhone(
  options: Partial<RecordingOptions> = {},
  phoneOptions?: TestPhoneOptions,
) {
  const phone = await startPhone(phoneOptions);
  await phone.adapters.replay.simulateRun({distanceM: 4, speedMps: 4, path: STRAIGHT_PATH});
  await phone.startRecording(options);
  await phone.adapters.clock.advanceTime(1000);
  return phone;
}

export function getSnapshot(phone: TestPhone) {
  return phone.services.recorder.store.getState();
}

/** Finishes and saves the recording, and returns its workout. */
export async function saveRecording(phone: TestPhone) {
  await phone.services.recorder.finishRecording();
  await phone.services.recorder.saveRecording({title: 'Run'});
  return (await phone.listWorkouts())[0];
}
