import Synthesizer from '@mhpdev/react-native-speech';
import {Platform} from 'react-native';

import {i18n} from '../../core/i18n';
import type {Speech} from '../speech';

/** The library defaults to 0.5 on both platforms, which on Android is half the normal rate. */
const NORMAL_SPEECH_RATE = Platform.select({android: 1, ios: 0.5});

function speakText(text: string, voiceId: string | null): Promise<void> {
  return new Promise((resolve, reject) => {
    // A final event can arrive before `speak` has resolved with the utterance's id.
    const endedIds = new Set<string>();
    let utteranceId: string | null = null;

    const subscriptions = [Synthesizer.onFinish, Synthesizer.onStopped, Synthesizer.onError].map(
      subscribe =>
        subscribe(({id}) => {
          endedIds.add(id);
          resolveIfEnded();
        }),
    );

    function removeListeners(): void {
      subscriptions.forEach(subscription => subscription.remove());
    }

    function resolveIfEnded(): void {
      if (utteranceId !== null && endedIds.has(utteranceId)) {
        removeListeners();
        resolve();
      }
    }

    function rejectUtterance(error: unknown): void {
      removeListeners();
      reject(error);
    }

    Synthesizer.speak(text, {
      ducking: true,
      silentMode: 'ignore',
      language: i18n.language,
      rate: NORMAL_SPEECH_RATE,
      ...(voiceId !== null && {voice: voiceId}),
    }).then(id => {
      utteranceId = id;
      resolveIfEnded();
    }, rejectUtterance);
  });
}

export const nativeSpeech: Speech = {
  async listVoices() {
    const voices = await Synthesizer.getAvailableVoices(i18n.language);
    return voices.map(({identifier, name, language}) => ({id: identifier, name, language}));
  },
  speakText,
  stopSpeaking: () => Synthesizer.stop(),
};
