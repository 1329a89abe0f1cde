// SLOT: the feature owner replaces this file.
import type {Workout} from '../../domain/workout';
import type {MenuAction} from '../../components/ActionMenu';

export function useSharedPreviewAction(_workout: Workout): MenuAction | null {
  return null;
}
