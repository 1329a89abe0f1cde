import type {Envelope, WatchMessage} from '../../src/domain/watch/watchMessages';
import {flushPromises} from '../support/flushPromises';
import {startPhone, type TestPhone, type TestPhoneOptions} from '../support/testPhone';

export const WORKOUT_ID = '5b7e1c52-6f0a-4d8b-8a31-2c9d4e6f7a10';

let nextSequence = 1;

/** Delivers a message to the phone as a watch would send it now. */
export async function deliverMessage(phone: TestPhone, message: WatchMessage & Partial<Envelope>) {
  const {clock, watchBridge} = phone.adapters;
  const envelope = {version: 1, senderId: 'watch', sequence: nextSequence++};
  watchBridge.events.emit(
    'toPhone',
    JSON.stringify({...envelope, sentAtMs: clock.getTimeMs(), ...message}),
  );
  await flushPromises();
}

/** Returns a function that lists the messages of one type that the phone has sent from now on. */
export function captureSentMessages(phone: TestPhone) {
  const sendMessage = jest.spyOn(phone.adapters.watchBridge, 'sendMessage');
  return (type: string) =>
    sendMessage.mock.calls
      .map(([json]) => JSON.parse(json))
      .filter(message => message.type === type);
}

export async function startPhoneAndWatch({
  isReachable = true,
  ...options
}: TestPhoneOptions & {isReachable?: boolean} = {}) {
  const phone = await startPhone(options);
  const {watch, store: connection} = phone.adapters.watchBridge;
  watch.openApp();
  await flushPromises();
  if (!isReachable) {
    connection.setState({isReachable});
    await phone.adapters.clock.advanceTime(15_000);
  }
  return {phone, watch, connection, ...phone.adapters};
}
