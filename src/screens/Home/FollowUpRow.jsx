import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@components/atoms/Avatar';
import { IconButton } from '@components/atoms/IconButton';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { useDateFormatters } from '@hooks/useDateFormatters';
import { useTranslation } from '@hooks/useTranslation';
import { describeHistoryEntry, joinPhrases } from '@i18n/descriptions';
import { spacing } from '@themes/metrics';

const COLOR_BY_GROUP = { overdue: 'error', today: 'primary', upcoming: 'onSurfaceVariant' };

/** @param {(client: { id: string, phone: string }) => void} props.onCall */
export function FollowUpRow({ followUp, onCall }) {
  const { t } = useTranslation();
  const { formatDay, formatDateTime } = useDateFormatters();
  const navigation = useNavigation();
  const { clientId, clientName, phone, followUpAt, group } = followUp;
  return (
    <View style={styles.row}>
      <Touchable
        onPress={() => navigation.navigate('ClientDetail', { clientId })}
        style={styles.client}
      >
        <Avatar name={clientName} size={40} />
        <View style={styles.texts}>
          <Text weight="semibold" numberOfLines={2}>
            {clientName}
          </Text>
          <Text variant="caption" weight="semibold" color={COLOR_BY_GROUP[group]}>
            {group === 'overdue'
              ? joinPhrases(t('home.followUps.overdue'), formatDay(followUpAt))
              : formatDateTime(followUpAt)}
          </Text>
          <Text variant="caption">{describeHistoryEntry(t, followUp)}</Text>
        </View>
      </Touchable>
      <IconButton
        icon="note-edit-outline"
        label={t('home.followUps.logContact', { name: clientName })}
        onPress={() => navigation.navigate('LogContact', { clientId })}
      />
      <IconButton
        icon="phone-outline"
        label={t('home.followUps.call', { name: clientName })}
        onPress={() => onCall({ id: clientId, phone })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  client: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
