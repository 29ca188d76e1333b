import { useNavigation } from '@react-navigation/native';

import { Button } from '@components/atoms/Button';
import { BottomBar } from '@components/molecules/BottomBar';
import { useConfirmation } from '@context/ConfirmationContext';
import { useCancelSale, useReplaceSale } from '@hooks/useSales';
import { useToast } from '@hooks/useToast';
import { useTranslation } from '@hooks/useTranslation';

import { openNewSimulation } from '../openNewSimulation';
import { DecisionBar } from './DecisionBar';

function OpenSaleBar({ sale }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess } = useToast();
  const askConfirmation = useConfirmation();
  const { runAction: cancelSale, isRunning } = useCancelSale();

  async function confirmCancellation() {
    const isConfirmed = await askConfirmation({
      title: t('sales.cancel.title'),
      message: t('sales.cancel.message'),
      confirmLabel: t('sales.cancel.action'),
      cancelLabel: t('sales.cancel.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await cancelSale(sale.id, { onSuccess: () => showSuccess(t('common.statusChange.cancelled')) });
  }

  return (
    <BottomBar>
      <Button
        variant="outlined"
        isDestructive
        label={t('sales.cancel.action')}
        isLoading={isRunning}
        onPress={confirmCancellation}
      />
      <Button
        label={t('sales.detail.continue')}
        onPress={() => navigation.navigate('Proposal', { saleId: sale.id })}
      />
    </BottomBar>
  );
}

function RejectedSaleBar({ sale }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showError } = useToast();
  const { runAction: replaceSale, isRunning } = useReplaceSale();

  function openReplacementSale() {
    return replaceSale(sale.id, {
      onSuccess: ({ id }) => navigation.navigate('Proposal', { saleId: id }),
      onError(error) {
        showError(error);
        if (error.code !== 'plan_unavailable') return;
        openNewSimulation(navigation, { sale, previousSaleId: sale.id });
      },
    });
  }

  return (
    <BottomBar>
      <Button
        label={t('sales.detail.proposeAgain')}
        isLoading={isRunning}
        onPress={openReplacementSale}
      />
    </BottomBar>
  );
}

export function SaleActions({ detail }) {
  if (detail.review) return <DecisionBar detail={detail} />;
  if (detail.isOpen) return <OpenSaleBar sale={detail.sale} />;
  return detail.isReplaceable && <RejectedSaleBar sale={detail.sale} />;
}
