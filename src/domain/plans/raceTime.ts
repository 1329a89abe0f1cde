import {SECONDS_PER_HOUR} from '../units';

const TIME_PATTERN = /^(\d{1,3})(?:[:.,\s]([0-5]\d))?(?:[:.,\s]([0-5]\d))?$/;
/** Read as minutes and seconds, a time in hours and minutes would be faster than this. */
const MAX_PLAUSIBLE_SPEED_MPS = 20;

/** Reads "45", "24:30", "1:45:00" and, over a long enough distance, "1:45". Null if unreadable. */
export function parseRaceTime(text: string, distanceM: number): number | null {
  const match = TIME_PATTERN.exec(text.trim());
  if (!match) {
    return null;
  }
  const [first = 0, second = 0, third = 0] = match.slice(1).map(part => Number(part ?? 0));
  const minutesFirstS = first * 60 + second;
  const isHoursFirst =
    match[3] !== undefined || distanceM / minutesFirstS > MAX_PLAUSIBLE_SPEED_MPS;
  return (isHoursFirst ? first * SECONDS_PER_HOUR + second * 60 + third : minutesFirstS) || null;
}
