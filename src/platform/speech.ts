export interface Voice {
  id: string;
  name: string;
  /** A BCP 47 tag, for example "en-GB". */
  language: string;
}

export interface Speech {
  listVoices(): Promise<Voice[]>;
  /** Lowers other audio while speaking. After a call interrupts it, it may never settle. */
  speakText(text: string, voiceId: string | null): Promise<void>;
  /** Empties the engine's queue and restores the volume of other audio. */
  stopSpeaking(): Promise<void>;
}
