import { formatMoney } from '@soleira/domain';

import { Button } from '@components/atoms/Button';
import { Notice } from '@components/molecules/Notice';
import { useConfirmation } from '@context/ConfirmationContext';
import { useDateFormatters } from '@hooks/useDateFormatters';
import { useResubmitSignedSale } from '@hooks/useSyncCenter';
import { useToast } from '@hooks/useToast';
import { useTranslation } from '@hooks/useTranslation';
import { joinPhrases } from '@i18n/descriptions';

import { ProblemCard } from './ProblemCard';
import { RetryButton } from './RetryButton';
import { describeFailure } from './syncDescriptions';

function describeProblem(translator, item) {
  const { t } = translator;
  if (item.state !== 'conflict' || item.lastError) return describeFailure(translator, item);
  return item.contract.serverStatus === 'cancelled'
    ? t('sync.contract.cancelledOnServer')
    : t('sync.contract.signedOnServer');
}

/** A signed contract that the server has not accepted. It can be sent again, but never discarded. */
export function ContractCard({ item }) {
  const translator = useTranslation();
  const { t } = translator;
  const { formatDateTime } = useDateFormatters();
  const { showSuccess } = useToast();
  const askConfirmation = useConfirmation();
  const { runAction } = useResubmitSignedSale();
  const { planName, monthlyTotalCents, signedAt, isResubmittable } = item.contract;

  async function resubmitContract() {
    const isConfirmed = await askConfirmation({
      title: t('sync.contract.confirmTitle'),
      message: t('sync.contract.confirmMessage'),
      confirmLabel: t('sync.contract.resubmit'),
    });
    if (!isConfirmed) return;
    runAction(item.id, { onSuccess: () => showSuccess(t('sync.contract.resubmitted')) });
  }

  return (
    <ProblemCard item={item} message={describeProblem(translator, item)}>
      <Notice
        icon="shield-check-outline"
        title={t('sync.contract.kept')}
        message={joinPhrases(planName, formatMoney(monthlyTotalCents), formatDateTime(signedAt))}
      />
      {isResubmittable ? (
        <Button label={t('sync.contract.resubmit')} onPress={resubmitContract} />
      ) : (
        <RetryButton item={item} />
      )}
    </ProblemCard>
  );
}
