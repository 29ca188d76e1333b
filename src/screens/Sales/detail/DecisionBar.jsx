import { formatMoney } from '@soleira/domain';
import { useState } from 'react';

import { Button } from '@components/atoms/Button';
import { BottomBar } from '@components/molecules/BottomBar';
import { useConfirmation } from '@context/ConfirmationContext';
import { useDiscardConfirmation } from '@hooks/forms/useDiscardConfirmation';
import { useDecideSale } from '@hooks/useSales';
import { useIsOnline } from '@hooks/useSync';
import { useToast } from '@hooks/useToast';
import { useTranslation } from '@hooks/useTranslation';

import { RejectSheet } from './RejectSheet';

export function DecisionBar({ detail: { sale, client, review } }) {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const isOnline = useIsOnline();
  const askConfirmation = useConfirmation();
  const { runAction: decideSale, isRunning: isApproving } = useDecideSale();
  const [isRejecting, setIsRejecting] = useState(false);
  const [reason, setReason] = useState('');
  useDiscardConfirmation({ isChanged: reason.trim() !== '' });

  async function approveSale() {
    const isConfirmed = await askConfirmation({
      title: t('sales.review.approveTitle'),
      message: t('sales.review.approveMessage', {
        name: client.name,
        total: formatMoney(sale.monthlyTotalCents),
      }),
      confirmLabel: t('sales.review.confirmApprove'),
    });
    if (!isConfirmed) return;
    const onSuccess = () => showSuccess(t('common.statusChange.approved'));
    await decideSale({ saleId: sale.id, decision: 'approve' }, { onSuccess });
  }

  if (review.isOwnSale) return <BottomBar hint={t('sales.review.ownSale')} />;
  return (
    <>
      <BottomBar hint={!isOnline && t('sales.review.needsConnection')}>
        <Button
          variant={review.isApprovable ? 'outlined' : 'filled'}
          isDestructive
          icon="close"
          label={t('sales.review.reject')}
          disabled={!isOnline || isApproving}
          onPress={() => setIsRejecting(true)}
        />
        {review.isApprovable && (
          <Button
            icon="check"
            label={t('sales.review.approve')}
            disabled={!isOnline}
            isLoading={isApproving}
            onPress={approveSale}
          />
        )}
      </BottomBar>
      {isRejecting && (
        <RejectSheet
          saleId={sale.id}
          reason={reason}
          onChangeReason={setReason}
          onClose={() => setIsRejecting(false)}
        />
      )}
    </>
  );
}
