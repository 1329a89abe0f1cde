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
/** A turn that is spoken later than this may already be behind the runner. */
const MAX_URGENT_DELAY_MS = 10_000;
const PRIORITIES = {normal: 0, interrupted: 1, urgent: 2};

type Outcome = 'spoken' | 'interrupted' | 'timedOut';

interface QueuedCue {
  text: string;
  voiceId: string | null;
  deadlineMs: number;
}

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
  private waitingUrgentCount = 0;
  /** Set while a cue that is not urgent is being spoken. */
  private interruptCue: (() => void) | null = null;

  constructor(private readonly dependencies: Dependencies) {}

  /** An urgent cue goes first. The cue that it interrupts is spoken again after it. */
  speakCue(text: string, {isUrgent = false} = {}): void {
    const {clock, getAthlete} = this.dependencies;
    const {enabled, voiceId} = getVoiceSettings(getAthlete());
    this.events.emit('cue', text);
    if (!enabled) {
      return;
    }
    const expectedDelayMs = this.queuedCharacterCount * SPEECH_MS_PER_CHARACTER;
    const maxDelayMs = isUrgent ? MAX_URGENT_DELAY_MS : expectedDelayMs + MAX_CUE_DELAY_MS;
    const cue = {text, voiceId, deadlineMs: clock.getMonotonicMs() + maxDelayMs};
    this.enqueueCue(cue, isUrgent ? PRIORITIES.urgent : PRIORITIES.normal);
    if (isUrgent) {
      this.interruptCue?.();
    }
  }

  private enqueueCue(cue: QueuedCue, priority: number): void {
    const isUrgent = priority === PRIORITIES.urgent;
    this.queuedCharacterCount += cue.text.length;
    this.waitingUrgentCount += Number(isUrgent);
    this.mutex
      .runExclusive(async () => {
        this.waitingUrgentCount -= Number(isUrgent);
        if (this.dependencies.clock.getMonotonicMs() > cue.deadlineMs) {
          return;
        }
        const mustYield = !isUrgent && this.waitingUrgentCount > 0;
        if (mustYield || (await this.speakWithTimeout(cue, isUrgent)) === 'interrupted') {
          this.enqueueCue(cue, PRIORITIES.interrupted);
        }
      }, priority)
      .catch(() => {
        // A speech failure costs one cue and must not disturb the recording.
      })
      .finally(() => {
        this.queuedCharacterCount -= cue.text.length;
      });
  }

  private async speakWithTimeout({text, voiceId}: QueuedCue, isUrgent: boolean): Promise<Outcome> {
    const {clock, speech} = this.dependencies;
    let stopTimer: Unsubscribe;
    const outcome = await new Promise<Outcome>((resolve, reject) => {
      stopTimer = clock.startTimeout(() => resolve('timedOut'), UTTERANCE_TIMEOUT_MS);
      this.interruptCue = isUrgent ? null : () => resolve('interrupted');
      speech.speakText(text, voiceId).then(() => resolve('spoken'), reject);
    }).finally(() => {
      stopTimer();
      this.interruptCue = null;
    });
    if (outcome !== 'spoken') {
      await speech.stopSpeaking();
    }
    return outcome;
  }
}
