import { Button } from '@components/atoms/Button';
import { EmptyState } from '@components/molecules/EmptyState';
import { ScrollContent } from '@components/molecules/ScrollContent';
import { useIsOnline, useManualSync } from '@hooks/useSync';
import { useTranslation } from '@hooks/useTranslation';

export function NoCatalogState() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { syncNow, isRunning } = useManualSync();
  return (
    <ScrollContent>
      <EmptyState
        icon="cloud-download-outline"
        title={t('simulation.noCatalog.title')}
        message={
          isOnline ? t('simulation.noCatalog.message') : t('simulation.noCatalog.offlineMessage')
        }
      >
        <Button
          icon="sync"
          label={t('simulation.noCatalog.download')}
          isLoading={isRunning}
          onPress={syncNow}
        />
      </EmptyState>
    </ScrollContent>
  );
}
