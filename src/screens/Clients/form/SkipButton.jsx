import { StyleSheet } from 'react-native';

import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { useDoubleTapWindow } from '@hooks/useDoubleTapWindow';
import { useTranslation } from '@hooks/useTranslation';
import { MIN_TOUCH_SIZE, spacing } from '@themes/metrics';

/** An app bar action that leaves one beneficiary of a quote unregistered. */
export function SkipButton({ onPress }) {
  const { t } = useTranslation();
  const hasJustOpened = useDoubleTapWindow();
  return (
    <Touchable disabled={hasJustOpened} onPress={onPress} style={styles.button}>
      <Text weight="semibold" color="onAppBar">
        {t('clients.quote.skip')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.md },
});
