import {advanceSteps, type CoachedSession, startNextStep} from '../../domain/plans/coachedSession';
import type {RecordingSnapshot} from '../../domain/recording/recording';
import type {Unsubscribe} from '../../platform/subscription';
import type {CoreServices} from '../coreServices';
import {buildStepCue} from './stepCues';

/** Moves through the steps of the recording's plan session, with a cue and a pulse at each. */
export class StepCoach {
  /** Ahead of the recording's options while `updateOptions` waits for storage. */
  private session: CoachedSession | null = null;

  constructor(private readonly services: CoreServices) {}

  startService(): Unsubscribe {
    return this.services.recorder.store.subscribe((current, previous) => {
      if (current && !previous) {
        this.loadSession(current);
      } else if (this.session && current?.status === 'recording') {
        this.enterStep(advanceSteps(this.session, current));
      }
    });
  }

  skipStep(): void {
    const snapshot = this.services.recorder.store.getState();
    if (snapshot && this.session?.steps[this.session.stepIndex]) {
      this.enterStep(startNextStep(this.session, snapshot));
    }
  }

  private loadSession({options, status}: RecordingSnapshot): void {
    this.setSession(options.planSession);
    if (options.planSession && status === 'recording') {
      this.announceStep(options.planSession);
    }
  }

  private enterStep(session: CoachedSession): void {
    if (session === this.session) {
      return;
    }
    this.setSession(session);
    this.announceStep(session);
    this.services.recorder.updateOptions({planSession: session}).catch(() => {
      // The recorder keeps the options in memory, and reports full storage itself.
    });
  }

  private setSession(session: CoachedSession | null): void {
    this.session = session;
    const isTimedStep = Boolean(session?.steps[session.stepIndex]?.durationS);
    this.services.recorder.setAutoPauseSuspended(isTimedStep);
  }

  private announceStep(session: CoachedSession): void {
    const {adapters, cueSpeaker, getAthlete} = this.services;
    adapters.haptics.triggerPulse();
    cueSpeaker.speakCue(buildStepCue(session, getAthlete().units));
  }
}
