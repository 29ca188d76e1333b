import { useServices } from '@context/ServicesContext';
import { useSession } from '@context/SessionContext';
import { useTranslation } from '@hooks/useTranslation';

/** The platform's date or time picker in the app's language. It is open while mounted. */
export function DateTimeDialog({ mode = 'date', ...pickerProps }) {
  const { DatePicker } = useServices();
  const { t, language } = useTranslation();
  // The lock screen cannot cover a native dialog.
  if (useSession().isLocked) return null;
  return (
    <DatePicker
      mode={mode}
      locale={language}
      confirmLabel={t('common.actions.done')}
      cancelLabel={t('common.actions.cancel')}
      {...pickerProps}
    />
  );
}
