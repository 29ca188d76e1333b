import { useState } from 'react';
import { Button, TextInput, View } from 'react-native';

import { formatPickerText, parsePickerText } from './pickerText';

/** Tests operate it through `pickDate`. */
export function FakeDatePicker(props) {
  const { mode, value, title, confirmLabel, cancelLabel, onConfirm, onCancel } = props;
  const [text, setText] = useState(formatPickerText(value, mode));

  return (
    <View testID="date-picker" accessibilityHint={title}>
      <TextInput testID="date-picker-input" value={text} onChangeText={setText} />
      <Button testID="date-picker-cancel" title={cancelLabel} onPress={() => onCancel()} />
      <Button
        testID="date-picker-confirm"
        title={confirmLabel}
        onPress={() => onConfirm(parsePickerText(text, props))}
      />
    </View>
  );
}
