import { useNavigation } from '@react-navigation/native';
import { calculateAge } from '@soleira/domain';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@components/atoms/Avatar';
import { IconButton } from '@components/atoms/IconButton';
import { SyncBadge } from '@components/atoms/SyncBadge';
import { Text } from '@components/atoms/Text';
import { AppBar, AppBarAccessory } from '@components/molecules/AppBar';
import { useToday } from '@hooks/useToday';
import { useTranslation } from '@hooks/useTranslation';
import { joinPhrases } from '@i18n/descriptions';
import { spacing } from '@themes/metrics';

import { ClientMenu } from './ClientMenu';
import { ContactButtons } from './ContactButtons';

const LONG_NAME_LENGTH = 24;

export function ClientHeader({ client, hasSignedSale }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const age = calculateAge(client.birthDate, useToday());
  return (
    <AppBar
      actions={
        <>
          <AppBarAccessory>
            <SyncBadge syncState={client.syncState} color="onAppBarVariant" />
          </AppBarAccessory>
          <IconButton
            icon="pencil-outline"
            color="onAppBar"
            label={t('common.actions.edit')}
            onPress={() => navigation.navigate('ClientForm', { clientId: client.id })}
          />
          <ClientMenu client={client} hasSignedSale={hasSignedSale} />
        </>
      }
    >
      <View style={styles.identity}>
        <Avatar name={client.name} size={52} />
        <View style={styles.texts}>
          <Text
            role="heading"
            variant={client.name.length > LONG_NAME_LENGTH ? 'heading' : 'title'}
            color="onAppBar"
            numberOfLines={3}
            hasLimitedScale
          >
            {client.name}
          </Text>
          <Text variant="caption" color="onAppBarVariant" numberOfLines={1} hasLimitedScale>
            {joinPhrases(t('common.age', { count: age }), `${client.city}, ${client.state}`)}
          </Text>
        </View>
      </View>
      <ContactButtons client={client} />
    </AppBar>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: -spacing.xs },
  texts: { flex: 1, gap: spacing.xxs },
});
