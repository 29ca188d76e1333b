import { AppBar } from '@components/molecules/AppBar';
import { useTranslation } from '@hooks/useTranslation';

export function ClientListScreen() {
  const { t } = useTranslation();
  return <AppBar isTopLevel title={t('common.tabs.clients')} />;
}
