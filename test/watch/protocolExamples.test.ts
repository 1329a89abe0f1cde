import {readFileSync} from 'node:fs';
import path from 'node:path';

import {keyBy, omit} from 'lodash';

import {startPhone} from '../support/testPhone';
import {captureSentMessages, deliverMessage} from './watchSupport';

const page = readFileSync(path.join(__dirname, '../../docs/watch-protocol.md'), 'utf8');
const [envelope, ...messages] = [...page.matchAll(/```json\n(.*?)```/gs)].map(([, json]) =>
  JSON.parse(json),
);
const examples = keyBy(messages, 'type');

async function startCapturingPhone() {
  const phone = await startPhone({athlete: {units: 'imperial'}});
  const listSentMessages = captureSentMessages(phone);
  const getFirstBody = type => omit(listSentMessages(type)[0], Object.keys(envelope));
  return {phone, listSentMessages, getFirstBody};
}

it('wraps a message in the documented envelope', async () => {
  const {phone, listSentMessages} = await startCapturingPhone();

  await phone.services.watch.syncWatch();

  expect(listSentMessages('syncRequest')).toEqual([
    {
      ...envelope,
      ...examples.syncRequest,
      senderId: expect.any(String),
      sequence: expect.any(Number),
      sentAtMs: phone.adapters.clock.getTimeMs(),
    },
  ]);
});

it('responds to hello with the settings', async () => {
  const {phone, getFirstBody} = await startCapturingPhone();

  await deliverMessage(phone, examples.hello);

  expect(getFirstBody('settings')).toEqual(examples.settings);
});

it.each(['state', 'cue'])('responds to start with the documented %s', async type => {
  const {phone, getFirstBody} = await startCapturingPhone();

  await deliverMessage(phone, examples.heartRate);
  await deliverMessage(phone, examples.command);

  expect(getFirstBody(type)).toEqual(examples[type]);
});

it.each([{location: 'denied'}, {backgroundLocation: 'denied'}, {isBatteryRestricted: true}])(
  'refuses to start in the background with %j',
  async permissions => {
    const {phone, getFirstBody} = await startCapturingPhone();
    phone.adapters.permissions.store.setState(permissions);

    await deliverMessage(phone, examples.command);

    expect(getFirstBody('startRefusal')).toEqual(examples.startRefusal);
  },
);

it('acknowledges a workout', async () => {
  const {phone, getFirstBody} = await startCapturingPhone();

  await deliverMessage(phone, examples.workout);

  expect(getFirstBody('workoutAck')).toEqual(examples.workoutAck);
});

it("stores a workout with the watch's own distance and without its pause", async () => {
  const phone = await startPhone();

  await deliverMessage(phone, examples.workout);

  expect(await phone.listWorkouts()).toMatchObject([
    {
      id: 'c41d9f06-7a2b-4e93-b5c8-0f1e2d3c4b5a',
      startAt: '2026-05-05T03:00:00.000Z',
      durationS: 130,
      movingS: 100,
      distanceM: 301.5,
      avgHr: 148,
      avgCadence: 172,
      deviceName: 'Apple Watch',
      privacy: 'private',
    },
  ]);
});
