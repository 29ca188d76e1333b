import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

// Given only a maximum date, the native dialog limits selection to 1970 and later.
const EARLIEST_DATE = new Date(1900, 0, 1);

/**
 * Uses the imperative API: the library's component resets the open dialog to `value` whenever a
 * re-render changes a callback. The dialog's title and language come from the system.
 */
export function AndroidDatePicker({
  mode,
  value,
  minimumDate = EARLIEST_DATE,
  maximumDate,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}) {
  const confirmDate = useEffectEvent((date) => onConfirm(date));
  const cancelDialog = useEffectEvent(() => onCancel());
  const getDialogOptions = useEffectEvent(() => ({
    value,
    minimumDate,
    maximumDate,
    positiveButton: { label: confirmLabel },
    negativeButton: { label: cancelLabel },
  }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getDialogOptions(),
      mode,
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelDialog(),
      onError: () => cancelDialog(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
