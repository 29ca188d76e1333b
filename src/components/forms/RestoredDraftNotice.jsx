import { View } from 'react-native';

import { Button } from '@components/atoms/Button';
import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { useConfirmation } from '@context/ConfirmationContext';
import { buildDiscardQuestion } from '@hooks/forms/useDiscardConfirmation';
import { useStyles } from '@hooks/useStyles';
import { useTranslation } from '@hooks/useTranslation';
import { radius, spacing } from '@themes/metrics';

export function RestoredDraftNotice({ onDiscard }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const askConfirmation = useConfirmation();

  async function confirmDiscard() {
    if (await askConfirmation(buildDiscardQuestion(t))) onDiscard();
  }

  return (
    <View style={styles.notice}>
      <Icon name="history" size={20} color="info" />
      <Text variant="caption" color="info" style={styles.message}>
        {t('clients.form.restored')}
      </Text>
      <Button variant="text" label={t('clients.form.startOver')} onPress={confirmDiscard} />
    </View>
  );
}

const createStyles = ({ colors }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.infoContainer,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
});
