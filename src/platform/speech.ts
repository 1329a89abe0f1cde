export interface Voice {
  id: string;
  name: string;
  /** A BCP 47 tag, for example "en-GB". */
  language: string;
}

export interface Speech {
  listVoices(): Promise<Voice[]>;
  /** Lowers other audio while speaking. Settles when the utterance ends, fails or is interrupted. */
  speakText(text: string, voiceId: string | null): Promise<void>;
}
