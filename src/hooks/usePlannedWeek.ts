// SLOT: the feature owner replaces this file.

export interface PlannedWeek {
  targetDistanceM: number;
  distanceMByDate: Record<string, number>;
}

export function usePlannedWeek(): PlannedWeek | null {
  return null;
}
