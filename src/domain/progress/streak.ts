const MS_PER_DAY = 86_400_000;
/** 1 January 1970 was a Thursday. */
const EPOCH_WEEKDAY = 3;

export interface WeekStreak {
  /** A week that has not ended does not break it. */
  currentCount: number;
  longestCount: number;
  hasThisWeek: boolean;
}

/** Counts weeks from Monday. A date without a time parses as UTC, so every day is equally long. */
export function getWeekIndex(date: string): number {
  return Math.floor((Date.parse(date) / MS_PER_DAY + EPOCH_WEEKDAY) / 7);
}

/** `weekIndexes` are the weeks with a workout, ascending. */
export function calculateStreak(weekIndexes: number[], today: string): WeekStreak {
  const thisWeekIndex = getWeekIndex(today);
  let count = 0;
  let longestCount = 0;
  let previousIndex = -Infinity;
  for (const weekIndex of weekIndexes.filter(index => index <= thisWeekIndex)) {
    count = weekIndex === previousIndex + 1 ? count + 1 : 1;
    longestCount = Math.max(longestCount, count);
    previousIndex = weekIndex;
  }
  return {
    currentCount: previousIndex >= thisWeekIndex - 1 ? count : 0,
    longestCount,
    hasThisWeek: previousIndex === thisWeekIndex,
  };
}
