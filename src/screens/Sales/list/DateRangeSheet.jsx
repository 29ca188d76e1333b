import { toCalendarDate, toLocalDate } from '@soleira/domain';
import { useState } from 'react';

import { Button } from '@components/atoms/Button';
import { BottomSheet } from '@components/molecules/BottomSheet';
import { DateTimeDialog } from '@components/molecules/DateTimeDialog';
import { ListRow } from '@components/molecules/ListRow';
import { SectionCard } from '@components/molecules/SectionCard';
import { useDateFormatters } from '@hooks/useDateFormatters';
import { useTranslation } from '@hooks/useTranslation';

const BOUNDS = ['firstDate', 'lastDate'];

export function DateRangeSheet({ initialRange, onApply, onClose }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatters();
  const [range, setRange] = useState(initialRange);
  const [editedBound, setEditedBound] = useState(null);

  /** A date beyond the other bound moves that bound too, so the range is never inverted. */
  function changeBound(date) {
    const changedRange = { ...range, [editedBound]: date };
    const isInverted = changedRange.firstDate > changedRange.lastDate;
    setRange(isInverted ? { firstDate: date, lastDate: date } : changedRange);
    setEditedBound(null);
  }

  return (
    <BottomSheet title={t('sales.period.custom')} onClose={onClose}>
      <SectionCard isList>
        {BOUNDS.map((bound) => (
          <ListRow
            key={bound}
            icon="calendar-outline"
            label={t(`sales.period.${bound}`)}
            title={formatDate(range[bound])}
            onPress={() => setEditedBound(bound)}
          />
        ))}
      </SectionCard>
      <Button label={t('sales.period.apply')} onPress={() => onApply(range)} />
      {editedBound && (
        <DateTimeDialog
          title={t(`sales.period.${editedBound}`)}
          value={toLocalDate(range[editedBound])}
          onConfirm={(date) => changeBound(toCalendarDate(date))}
          onCancel={() => setEditedBound(null)}
        />
      )}
    </BottomSheet>
  );
}
