import {FakeClock} from '../../dev/fakes/FakeClock';
import {MessageCodec} from '../../src/services/watch/MessageCodec';

const PAUSE = {type: 'command', action: 'pause', workoutId: 'a'} as const;
const CUE = {type: 'cue', workoutId: 'a', text: 'Paused.'} as const;

function createCodecs() {
  const clock = new FakeClock(0);
  return {clock, sender: new MessageCodec(clock), receiver: new MessageCodec(clock)};
}

it.each([PAUSE, CUE])('drops a repeated $type', message => {
  const {sender, receiver} = createCodecs();
  const json = sender.encodeMessage(message);

  expect(receiver.decodeMessage(json)).toMatchObject(message);
  expect(receiver.decodeMessage(json)).toBeNull();
});

it('drops a command that arrives after a later one', () => {
  const {sender, receiver} = createCodecs();
  const earlierJson = sender.encodeMessage(PAUSE);
  receiver.decodeMessage(sender.encodeMessage({...PAUSE, action: 'resume'}));

  expect(receiver.decodeMessage(earlierJson)).toBeNull();
});

it('accepts a cue that arrives after a later one', () => {
  const {sender, receiver} = createCodecs();
  const earlierJson = sender.encodeMessage(CUE);
  receiver.decodeMessage(sender.encodeMessage({...CUE, text: 'Resumed.'}));

  expect(receiver.decodeMessage(earlierJson)).toMatchObject(CUE);
});

it('accepts commands from a restarted sender', () => {
  const {clock, sender, receiver} = createCodecs();
  receiver.decodeMessage(sender.encodeMessage(PAUSE));

  const json = new MessageCodec(clock).encodeMessage(PAUSE);

  expect(receiver.decodeMessage(json)).toMatchObject(PAUSE);
});

it('drops a command that is more than 10 s old', async () => {
  const {clock, sender, receiver} = createCodecs();
  const json = sender.encodeMessage(PAUSE);

  await clock.advanceTime(10_001);

  expect(receiver.decodeMessage(json)).toBeNull();
});

it('accepts an acknowledgement that is a day old', async () => {
  const {clock, sender, receiver} = createCodecs();
  const json = sender.encodeMessage({type: 'workoutAck', workoutId: 'a'});

  await clock.advanceTime(86_400_000);

  expect(receiver.decodeMessage(json)).toMatchObject({workoutId: 'a'});
});

it('rejects another version', () => {
  const {receiver} = createCodecs();

  expect(() => receiver.decodeMessage('{"version": 2}')).toThrow('version must be 1, got 2');
});
