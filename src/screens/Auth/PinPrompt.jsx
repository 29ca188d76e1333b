import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { BrandMark } from '@components/atoms/BrandMark';
import { IconButton } from '@components/atoms/IconButton';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { useServices } from '@context/ServicesContext';
import { useStyles } from '@hooks/useStyles';
import { useToast } from '@hooks/useToast';
import { useTranslation } from '@hooks/useTranslation';
import { MIN_TOUCH_SIZE, spacing } from '@themes/metrics';

import { Keypad } from './Keypad';
import { COMPACT_HEIGHT } from './layout';
import { PinDots } from './PinDots';

const PIN_LENGTH = 6;

function usePinEntry(onSubmit) {
  const { haptics } = useServices();
  const { showError } = useToast();
  const [digits, setDigits] = useState('');
  const [rejectionCount, setRejectionCount] = useState(0);

  async function submitPin(pin) {
    try {
      if (await onSubmit(pin)) return;
      haptics.notifyError();
      setRejectionCount(rejectionCount + 1);
    } catch (error) {
      showError(error);
    } finally {
      setDigits('');
    }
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
 * A full-screen PIN entry. It has a landscape layout, because the app can lock on the signature pad.
 *
 * @param {(pin: string) => Promise<boolean>} props.onSubmit Resolves with false to reject the PIN.
 * @param {{ label: string, onPress: Function }} [props.link] An action below the keypad.
 */
export function PinPrompt({ title, message, notice, link, onSubmit, onBiometrics, onBack }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const { appendDigit, deleteDigit, clearDigits, ...progress } = usePinEntry(onSubmit);
  const isLandscape = width > height;
  const isCompact = height < COMPACT_HEIGHT;
  const columnStyle = [styles.column, isLandscape && styles.landscapeColumn];

  function handleLinkPress() {
    clearDigits();
    link.onPress();
  }

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView
        bounces={false}
        contentContainerStyle={[styles.content, isLandscape && styles.landscapeContent]}
      >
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
        <View style={[columnStyle, styles.header]}>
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
        <View style={columnStyle}>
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
  landscapeContent: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xxl },
  column: { width: '100%', maxWidth: 360 },
  landscapeColumn: { flex: 1 },
  backButton: { position: 'absolute', top: spacing.xs, left: spacing.xs, zIndex: 1 },
  header: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  title: { marginTop: spacing.sm },
  // The reserved height keeps the dots still when a notice appears.
  notice: { alignSelf: 'stretch', minHeight: 88 },
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', marginTop: spacing.sm },
});
