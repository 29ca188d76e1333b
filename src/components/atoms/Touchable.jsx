import { NavigationContext } from '@react-navigation/native';
import { use } from 'react';
import { Pressable } from 'react-native';

const PRESSED_STYLE = { opacity: 0.6 };

/** The base of every control: it has a role and shows that it is pressed. */
export function Touchable({ role = 'button', style, onPress, ...pressableProps }) {
  const navigation = use(NavigationContext);

  // A screen still receives touches during its transition, so a double tap would navigate twice.
  function handlePress(event) {
    if (navigation?.isFocused() !== false) onPress?.(event);
  }

  return (
    <Pressable
      role={role}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE]}
      {...pressableProps}
    />
  );
}
