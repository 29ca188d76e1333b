import { useMemo } from 'react';

import { createDateFormatters } from '@i18n/dateFormatters';

import { useToday } from './useToday';
import { useTranslation } from './useTranslation';

/** Returns `{ formatDate, formatTime, formatDay, formatDateTime }`. */
export function useDateFormatters() {
  const translator = useTranslation();
  const today = useToday();
  return useMemo(() => createDateFormatters(translator, today), [translator, today]);
}
