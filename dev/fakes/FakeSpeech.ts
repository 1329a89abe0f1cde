import {createStore} from 'zustand/vanilla';

import type {Speech, Voice} from '../../src/platform/speech';

export class FakeSpeech implements Speech {
  readonly store = createStore<{spokenTexts: string[]; lastVoiceId: string | null}>(() => ({
    spokenTexts: [],
    lastVoiceId: null,
  }));

  get spokenTexts(): string[] {
    return this.store.getState().spokenTexts;
  }

  async listVoices(): Promise<Voice[]> {
    return [
      {id: 'en-gb-1', name: 'Harriet', language: 'en-GB'},
      {id: 'en-us-1', name: 'Marcus', language: 'en-US'},
      {id: 'en-au-1', name: 'Olivia', language: 'en-AU'},
    ];
  }

  async speakText(text: string, voiceId: string | null): Promise<void> {
    this.store.setState({spokenTexts: [...this.spokenTexts, text], lastVoiceId: voiceId});
  }

  async stopSpeaking(): Promise<void> {}
}
