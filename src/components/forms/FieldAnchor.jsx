import { Keyboard, View } from 'react-native';

import { useFieldSequence } from './FieldSequenceContext';

/** Wraps a field that has no keyboard. Moving to it closes the keyboard and scrolls it into view. */
export function FieldAnchor({ name, style, children }) {
  const { registerField, scrollToView } = useFieldSequence();

  function registerView(view) {
    registerField(name, {
      focus() {
        Keyboard.dismiss();
        scrollToView(view);
      },
    });
  }

  return (
    <View ref={registerView} collapsable={false} style={style}>
      {children}
    </View>
  );
}
