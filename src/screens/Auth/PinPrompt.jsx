import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { BrandMark } from '@components/atoms/BrandMark';
import { IconButton } from '@components/atoms/IconButton';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { useServices } from '@context/ServicesContext';
import { useAction } from '@hooks/useAction';
import { useStyles } from '@hooks/useStyles';
import { useTranslation } from '@hooks/useTranslation';
import { MIN_TOUCH_SIZE, spacing } from '@themes/metrics';

import { Keypad } from './Keypad';
import { PinDots } from './PinDots';
import { useIsCompact } from './useIsCompact';

const PIN_LENGTH = 6;

function usePinEntry(onSubmit) {
  const { haptics } = useServices();
  const { runAction: checkPin } = useAction(onSubmit);
  const [digits, setDigits] = useState('');
  const [rejectionCount, setRejectionCount] = useState(0);

  function showResult(isAccepted) {
    if (isAccepted) return;
    haptics.notifyError();
    setRejectionCount(rejectionCount + 1);
  }

  async function submitPin(pin) {
    await checkPin(pin, { onSuccess: showResult });
    setDigits('');
  }

  function appendDigit(digit) {
    if (digits.length === PIN_LENGTH) return;
    const pin = digits + digit;
    haptics.notifySelection();
    setDigits(pin);
    if (pin.length === PIN_LENGTH) submitPin(pin);
  }

  return {
    enteredCount: digits.length,
    rejectionCount,
    appendDigit,
    deleteDigit: () => setDigits(digits.slice(0, -1)),
    clearDigits: () => setDigits(''),
  };
}

/**
 * A full-screen PIN entry.
 *
 * @param {(pin: string) => Promise<boolean>} props.onSubmit Resolves with false to reject the PIN.
 * @param {{ label: string, onPress: Function }} [props.link] An action below the keypad.
 */
export function PinPrompt({ title, message, notice, link, onSubmit, onBiometrics, onBack }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const { appendDigit, deleteDigit, clearDigits, ...progress } = usePinEntry(onSubmit);
  const isCompact = useIsCompact();

  function handleLinkPress() {
    clearDigits();
    link.onPress();
  }

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        {onBack && (
          <View style={styles.backButton}>
            <IconButton
              icon="arrow-left"
              color="onAppBar"
              label={t('common.actions.back')}
              onPress={onBack}
            />
          </View>
        )}
        <View style={[styles.column, styles.header]}>
          <BrandMark size={isCompact ? 40 : 60} />
          <Text
            role="heading"
            variant="headline"
            color="onAppBar"
            align="center"
            style={styles.title}
          >
            {title}
          </Text>
          <Text color="onAppBarVariant" align="center">
            {message}
          </Text>
          <PinDots totalCount={PIN_LENGTH} {...progress} />
          <View aria-live="assertive" style={styles.notice}>
            {notice}
          </View>
        </View>
        <View style={styles.column}>
          <Keypad
            keyHeight={isCompact ? 52 : 68}
            onDigit={appendDigit}
            onDelete={deleteDigit}
            onBiometrics={onBiometrics}
          />
          {link ? (
            <Touchable onPress={handleLinkPress} style={styles.link}>
              <Text weight="semibold" color="onAppBar" align="center">
                {link.label}
              </Text>
            </Touchable>
          ) : (
            <View style={styles.link} />
          )}
        </View>
      </ScrollView>
    </SafeAreaView>
  );
}

const createStyles = ({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.appBar },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
  column: { width: '100%', maxWidth: 360 },
  backButton: { position: 'absolute', top: spacing.xs, left: spacing.xs, zIndex: 1 },
  header: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  title: { marginTop: spacing.sm },
  // The reserved height keeps the dots still when a notice appears.
  notice: { alignSelf: 'stretch', minHeight: 88 },
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', marginTop: spacing.sm },
});
