import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@components/atoms/Button';
import { AppBar } from '@components/molecules/AppBar';
import { BottomBar } from '@components/molecules/BottomBar';
import { QueryBoundary } from '@components/molecules/QueryBoundary';
import { ScrollContent } from '@components/molecules/ScrollContent';
import { SegmentedControl } from '@components/molecules/SegmentedControl';
import { SyncRefreshControl } from '@components/organisms/SyncRefreshControl';
import { useClientDetail } from '@hooks/useClientDetail';
import { useTranslation } from '@hooks/useTranslation';
import { spacing } from '@themes/metrics';

import { ClientFields } from './detail/ClientFields';
import { ClientHeader } from './detail/ClientHeader';
import { ClientHistory } from './detail/ClientHistory';
import { ClientOverview } from './detail/ClientOverview';

const SECTIONS = ['overview', 'details', 'history'];

function ClientSections({ detail }) {
  const { t } = useTranslation();
  const [section, setSection] = useState('overview');
  return (
    <>
      <View style={styles.sectionControl}>
        <SegmentedControl
          label={t('clients.detail.sections')}
          options={SECTIONS.map((value) => ({ value, label: t(`clients.detail.${value}`) }))}
          value={section}
          onChange={setSection}
        />
      </View>
      {section === 'history' ? (
        <ClientHistory clientId={detail.client.id} />
      ) : (
        <ScrollContent
          key={section}
          refreshControl={<SyncRefreshControl />}
          contentStyle={styles.content}
        >
          {section === 'overview' ? (
            <ClientOverview detail={detail} onOpenHistory={() => setSection('history')} />
          ) : (
            <ClientFields client={detail.client} />
          )}
        </ScrollContent>
      )}
    </>
  );
}

export function ClientDetailScreen({ navigation, route }) {
  const { clientId } = route.params;
  const { t } = useTranslation();
  const query = useClientDetail(clientId);
  return (
    <QueryBoundary query={query} fallbackHeader={<AppBar />}>
      {(detail) => (
        <>
          <ClientHeader client={detail.client} hasSignedSale={detail.hasSignedSale} />
          <ClientSections detail={detail} />
          <BottomBar>
            <Button
              icon="calculator-variant-outline"
              label={t('clients.detail.newSimulation')}
              onPress={() => navigation.navigate('Simulation', { clientId })}
            />
          </BottomBar>
        </>
      )}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  sectionControl: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  content: { paddingTop: spacing.sm },
});
