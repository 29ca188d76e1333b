import { useNavigation } from '@react-navigation/native';

import { Button } from '@components/atoms/Button';
import { EmptyState } from '@components/molecules/EmptyState';
import { ScrollContent } from '@components/molecules/ScrollContent';
import { useTranslation } from '@hooks/useTranslation';

/** Replaces the terms or the pad when their proposal can no longer be signed. */
export function UnsignableProposal({ saleId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollContent>
      <EmptyState
        icon="file-refresh-outline"
        title={t('sales.unsignable.title')}
        message={t('sales.unsignable.message')}
      >
        <Button
          label={t('sales.unsignable.action')}
          onPress={() => navigation.popTo('Proposal', { saleId })}
        />
      </EmptyState>
    </ScrollContent>
  );
}
