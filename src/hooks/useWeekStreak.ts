import {calculateStreak, type WeekStreak} from '../domain/progress/streak';
import {useWorkoutWeekIndexesQuery} from '../queries/progress';
import {useToday} from './useToday';

/** Undefined while it loads. */
export function useWeekStreak(): WeekStreak | undefined {
  const weekIndexes = useWorkoutWeekIndexesQuery().data;
  const today = useToday();
  return weekIndexes && calculateStreak(weekIndexes, today);
}
