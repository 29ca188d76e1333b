import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { ListRow } from '@components/molecules/ListRow';
import { SectionCard } from '@components/molecules/SectionCard';
import { useSyncStatus } from '@hooks/useSync';
import { useTranslation } from '@hooks/useTranslation';
import { spacing } from '@themes/metrics';

const ICON_BY_STAGE = {
  saved: { name: 'cellphone-check', color: 'info' },
  sending: { name: 'cloud-upload-outline', color: 'info' },
  submitted: { name: 'cloud-check-outline', color: 'success' },
  blocked: { name: 'cloud-alert-outline', color: 'error' },
};

function getStage(deliveryState, { isOnline, errorCode }) {
  if (deliveryState === 'acknowledged') return 'submitted';
  if (deliveryState !== 'pending') return 'blocked';
  return isOnline && !errorCode ? 'sending' : 'saved';
}

/** The contract's number and the delivery state of its signing operation. */
export function DeliveryStatus({ deliveryState, proposalNo }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stage = getStage(deliveryState, useSyncStatus());
  return (
    <SectionCard isList>
      <View accessible aria-live="polite" style={styles.number}>
        <Text variant="caption">{t('sales.proposal.title')}</Text>
        <Text
          variant="headline"
          color={proposalNo ? 'primary' : 'onSurfaceVariant'}
          align="center"
          selectable
        >
          {proposalNo ?? t('common.pendingNumber')}
        </Text>
      </View>
      <ListRow
        leading={<Icon {...ICON_BY_STAGE[stage]} />}
        title={t(`sales.signed.${stage}.title`)}
        subtitle={t(`sales.signed.${stage}.message`)}
        onPress={stage === 'blocked' ? () => navigation.replace('SyncCenter') : undefined}
      />
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  number: { alignItems: 'center', gap: spacing.xxs, padding: spacing.lg },
});
