import {compact} from 'lodash';

import {getZoneBounds} from '../../domain/heartRateZones';
import {
  type LapMark,
  MAX_LAP_COUNT,
  measureMarkedLap,
  MIN_LAP_S,
  type RecordingTotals,
  ZERO_TOTALS,
} from '../../domain/laps/lap';
import type {CoachedSession} from '../../domain/plans/coachedSession';
import {
  isActiveStatus,
  type RecordingOptions,
  type RecordingSnapshot,
} from '../../domain/recording/recording';
import {
  estimateDistanceM,
  findLapStep,
  findStepEnd,
  hasStepLaps,
  measureStep,
  resolveStep,
  startNextStep,
} from '../../domain/steps/stepProgress';
import {TargetMonitor} from '../../domain/steps/TargetMonitor';
import type {Unsubscribe} from '../../platform/subscription';
import type {CoreServices} from '../coreServices';
import {buildAlertCue, buildLapCue, buildStepCue, findCountdownCue} from './stepCues';

/** Marks the recording's laps, moves through its session's steps and speaks about both. */
export class StepCoach {
  // Ahead of the recording's options while `updateOptions` waits for storage.
  private session: CoachedSession | null = null;
  private lapMarks: LapMark[] = [];
  private lastPosition: RecordingTotals = ZERO_TOTALS;
  private targetMonitor: TargetMonitor | null = null;
  private readonly spokenCountdownCues = new Set<string>();

  constructor(private readonly services: CoreServices) {}

  startService(): Unsubscribe {
    return this.services.recorder.store.subscribe((current, previous) => {
      if (current && previous) {
        this.followRecording(current, previous);
      } else if (current) {
        this.loadRecording(current);
      }
    });
  }

  /** The Lap button. In a session it also starts the next step. */
  markLap(): void {
    const snapshot = this.services.recorder.store.getState();
    if (!snapshot || !isActiveStatus(snapshot.status)) {
      return;
    }
    const {timerS} = snapshot;
    const lapS = timerS - (this.lapMarks.at(-1)?.timerS ?? 0);
    if (lapS >= MIN_LAP_S && this.lapMarks.length < MAX_LAP_COUNT - 1) {
      const step = findLapStep(this.session);
      const distanceM = estimateDistanceM(timerS, snapshot, this.lastPosition);
      this.endLap({timerS, distanceM, step}, step !== null);
    }
  }

  private loadRecording(snapshot: RecordingSnapshot): void {
    const {options, status, lastPositionS, distanceM, timerS} = snapshot;
    this.session = options.planSession;
    this.lapMarks = options.lapMarks ?? [];
    this.lastPosition = {timerS: lastPositionS, distanceM};
    // A kill can follow the points that ended a step, and precede the write of the next step.
    if (this.session && findStepEnd(this.session, snapshot, this.lastPosition)) {
      this.lastPosition = this.session.stepStart;
    }
    this.prepareStep(timerS);
    if (this.session && status === 'recording') {
      this.announce([buildStepCue(this.session, this.services.getAthlete().units)]);
    }
    if (this.session?.name && !options.saveDraft) {
      this.updateOptions({saveDraft: {title: this.session.name, isTitleEntered: true}});
    }
  }

  private followRecording(current: RecordingSnapshot, previous: RecordingSnapshot): void {
    this.withdrawUncountedTime(current.timerS);
    if (current.status !== 'recording') {
      return;
    }
    if (previous.status !== 'recording' || (previous.isAutoPaused && !current.isAutoPaused)) {
      this.restartTargetMonitor(current.timerS);
    }
    const hasMoved = current.distanceM > this.lastPosition.distanceM;
    if (hasMoved) {
      this.correctEstimatedDistances(current);
    }
    this.endFinishedSteps(current);
    if (hasMoved) {
      this.lastPosition = {timerS: current.lastPositionS, distanceM: current.distanceM};
    }
    this.coachStep(current, hasMoved);
  }

  /** Auto-pause and a kill set the timer back, possibly to before the last mark. */
  private withdrawUncountedTime(timerS: number): void {
    if ((this.lapMarks.at(-1)?.timerS ?? 0) - timerS >= MIN_LAP_S) {
      this.correctMarks(mark => ({timerS: Math.min(mark.timerS, timerS)}));
    }
  }

  /** A mark that was made after the previous position has only an extrapolated distance. */
  private correctEstimatedDistances(snapshot: RecordingSnapshot): void {
    const {lapMarks, lastPosition} = this;
    if ((lapMarks.at(-1)?.timerS ?? 0) > lastPosition.timerS) {
      this.correctMarks(({timerS}) =>
        timerS > lastPosition.timerS
          ? {distanceM: estimateDistanceM(timerS, snapshot, lastPosition)}
          : {},
      );
    }
  }

  private correctMarks(getCorrection: (mark: RecordingTotals) => Partial<RecordingTotals>): void {
    const {session} = this;
    this.lapMarks = this.lapMarks.map(mark => ({...mark, ...getCorrection(mark)}));
    this.session = session && {
      ...session,
      stepStart: {...session.stepStart, ...getCorrection(session.stepStart)},
    };
    this.storeProgress();
  }

  private endFinishedSteps(snapshot: RecordingSnapshot): void {
    const stepEnd = this.session && findStepEnd(this.session, snapshot, this.lastPosition);
    if (stepEnd) {
      this.endLap(stepEnd, true);
      this.endFinishedSteps(snapshot);
    }
  }

  private endLap(mark: LapMark, isStepEnd: boolean): void {
    const {units} = this.services.getAthlete();
    const {session} = this;
    const cues: (string | null)[] = [];
    if (!isStepEnd || hasStepLaps(session!)) {
      this.lapMarks = [...this.lapMarks, mark];
      const lap = measureMarkedLap(this.lapMarks, this.lapMarks.length - 1);
      cues.push(buildLapCue(lap, this.lapMarks.length, units));
    }
    if (isStepEnd) {
      this.session = startNextStep(session!, mark);
      this.prepareStep(mark.timerS);
      cues.push(buildStepCue(this.session, units));
    }
    this.announce(cues);
    this.storeProgress();
  }

  private prepareStep(timerS: number): void {
    const step = this.session?.steps[this.session.stepIndex];
    // Only a step with a distance can wait for a runner who stands still.
    this.services.recorder.setAutoPauseSuspended(step !== undefined && !step.distanceM);
    this.spokenCountdownCues.clear();
    this.restartTargetMonitor(timerS);
  }

  private restartTargetMonitor(timerS: number): void {
    const step = this.session && resolveStep(this.session, this.session.stepIndex);
    this.targetMonitor = step && new TargetMonitor(step, timerS);
  }

  private coachStep(snapshot: RecordingSnapshot, hasMoved: boolean): void {
    const {session, targetMonitor} = this;
    const progress = session && measureStep(session, snapshot);
    if (!progress || !targetMonitor || snapshot.isAutoPaused) {
      return;
    }
    const {cueSpeaker, getAthlete} = this.services;
    const athlete = getAthlete();
    const countdownCue = hasStepLaps(session) && findCountdownCue(progress, athlete.units);
    if (countdownCue && !this.spokenCountdownCues.has(countdownCue)) {
      this.spokenCountdownCues.add(countdownCue);
      cueSpeaker.speakCue(countdownCue);
    }
    const zoneBounds = getZoneBounds(athlete, Date.parse(snapshot.startAt));
    const alert =
      (hasMoved ? targetMonitor.addPosition(this.lastPosition) : null) ??
      targetMonitor.addHeartRate(snapshot.hr, snapshot.timerS, zoneBounds);
    // A correction is of no use once the step is nearly over.
    if (alert && this.spokenCountdownCues.size === 0) {
      cueSpeaker.speakCue(buildAlertCue(alert, progress.step, athlete.units));
    }
  }

  private announce(cues: (string | null)[]): void {
    this.services.adapters.haptics.triggerPulse();
    this.services.cueSpeaker.speakCue(compact(cues).join(' '));
  }

  private storeProgress(): void {
    this.updateOptions({planSession: this.session, lapMarks: this.lapMarks});
  }

  private updateOptions(changes: Partial<RecordingOptions>): void {
    this.services.recorder.updateOptions(changes).catch(() => {
      // The recorder keeps the options in memory, and reports full storage itself.
    });
  }
}
