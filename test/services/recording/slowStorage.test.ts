import {getSnapshot, startRecordingPhone} from '../../support/recording';

it('gives each point the heart rate of its own time while the database is busy', async () => {
  const phone = await startRecordingPhone({isAutoPauseEnabled: false});
  const {database, recorder, sensorReadings} = phone.services;

  await database.runTransaction(async () => {
    sensorReadings.reportReading('hr', 'accessory', 120);
    await phone.adapters.clock.advanceTime(4000);
    sensorReadings.reportReading('hr', 'accessory', 160);
    await phone.adapters.clock.advanceTime(4000);
  });
  await recorder.finishRecording();

  expect(getSnapshot(phone).avgHr).toBeCloseTo(140);
});
