import {omit} from 'lodash';

import {startPhone} from '../support/testPhone';
import {captureSentMessages, deliverMessage} from '../watch/watchSupport';
import transcripts from './fixtures/watchProtocol1.json';

const ENVELOPE_VALUES = ['senderId', 'sequence', 'sentAtMs'];

/** Delivers the released watch's messages at their original times. */
async function replayTranscript(name: keyof typeof transcripts) {
  const phone = await startPhone();
  const {clock} = phone.adapters;
  const listSentMessages = captureSentMessages(phone);
  for (const {direction, message} of transcripts[name]) {
    if (direction === 'toPhone') {
      await clock.advanceTime(message.sentAtMs - clock.getTimeMs());
      await deliverMessage(phone, message);
    }
  }
  return {phone, listSentMessages};
}

it('follows the commands of a released watch', async () => {
  const {phone} = await replayTranscript('recordedOnPhone');

  expect(phone.services.recorder.store.getState()).toMatchObject({status: 'paused', hr: 158});
});

it('stores the workout of a released watch', async () => {
  const {phone} = await replayTranscript('recordedOnWatch');

  expect(await phone.listWorkouts()).toMatchObject([
    {
      startAt: '2026-05-06T16:00:15.000Z',
      durationS: 10,
      distanceM: expect.closeTo(40),
      avgHr: 158,
      avgCadence: 170,
      deviceName: 'Preview watch',
    },
  ]);
});

it.each([
  ['recordedOnPhone', 'settings'],
  ['recordedOnPhone', 'state'],
  ['recordedOnPhone', 'cue'],
  ['recordedOnWatch', 'workoutAck'],
] as const)('%s: sends every field of the released %s message', async (name, type) => {
  const {message} = transcripts[name].find(entry => entry.message.type === type);

  const {listSentMessages} = await replayTranscript(name);

  expect(listSentMessages(type)[0]).toMatchObject(omit(message, ENVELOPE_VALUES));
});
