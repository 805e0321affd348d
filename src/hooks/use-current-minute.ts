import { startOfMinute } from 'date-fns/startOfMinute';
import { useClockValue } from './use-clock-value';

/** Returns the start of the current minute, in milliseconds since the epoch. */
export function useCurrentMinute(): number {
  return useClockValue((nowMs) => startOfMinute(nowMs).getTime());
}
