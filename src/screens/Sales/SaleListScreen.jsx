import { AppBar } from '@components/molecules/AppBar';
import { useTranslation } from '@hooks/useTranslation';

export function SaleListScreen() {
  const { t } = useTranslation();
  return <AppBar isTopLevel title={t('common.tabs.sales')} />;
}
