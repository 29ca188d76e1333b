import { View } from 'react-native';

import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { useStyles } from '@hooks/useStyles';
import { useTranslation } from '@hooks/useTranslation';
import { radius, spacing } from '@themes/metrics';

const DIGIT_ROWS = ['123', '456', '789'];

/** @param {() => void} [props.onBiometrics] Adds a key that opens the biometric prompt. */
export function Keypad({ keyHeight, onDigit, onDelete, onBiometrics }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();

  const renderDigitKey = (digit) => (
    <Touchable
      key={digit}
      aria-label={digit}
      onPress={() => onDigit(digit)}
      style={[styles.key, styles.digitKey]}
    >
      <Text variant="headline" weight="semibold" color="onAppBar">
        {digit}
      </Text>
    </Touchable>
  );

  const renderIconKey = (icon, label, onPress) => (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.key}>
      <Icon name={icon} size={28} color="onAppBar" />
    </Touchable>
  );

  return (
    <View testID="keypad" style={styles.keypad}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} style={[styles.row, { height: keyHeight }]}>
          {[...digits].map(renderDigitKey)}
        </View>
      ))}
      <View style={[styles.row, { height: keyHeight }]}>
        {onBiometrics ? (
          renderIconKey('fingerprint', t('auth.biometrics.use'), onBiometrics)
        ) : (
          <View style={styles.key} />
        )}
        {renderDigitKey('0')}
        {renderIconKey('backspace-outline', t('auth.pin.deleteDigit'), onDelete)}
      </View>
    </View>
  );
}

const createStyles = ({ colors }) => ({
  keypad: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  key: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.card },
  digitKey: { backgroundColor: colors.appBarControl },
});
