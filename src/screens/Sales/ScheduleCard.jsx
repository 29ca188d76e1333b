import { Text } from '@components/atoms/Text';
import { ListRow } from '@components/molecules/ListRow';
import { SectionCard } from '@components/molecules/SectionCard';
import { useDateFormatters } from '@hooks/useDateFormatters';
import { useTranslation } from '@hooks/useTranslation';

/** A sale's start date and payment day. With `onEdit(fieldName)`, each row is a button. */
export function ScheduleCard({ sale, startDateError, onEdit }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatters();
  return (
    <SectionCard isList>
      <ListRow
        icon="calendar-outline"
        label={t('common.fields.startDate')}
        title={formatDate(sale.startDate)}
        onPress={onEdit && (() => onEdit('startDate'))}
      >
        {startDateError && (
          <Text role="alert" variant="caption" color="error">
            {startDateError}
          </Text>
        )}
      </ListRow>
      <ListRow
        icon="cash-clock"
        label={t('common.fields.paymentDay')}
        title={t('sales.paymentDay', { day: sale.paymentDay })}
        onPress={onEdit && (() => onEdit('paymentDay'))}
      />
    </SectionCard>
  );
}
