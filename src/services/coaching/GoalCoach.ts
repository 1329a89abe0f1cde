import {i18n} from '../../core/i18n';
import {calculateGoalPercent} from '../../domain/goals';
import type {RecordingSnapshot} from '../../domain/recording/recording';
import type {RunGoal} from '../../domain/workout';
import type {Unsubscribe} from '../../platform/subscription';
import type {CoreServices} from '../coreServices';
import {formatSpokenGoal} from './goalCues';

/** At 0%, 50% and 100% of the goal. A pace goal has only the first. */
const MILESTONES = ['start', 'halfway', 'reached'] as const;

/** Announces each milestone of the recording's goal once. */
export class GoalCoach {
  private milestoneIndex = 0;

  constructor(private readonly services: CoreServices) {}

  startService(): Unsubscribe {
    return this.services.recorder.store.subscribe((current, previous) => {
      if (!previous) {
        this.milestoneIndex = -1;
      }
      if (current?.options.goal) {
        this.announceMilestone(current.options.goal, current);
      }
    });
  }

  private announceMilestone(goal: RunGoal, snapshot: RecordingSnapshot): void {
    const athlete = this.services.getAthlete();
    const percent = goal.kind === 'pace' ? 0 : calculateGoalPercent(goal, snapshot);
    const milestoneIndex = Math.floor(percent / 50);
    if (milestoneIndex <= this.milestoneIndex) {
      return;
    }
    this.milestoneIndex = milestoneIndex;
    if (snapshot.status !== 'interrupted') {
      const target = formatSpokenGoal(goal, athlete.units);
      this.services.cueSpeaker.speakCue(
        i18n.t(`goalCues.${MILESTONES[milestoneIndex]!}`, {target}),
      );
    }
  }
}
