import {getLocalDate} from '../domain/dates';
import {useClockValue} from './useClockValue';

/** The phone's local date as YYYY-MM-DD. It changes at midnight. */
export function useToday(): string {
  return useClockValue(getLocalDate);
}
