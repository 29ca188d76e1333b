import { toCalendarDate, toLocalDate } from '@soleira/domain';
import { startOfDay } from 'date-fns/startOfDay';

import { DateTimeDialog } from '@components/molecules/DateTimeDialog';
import { useUpdateSaleSchedule } from '@hooks/useProposal';
import { useToday } from '@hooks/useToday';
import { useTranslation } from '@hooks/useTranslation';

import { PaymentDaySheet } from './PaymentDaySheet';

/** @param {'startDate' | 'paymentDay'} props.fieldName The field whose picker is open. */
export function ScheduleEditor({ sale, fieldName, onClose }) {
  const { t } = useTranslation();
  const today = useToday();
  const { runAction: updateSchedule } = useUpdateSaleSchedule();

  function saveValue(value) {
    onClose();
    updateSchedule({ saleId: sale.id, schedule: { [fieldName]: value } });
  }

  if (fieldName === 'paymentDay') {
    return <PaymentDaySheet value={sale.paymentDay} onSelect={saveValue} onClose={onClose} />;
  }
  return (
    <DateTimeDialog
      title={t('common.fields.startDate')}
      value={toLocalDate(sale.startDate < today ? today : sale.startDate)}
      minimumDate={startOfDay(toLocalDate(today))}
      onConfirm={(date) => saveValue(toCalendarDate(date))}
      onCancel={onClose}
    />
  );
}
