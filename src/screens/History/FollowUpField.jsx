import { suggestFollowUpTimes, toFollowUpInstant } from '@soleira/domain';
import { useField } from 'formik';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Chip } from '@components/atoms/Chip';
import { FieldAnchor } from '@components/forms/FieldAnchor';
import { RemovableValue } from '@components/forms/RemovableValue';
import { Notice } from '@components/molecules/Notice';
import { useServices } from '@context/ServicesContext';
import { useDateFormatters } from '@hooks/useDateFormatters';
import { useTranslation } from '@hooks/useTranslation';
import { spacing } from '@themes/metrics';

import { FollowUpPicker } from './FollowUpPicker';

const SUGGESTION_NAMES = ['inOneHour', 'tomorrow', 'inThreeDays', 'inOneWeek'];

function SelectedFollowUp({ followUpAt, hasReminder, onRemove }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useDateFormatters();
  const time = formatTime(followUpAt);
  return (
    <RemovableValue
      icon={hasReminder ? 'bell-ring-outline' : 'calendar-clock'}
      title={formatDate(followUpAt, 'weekday')}
      detail={
        hasReminder
          ? t('history.followUp.reminderAt', { time })
          : t('history.followUp.at', { time })
      }
      removeLabel={t('history.followUp.remove')}
      onRemove={onRemove}
    />
  );
}

export function FollowUpField({ canRemind }) {
  const { t, translateFieldError } = useTranslation();
  const { clock } = useServices();
  const [{ value }, { error }, { setValue }] = useField('followUpAt');
  const [lastChoice, setLastChoice] = useState('custom');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectedChoice = value ? lastChoice : null;

  function selectSuggestion(name) {
    setLastChoice(name);
    setValue(suggestFollowUpTimes(clock.getNow())[name].toISOString());
  }

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function handlePickedTime(time) {
    setIsPickerOpen(false);
    setLastChoice('custom');
    setValue(toFollowUpInstant(time, clock.getNow()));
  }

  return (
    <FieldAnchor name="followUpAt" style={styles.field}>
      <View style={styles.choices}>
        {SUGGESTION_NAMES.map((name) => (
          <Chip
            key={name}
            label={t(`history.followUp.${name}`)}
            isSelected={name === selectedChoice}
            onPress={() => selectSuggestion(name)}
          />
        ))}
        <Chip
          role="button"
          icon="calendar-outline"
          label={t('history.followUp.custom')}
          isSelected={selectedChoice === 'custom'}
          onPress={openPicker}
        />
      </View>
      {error && <Notice tone="error" message={translateFieldError(error)} />}
      {value && (
        <SelectedFollowUp
          followUpAt={value}
          hasReminder={canRemind && !error}
          onRemove={() => setValue(null)}
        />
      )}
      {isPickerOpen && (
        <FollowUpPicker
          followUpAt={value}
          onConfirm={handlePickedTime}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </FieldAnchor>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  choices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginTop: -spacing.xs,
  },
});
