import {describeError} from '../../../src/core/errorText';
import {i18n} from '../../../src/core/i18n';
import {interceptStatements} from '../../support/interceptStatements';
import {getSnapshot, runNorth, saveRecording, startRecordingPhone} from '../../support/recording';

it('counts no point before it is stored', async () => {
  const phone = await startRecordingPhone();

  const snapshot = await phone.services.database.runTransaction(async () => {
    await runNorth(phone, 40);
    return getSnapshot(phone);
  });

  expect(snapshot.distanceM).toBe(0);
});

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

  // 120 bpm holds for 4 s and 160 bpm for 3 s; the first second precedes any reading.
  expect(getSnapshot(phone).avgHr).toBeCloseTo(137, 0);
});

describe('with full storage', () => {
  async function recordWithFullStorage() {
    const phone = await startRecordingPhone();
    phone.adapters.sqlite.isFull = true;
    await runNorth(phone, 200);
    return phone;
  }

  it('keeps measuring', async () => {
    expect(getSnapshot(await recordWithFullStorage()).distanceM).toBeCloseTo(200, 0);
  });

  it('reports the fault', async () => {
    expect(getSnapshot(await recordWithFullStorage()).hasStorageError).toBe(true);
  });

  it('stores the missed points once there is space', async () => {
    const phone = await recordWithFullStorage();
    phone.adapters.sqlite.isFull = false;
    await runNorth(phone, 4);

    await phone.restartApp();

    expect(getSnapshot(phone).polylines.flat()).toHaveLength(52);
  });

  it('names the cause when only the commit fails', async () => {
    const phone = await startRecordingPhone();
    const commitTransaction = jest.fn();
    interceptStatements(phone, /^COMMIT/, commitTransaction);
    await phone.restartApp();
    commitTransaction.mockRejectedValueOnce(new Error('database or disk is full'));

    const message = await saveRecording(phone).catch(describeError);

    expect(message).toBe(i18n.t('errors.storageFull'));
  });

  it('keeps the recording when saving fails', async () => {
    const phone = await recordWithFullStorage();

    await expect(saveRecording(phone)).rejects.toThrow();

    expect(getSnapshot(phone).status).toBe('finished');
  });
});
