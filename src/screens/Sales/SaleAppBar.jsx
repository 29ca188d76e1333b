import { StatusChip } from '@components/atoms/StatusChip';
import { AppBar, AppBarAccessory } from '@components/molecules/AppBar';
import { useTranslation } from '@hooks/useTranslation';

function describeNumber(t, { proposalNo, status }) {
  if (proposalNo) return t('sales.number', { proposalNo });
  return status === 'cancelled' ? null : t('common.pendingNumber');
}

export function SaleAppBar({ title, sale }) {
  const { t } = useTranslation();
  return (
    <AppBar
      title={title}
      subtitle={describeNumber(t, sale)}
      actions={
        <AppBarAccessory>
          <StatusChip status={sale.status} />
        </AppBarAccessory>
      }
    />
  );
}
