import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@themes/metrics';

// Room for the BottomBar and a field's error between the focused field and the keyboard.
const KEYBOARD_CLEARANCE = 140;

/** The scrolling body of a screen: a column of cards that keeps the focused field visible. */
export function ScrollContent({ children, contentStyle, ...scrollViewProps }) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.container}
      {...scrollViewProps}
    >
      <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }, contentStyle]}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  container: { flexGrow: 1 },
  content: { flexGrow: 1, padding: spacing.lg, gap: spacing.md },
});
