import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { radius } from '@themes/metrics';

import { Text } from './Text';

function getInitials(name) {
  const initials = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0] ?? '');
  return (initials[0] + (initials.length > 1 ? initials.at(-1) : '')).toUpperCase();
}

export function Avatar({ name, size = 44 }) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: colors.primaryContainer },
      ]}
    >
      <Text
        variant={size > 48 ? 'title' : 'body'}
        weight="semibold"
        color="primary"
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
