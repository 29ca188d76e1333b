import { toLocalDate } from '@soleira/domain';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { Notice } from '@components/molecules/Notice';
import { useCatalogSummary } from '@hooks/useCatalogSummary';
import { useToday } from '@hooks/useToday';
import { useTranslation } from '@hooks/useTranslation';

const MAX_CATALOG_AGE_DAYS = 30;

/** Warns when the server last confirmed the catalogue more than 30 days ago. */
export function CatalogAgeNotice() {
  const { t } = useTranslation();
  const today = useToday();
  const { data: summary } = useCatalogSummary();
  if (!summary) return null;

  const ageDays = differenceInCalendarDays(toLocalDate(today), new Date(summary.checkedAt));
  if (ageDays <= MAX_CATALOG_AGE_DAYS) return null;
  return (
    <Notice
      tone="warning"
      icon="clock-alert-outline"
      title={t('simulation.catalogAge.title')}
      message={t('simulation.catalogAge.message', { dayCount: ageDays })}
    />
  );
}
