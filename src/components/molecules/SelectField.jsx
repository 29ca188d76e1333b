import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import PickerSelect from 'react-native-picker-select';

import { Icon } from '@components/atoms/Icon';
import { useSession } from '@context/SessionContext';
import { useTranslation } from '@hooks/useTranslation';

import { TextField } from './TextField';

// The platform's picker lies invisibly over the outlined field and receives the tap.
const FILL = { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 };
const PICKER_STYLES = {
  viewContainer: FILL,
  headlessAndroidContainer: FILL,
  // TalkBack skips a fully transparent view.
  headlessAndroidPicker: { opacity: 0.01 },
  inputWeb: { ...FILL, opacity: 0 },
  chevronContainer: { display: 'none' },
  modalViewMiddle: { justifyContent: 'flex-end' },
  modalViewMiddleDark: { justifyContent: 'flex-end' },
};

/** @param {{ value: string, label: string }[]} props.options `value` is '' until one is chosen. */
export function SelectField({ label, options, value, error, onChange, style }) {
  const { t } = useTranslation();
  const { dark } = useTheme();
  const { isLocked } = useSession();
  const selectedLabel = options.find((option) => option.value === value)?.label ?? '';
  // It stays after a choice, because removing it would shift the rows of the open iOS wheel.
  const placeholder = { label: t('common.selectPlaceholder'), value: '' };
  return (
    <View style={style}>
      <View aria-hidden>
        <TextField
          label={label}
          aria-label={undefined}
          value={selectedLabel}
          error={error}
          editable={false}
          tabIndex={-1}
          trailing={<Icon name="menu-down" />}
        />
      </View>
      <PickerSelect
        // Remounting closes the native picker, which the lock screen cannot cover.
        key={isLocked}
        items={options}
        value={value}
        placeholder={placeholder}
        onValueChange={(selectedValue) =>
          selectedValue && selectedValue !== value && onChange(selectedValue)
        }
        darkTheme={dark}
        doneText={t('common.actions.done')}
        fixAndroidTouchableBug
        style={PICKER_STYLES}
        pickerProps={{ accessibilityLabel: label, prompt: label }}
        touchableWrapperProps={{
          style: FILL,
          accessibilityRole: 'combobox',
          accessibilityLabel: label,
          accessibilityValue: { text: selectedLabel },
          accessibilityHint: error,
        }}
      >
        <View pointerEvents="none" />
      </PickerSelect>
    </View>
  );
}
