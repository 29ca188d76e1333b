import { Button } from '@components/atoms/Button';
import { Text } from '@components/atoms/Text';
import { BottomSheet } from '@components/molecules/BottomSheet';
import { ListRow } from '@components/molecules/ListRow';
import { Notice } from '@components/molecules/Notice';
import { QueryBoundary } from '@components/molecules/QueryBoundary';
import { SectionCard } from '@components/molecules/SectionCard';
import { useConfirmation } from '@context/ConfirmationContext';
import { useSessionController } from '@context/SessionContext';
import { useAction } from '@hooks/useAction';
import { useDateFormatters } from '@hooks/useDateFormatters';
import { useManualSync, useUnsyncedContracts, useUnsyncedCounts } from '@hooks/useSync';
import { useTranslation } from '@hooks/useTranslation';
import { joinPhrases } from '@i18n/descriptions';

function SyncedSignOut({ onSignOut }) {
  const { t } = useTranslation();
  return (
    <>
      <Notice tone="success" title={t('settings.unsyncedCount', { count: 0 })} />
      <Text color="onSurfaceVariant">{t('settings.signOut.explanation')}</Text>
      <Button label={t('settings.signOut.confirm')} onPress={onSignOut} />
    </>
  );
}

function BlockedSignOut({ unsyncedCount, contracts, onSignOut }) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatters();
  const askConfirmation = useConfirmation();
  const { syncNow, isRunning } = useManualSync();

  async function confirmLoss() {
    const isConfirmed = await askConfirmation({
      title: t('settings.signOut.lossTitle', { count: unsyncedCount }),
      message: t('settings.signOut.lossMessage', { count: contracts.length }),
      confirmLabel: t('settings.signOut.confirmLoss'),
      isDestructive: true,
    });
    if (isConfirmed) onSignOut();
  }

  return (
    <>
      <Notice
        tone="warning"
        title={t('settings.unsyncedCount', { count: unsyncedCount })}
        message={t('settings.signOut.syncFirst')}
      />
      {contracts.length > 0 && (
        <SectionCard isList>
          {contracts.map(({ saleId, holderName, signedAt }) => (
            <ListRow
              key={saleId}
              icon="file-sign"
              title={holderName}
              subtitle={joinPhrases(t('common.statusChange.signed'), formatDateTime(signedAt))}
            />
          ))}
        </SectionCard>
      )}
      <Button
        icon="sync"
        label={t('common.actions.syncNow')}
        isLoading={isRunning}
        onPress={syncNow}
      />
      <Button
        variant="text"
        isDestructive
        label={t('settings.signOut.withoutSync')}
        onPress={confirmLoss}
      />
    </>
  );
}

/** It follows the outbox, so a successful sync turns the warning into a plain sign-out. */
export function SignOutSheet({ onClose }) {
  const { t } = useTranslation();
  const countsQuery = useUnsyncedCounts();
  const contractsQuery = useUnsyncedContracts();
  const { runAction: signOut } = useAction(useSessionController().signOut);

  function renderContent({ totalCount }) {
    if (totalCount === 0) return <SyncedSignOut onSignOut={() => signOut(0)} />;
    return (
      <QueryBoundary query={contractsQuery}>
        {(contracts) => (
          <BlockedSignOut
            unsyncedCount={totalCount}
            contracts={contracts}
            onSignOut={() => signOut(totalCount)}
          />
        )}
      </QueryBoundary>
    );
  }

  return (
    <BottomSheet title={t('settings.signOut.title')} onClose={onClose}>
      <QueryBoundary query={countsQuery}>{renderContent}</QueryBoundary>
    </BottomSheet>
  );
}
