import {
  calculateAge,
  checkBirthDate,
  getBirthday,
  LIMITS,
  toCalendarDate,
  toLocalDate,
} from '@soleira/domain';
import { useField } from 'formik';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { IconButton } from '@components/atoms/IconButton';
import { Text } from '@components/atoms/Text';
import { InputField } from '@components/forms/InputField';
import { dateMask } from '@components/forms/masks';
import { DateTimeDialog } from '@components/molecules/DateTimeDialog';
import { useToday } from '@hooks/useToday';
import { useTranslation } from '@hooks/useTranslation';

function describeQuotedAge(t, quotedAge, age) {
  if (quotedAge === undefined) return undefined;
  const options = { age: t('common.age', { count: quotedAge }) };
  return age === null || age === quotedAge
    ? t('clients.quote.quotedAge', options)
    : t('clients.quote.differentAge', options);
}

/** @param {number} props.defaultAge Sets the picker's initial date if there is no date or quoted age. */
export function BirthDateField({ quotedAge, defaultAge }) {
  const { t } = useTranslation();
  const today = useToday();
  const [{ value }, , { setValue }] = useField('birthDate');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const age = checkBirthDate(value, today) ? null : calculateAge(value, today);

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function handlePickedDate(date) {
    setIsPickerOpen(false);
    setValue(toCalendarDate(date));
  }

  return (
    <>
      <InputField
        name="birthDate"
        mask={dateMask}
        placeholder={t('common.datePlaceholder')}
        hint={describeQuotedAge(t, quotedAge, age)}
        trailing={
          <>
            {age !== null && (
              <Text variant="caption" maxFontSizeMultiplier={1.1}>
                {t('common.age', { count: age })}
              </Text>
            )}
            <IconButton
              icon="calendar-outline"
              color="onSurfaceVariant"
              label={t('common.actions.openCalendar')}
              onPress={openPicker}
            />
          </>
        }
      />
      {isPickerOpen && (
        <DateTimeDialog
          title={t('common.fields.birthDate')}
          value={toLocalDate(age === null ? getBirthday(today, -(quotedAge ?? defaultAge)) : value)}
          minimumDate={toLocalDate(getBirthday(today, -LIMITS.age))}
          maximumDate={toLocalDate(today)}
          onConfirm={handlePickedDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
