import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@components/atoms/IconButton';
import { Text } from '@components/atoms/Text';
import { useKeyboardHeight } from '@hooks/useKeyboardHeight';
import { useStyles } from '@hooks/useStyles';
import { useTranslation } from '@hooks/useTranslation';
import { radius, spacing } from '@themes/metrics';

import { PortalModal } from './PortalModal';

/** A PortalModal at the bottom of the screen, above the keyboard. */
export function BottomSheet({ title, onClose, children }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height - insets.top - spacing.xl;
  const keyboardHeight = useKeyboardHeight();
  return (
    <PortalModal onClose={onClose} style={styles.modal} contentContainerStyle={styles.sheet}>
      <View style={{ maxHeight, paddingBottom: keyboardHeight }}>
        <View style={styles.header}>
          <Text role="heading" variant="title" style={styles.title}>
            {title}
          </Text>
          <IconButton
            icon="close"
            color="onSurfaceVariant"
            label={t('common.actions.close')}
            onPress={onClose}
          />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          {children}
        </ScrollView>
      </View>
    </PortalModal>
  );
}

const createStyles = ({ colors }) => ({
  modal: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
