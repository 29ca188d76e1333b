import { set } from 'date-fns/set';
import { startOfDay } from 'date-fns/startOfDay';
import { useState } from 'react';

import { DateTimeDialog } from '@components/molecules/DateTimeDialog';
import { useServices } from '@context/ServicesContext';
import { useTranslation } from '@hooks/useTranslation';

/** Asks for a date and then a time. It is open while mounted. */
export function FollowUpPicker({ followUpAt, onConfirm, onCancel }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const [openedAt] = useState(() => clock.getNow());
  const [pickedDay, setPickedDay] = useState(null);
  const initialTime =
    followUpAt && new Date(followUpAt) > openedAt ? new Date(followUpAt) : openedAt;

  function confirmTime(time) {
    onConfirm(set(pickedDay, { hours: time.getHours(), minutes: time.getMinutes() }));
  }

  // One dialog serves both steps, because iOS cannot present a modal while it dismisses another.
  return (
    <DateTimeDialog
      mode={pickedDay ? 'time' : 'date'}
      title={pickedDay ? t('history.followUp.time') : t('history.followUp.date')}
      value={pickedDay ?? initialTime}
      minimumDate={startOfDay(openedAt)}
      onConfirm={pickedDay ? confirmTime : setPickedDay}
      onCancel={onCancel}
    />
  );
}
