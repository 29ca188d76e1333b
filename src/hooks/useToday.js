import { toCalendarDate } from '@soleira/domain';

import { useClockValue } from './useClockValue';

export function useToday() {
  return useClockValue(toCalendarDate, 60_000);
}
