import { useState } from 'react';

import { FilterChip } from '@components/molecules/FilterChip';
import { useDateFormatters } from '@hooks/useDateFormatters';
import { useToday } from '@hooks/useToday';
import { useTranslation } from '@hooks/useTranslation';

import { DateRangeSheet } from './DateRangeSheet';
import { PERIOD_PRESETS, resolveDateRange } from './periods';

export function PeriodFilter({ period, onChange }) {
  const { t } = useTranslation();
  const { formatDay } = useDateFormatters();
  const today = useToday();
  const [isEditingRange, setIsEditingRange] = useState(false);
  const isCustom = period !== null && !PERIOD_PRESETS.includes(period);
  const customLabel = isCustom
    ? `${formatDay(period.firstDate)} – ${formatDay(period.lastDate)}`
    : t('sales.period.custom');

  function applyRange(dateRange) {
    setIsEditingRange(false);
    onChange(dateRange);
  }

  return (
    <>
      <FilterChip
        label={t('sales.period.title')}
        anyLabel={t('sales.period.any')}
        options={[
          ...PERIOD_PRESETS.map((value) => ({ value, label: t(`sales.period.${value}`) })),
          { value: 'custom', label: customLabel },
        ]}
        value={isCustom ? 'custom' : period}
        onChange={(value) => (value === 'custom' ? setIsEditingRange(true) : onChange(value))}
      />
      {isEditingRange && (
        <DateRangeSheet
          initialRange={resolveDateRange(period ?? 'thisMonth', today)}
          onApply={applyRange}
          onClose={() => setIsEditingRange(false)}
        />
      )}
    </>
  );
}
