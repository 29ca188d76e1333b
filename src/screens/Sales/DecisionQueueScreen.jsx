import { Button } from '@components/atoms/Button';
import { AppBar } from '@components/molecules/AppBar';
import { EmptyState } from '@components/molecules/EmptyState';
import { OfflineBanner } from '@components/organisms/OfflineBanner';
import { useDecisionQueue } from '@hooks/useSales';
import { useTranslation } from '@hooks/useTranslation';

import { SaleList } from './list/SaleList';

export function DecisionQueueScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useDecisionQueue();
  return (
    <>
      <AppBar title={t('sales.queue.title')} subtitle={t('sales.queue.order')} />
      <OfflineBanner />
      <SaleList
        query={query}
        emptyState={
          <EmptyState
            icon="check-all"
            title={t('sales.queue.empty.title')}
            message={t('sales.queue.empty.message')}
          >
            <Button label={t('common.actions.done')} onPress={navigation.goBack} />
          </EmptyState>
        }
      />
    </>
  );
}
