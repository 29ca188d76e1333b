import { Button } from '@components/atoms/Button';
import { useRetryRecord } from '@hooks/useSyncCenter';
import { useTranslation } from '@hooks/useTranslation';

export function RetryButton({ item }) {
  const { t } = useTranslation();
  const { runAction } = useRetryRecord();
  return (
    <Button variant="outlined" label={t('sync.failure.retry')} onPress={() => runAction(item.id)} />
  );
}
