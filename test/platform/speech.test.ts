import {Platform} from 'react-native';

import {flushPromises} from '../support/flushPromises';
import {loadNativeAdapters} from './nativeModules';

it('speaks at the normal rate over lowered music', () => {
  const {adapters, RNSpeech} = loadNativeAdapters();

  adapters.speech.speakText('Paused.', null);

  expect(RNSpeech.speakWithOptions).toHaveBeenCalledWith(
    'Paused.',
    expect.objectContaining({ducking: true, rate: Platform.select({ios: 0.5, android: 1})}),
  );
});

it.each([
  ['onFinish', 'mine', 1],
  ['onStopped', 'mine', 1],
  ['onError', 'mine', 1],
  ['onFinish', 'another', 0],
])('after %s of %s has ended %d utterances', async (eventName, id, expectedCount) => {
  const {adapters, RNSpeech} = loadNativeAdapters();
  const onEnd = jest.fn();
  RNSpeech.speakWithOptions.mockResolvedValue('mine');
  adapters.speech.speakText('Paused.', null).then(onEnd);

  // The event arrives before the promise has given the id.
  RNSpeech.emit(eventName, {id});
  await flushPromises();

  expect(onEnd).toHaveBeenCalledTimes(expectedCount);
});

it('lists the voices', async () => {
  const {adapters, RNSpeech} = loadNativeAdapters();
  RNSpeech.getAvailableVoices.mockResolvedValue([{identifier: 'v1', name: 'Ada', language: 'en'}]);

  expect(await adapters.speech.listVoices()).toEqual([{id: 'v1', name: 'Ada', language: 'en'}]);
});
