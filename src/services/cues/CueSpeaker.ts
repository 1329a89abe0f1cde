import {Mutex} from 'async-mutex';
import mitt from 'mitt';

import {type Athlete, getVoiceSettings} from '../../domain/athlete';
import type {Clock} from '../../platform/clock';
import type {Speech} from '../../platform/speech';
import type {Unsubscribe} from '../../platform/subscription';

/** A cue that has waited this much longer than expected, as behind a call, is no longer true. */
const MAX_CUE_DELAY_MS = 20_000;
/** About 150 words a minute. */
const SPEECH_MS_PER_CHARACTER = 70;
/** A speech engine that was interrupted may never report the end of its utterance. */
const UTTERANCE_TIMEOUT_MS = 40_000;

interface Dependencies {
  clock: Clock;
  speech: Speech;
  getAthlete(): Athlete;
}

/** Speaks cues one after another, in the user's voice. */
export class CueSpeaker {
  /** `cue` is also emitted while the voice is off, for the watch's haptic pulse. */
  readonly events = mitt<{cue: string}>();
  private readonly mutex = new Mutex();
  private queuedCharacterCount = 0;

  constructor(private readonly dependencies: Dependencies) {}

  speakCue(text: string): void {
    const {clock, getAthlete} = this.dependencies;
    const {enabled, voiceId} = getVoiceSettings(getAthlete());
    this.events.emit('cue', text);
    if (!enabled) {
      return;
    }
    const expectedDelayMs = this.queuedCharacterCount * SPEECH_MS_PER_CHARACTER;
    const deadlineMs = clock.getMonotonicMs() + expectedDelayMs + MAX_CUE_DELAY_MS;
    this.queuedCharacterCount += text.length;
    this.mutex
      .runExclusive(async () => {
        if (clock.getMonotonicMs() <= deadlineMs) {
          await this.speakWithTimeout(text, voiceId);
        }
      })
      .catch(() => {
        // A speech failure costs one cue and must not disturb the recording.
      })
      .finally(() => {
        this.queuedCharacterCount -= text.length;
      });
  }

  private speakWithTimeout(text: string, voiceId: string | null): Promise<void> {
    const {clock, speech} = this.dependencies;
    let stopTimer: Unsubscribe;
    const timeout = new Promise<void>(resolve => {
      stopTimer = clock.startTimeout(() => resolve(speech.stopSpeaking()), UTTERANCE_TIMEOUT_MS);
    });
    return Promise.race([speech.speakText(text, voiceId), timeout]).finally(() => stopTimer());
  }
}
