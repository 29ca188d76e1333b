import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@components/atoms/Button';
import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { BottomBar } from '@components/molecules/BottomBar';
import { QueryBoundary } from '@components/molecules/QueryBoundary';
import { ScrollContent } from '@components/molecules/ScrollContent';
import { SectionCard } from '@components/molecules/SectionCard';
import { useDateFormatters } from '@hooks/useDateFormatters';
import { useContractDelivery } from '@hooks/useSales';
import { useStyles } from '@hooks/useStyles';
import { useTranslation } from '@hooks/useTranslation';
import { radius, spacing } from '@themes/metrics';

import { DocumentRow } from './DocumentRow';
import { describeOffer } from './describeOffer';
import { DeliveryStatus } from './signing/DeliveryStatus';

function SuccessHeader({ snapshot }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const { formatDate } = useDateFormatters();
  return (
    <View style={[styles.brandBackground, styles.header]}>
      <Animated.View entering={ZoomIn.duration(300)} style={styles.checkCircle}>
        <Icon name="check-bold" size={44} color="onAccent" />
      </Animated.View>
      <Text role="heading" variant="headline" color="onAppBar" align="center">
        {t('common.statusChange.signed')}
      </Text>
      <Text variant="heading" weight="regular" color="onAppBar" align="center">
        {snapshot.holder.name}
      </Text>
      <Text color="onAppBarVariant" align="center">
        {describeOffer({ t, formatDate }, snapshot, '\n')}
      </Text>
    </View>
  );
}

export function SaleSignedScreen({ route, navigation }) {
  const { saleId } = route.params;
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const query = useContractDelivery(saleId);
  return (
    <>
      <View style={[styles.brandBackground, { height: insets.top }]} />
      <QueryBoundary query={query}>
        {({ deliveryState, sale, snapshot, signature }) => (
          <ScrollContent bounces={false}>
            <SuccessHeader snapshot={snapshot} />
            <DeliveryStatus deliveryState={deliveryState} proposalNo={sale.proposalNo} />
            <SectionCard isList>
              <DocumentRow kind="contract" sale={sale} snapshot={snapshot} signature={signature} />
            </SectionCard>
          </ScrollContent>
        )}
      </QueryBoundary>
      <BottomBar>
        <Button
          variant="outlined"
          label={t('sales.viewSale')}
          onPress={() => navigation.replace('SaleDetail', { saleId })}
        />
        <Button
          label={t('common.actions.done')}
          onPress={navigation.goBack}
          style={styles.doneButton}
        />
      </BottomBar>
    </>
  );
}

const createStyles = ({ colors }) => ({
  brandBackground: { backgroundColor: colors.appBar },
  header: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    margin: -spacing.lg,
    marginBottom: spacing.xs,
    padding: spacing.xl,
  },
  doneButton: { minWidth: 120 },
  checkCircle: {
    marginBottom: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
});
