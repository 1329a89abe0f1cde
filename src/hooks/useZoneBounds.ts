import {calculateDefaultZoneBounds, getMaxHr} from '../domain/heartRateZones';
import {useAthlete} from './useAthlete';
import {useClockValue} from './useClockValue';

export function useZoneBounds(): {bounds: number[]; defaultBounds: number[]; maxHr: number} {
  const athlete = useAthlete();
  const maxHr = useClockValue(timeMs => getMaxHr(athlete, timeMs));
  const defaultBounds = calculateDefaultZoneBounds(maxHr);
  return {bounds: athlete.hrZoneBounds ?? defaultBounds, defaultBounds, maxHr};
}
