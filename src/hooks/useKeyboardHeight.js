import { useKeyboardState } from 'react-native-keyboard-controller';

/** The window keeps its size when the keyboard opens, on Android as on iOS. */
export function useKeyboardHeight() {
  return useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
}
