import { AppBar } from '@components/molecules/AppBar';
import { useTranslation } from '@hooks/useTranslation';

export function HomeScreen() {
  const { t } = useTranslation();
  return <AppBar isTopLevel title={t('common.tabs.home')} />;
}
