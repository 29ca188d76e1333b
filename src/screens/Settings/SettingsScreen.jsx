import { useState } from 'react';

import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { AppBar } from '@components/molecules/AppBar';
import { ListRow } from '@components/molecules/ListRow';
import { ScrollContent } from '@components/molecules/ScrollContent';
import { SectionCard } from '@components/molecules/SectionCard';
import { OfflineBanner } from '@components/organisms/OfflineBanner';
import { useServices } from '@context/ServicesContext';
import { useUnsyncedCounts } from '@hooks/useSync';
import { useTranslation } from '@hooks/useTranslation';

import { PreferenceRow } from './PreferenceRow';
import { ProfileHeader } from './ProfileHeader';
import { SecurityCard } from './SecurityCard';
import { SignOutSheet } from './SignOutSheet';

function SyncCenterRow({ onPress }) {
  const { t } = useTranslation();
  const { data: counts } = useUnsyncedCounts();
  return (
    <ListRow
      leading={
        counts?.totalCount ? (
          <Icon name="cloud-upload-outline" color="warning" />
        ) : (
          <Icon name="cloud-check-outline" />
        )
      }
      title={t('sync.title')}
      subtitle={counts && t('settings.unsyncedCount', { count: counts.totalCount })}
      onPress={onPress}
    />
  );
}

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { appVersion } = useServices().config;
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  return (
    <>
      <AppBar isTopLevel title={t('common.tabs.settings')}>
        <ProfileHeader />
      </AppBar>
      <OfflineBanner />
      <ScrollContent>
        <SectionCard isList>
          <SyncCenterRow onPress={() => navigation.navigate('SyncCenter')} />
        </SectionCard>
        <SectionCard isList>
          <PreferenceRow name="language" icon="translate" values={['system', 'pt-BR', 'en']} />
          <PreferenceRow
            name="theme"
            icon="circle-half-full"
            values={['system', 'light', 'dark']}
          />
        </SectionCard>
        <SecurityCard onChangePin={() => navigation.navigate('ChangePin')} />
        <SectionCard isList>
          <ListRow
            leading={<Icon name="logout" color="error" />}
            title={t('settings.signOut.title')}
            onPress={() => setIsSignOutOpen(true)}
          />
        </SectionCard>
        <Text variant="footnote" align="center">
          {t('settings.version', { version: appVersion })}
        </Text>
      </ScrollContent>
      {isSignOutOpen && <SignOutSheet onClose={() => setIsSignOutOpen(false)} />}
    </>
  );
}
