import { Notice } from '@components/molecules/Notice';
import { useSyncStatus } from '@hooks/useSync';
import { useTranslation } from '@hooks/useTranslation';

/** Explains that the figures are incomplete until the first sync has finished. */
export function FirstSyncNotice() {
  const { t } = useTranslation();
  const { isOnline, isSyncing, errorCode } = useSyncStatus();
  const isInterrupted = !isSyncing && (!isOnline || errorCode !== null);
  const state = isInterrupted ? 'interrupted' : 'running';
  return (
    <Notice
      tone={isInterrupted ? 'warning' : 'info'}
      icon="cloud-download-outline"
      title={t(`home.firstSync.${state}.title`)}
      message={t(`home.firstSync.${state}.message`)}
    />
  );
}
