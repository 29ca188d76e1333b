import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { Button, Text, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The iOS picker is an inline view with no buttons, so this presents it in a bottom sheet. */
export function IosDatePicker({
  value,
  title,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  ...pickerProps
}) {
  const { colors, dark } = useTheme();
  const insets = useSafeAreaInsets();
  const [selectedDate, setSelectedDate] = useState(value);

  // The wheel shows an out-of-range `value` at the nearest limit without reporting a change.
  const { minimumDate = -Infinity, maximumDate = Infinity } = pickerProps;
  const displayedDate = new Date(Math.min(Math.max(selectedDate, minimumDate), maximumDate));

  return (
    <Modal transparent animationType="fade" onRequestClose={() => onCancel()}>
      <View style={[styles.fill, { backgroundColor: colors.backdrop }]}>
        <Pressable accessible={false} style={styles.fill} onPress={() => onCancel()} />
        <View
          style={[styles.sheet, { backgroundColor: colors.surface, paddingBottom: insets.bottom }]}
        >
          <Text variant="titleMedium" accessibilityRole="header" style={styles.title}>
            {title}
          </Text>
          <DateTimePicker
            {...pickerProps}
            testID="date-picker"
            display="spinner"
            themeVariant={dark ? 'dark' : 'light'}
            style={styles.picker}
            value={displayedDate}
            onValueChange={(_event, date) => setSelectedDate(date)}
          />
          <View style={styles.actions}>
            <Button
              mode="outlined"
              style={styles.fill}
              contentStyle={styles.buttonContent}
              onPress={() => onCancel()}
            >
              {cancelLabel}
            </Button>
            <Button
              mode="contained"
              style={styles.fill}
              contentStyle={styles.buttonContent}
              onPress={() => onConfirm(displayedDate)}
            >
              {confirmLabel}
            </Button>
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: { borderTopLeftRadius: 12, borderTopRightRadius: 12 },
  title: { paddingHorizontal: 16, paddingTop: 16, textAlign: 'center' },
  picker: { alignSelf: 'center' },
  actions: { flexDirection: 'row', gap: 12, padding: 16 },
  buttonContent: { minHeight: 48 },
});
