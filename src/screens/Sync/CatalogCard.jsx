import { StyleSheet } from 'react-native';

import { Button } from '@components/atoms/Button';
import { Card } from '@components/atoms/Card';
import { ListRow } from '@components/molecules/ListRow';
import { useCatalogSummary } from '@hooks/useCatalogSummary';
import { useDateFormatters } from '@hooks/useDateFormatters';
import { useForceCatalogRefresh } from '@hooks/useSyncCenter';
import { useToast } from '@hooks/useToast';
import { useTranslation } from '@hooks/useTranslation';
import { joinPhrases } from '@i18n/descriptions';
import { spacing } from '@themes/metrics';

export function CatalogCard() {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatters();
  const { showSuccess } = useToast();
  const { data: summary, isPending } = useCatalogSummary();
  const { runAction, isRunning } = useForceCatalogRefresh();
  if (isPending) return null;

  const subtitle = summary
    ? joinPhrases(
        t('sync.catalog.planCount', { count: summary.planCount }),
        formatDateTime(summary.checkedAt),
      )
    : t('sync.catalog.absent');
  return (
    <Card isPadded={false}>
      <ListRow
        title={t('sync.catalog.title')}
        subtitle={subtitle}
        trailing={
          <Button
            variant="text"
            label={t('sync.catalog.refresh')}
            isLoading={isRunning}
            onPress={() =>
              runAction(null, { onSuccess: () => showSuccess(t('sync.catalog.refreshed')) })
            }
            style={styles.button}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: spacing.xxs } });
