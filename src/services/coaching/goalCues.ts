// SLOT: the feature owner replaces this file.
import type {Athlete} from '../../domain/athlete';
import type {RecordingSnapshot} from '../../domain/recording/recording';

export function buildGoalStatusCue(_snapshot: RecordingSnapshot, _athlete: Athlete): string | null {
  return null;
}
