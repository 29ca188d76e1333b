import { StyleSheet, View } from 'react-native';

import { Avatar } from '@components/atoms/Avatar';
import { Text } from '@components/atoms/Text';
import { useCurrentUser } from '@context/StoreContext';
import { useTranslation } from '@hooks/useTranslation';
import { spacing } from '@themes/metrics';

export function ProfileHeader() {
  const { t } = useTranslation();
  const { name, email, role } = useCurrentUser();
  return (
    <View style={styles.profile}>
      <Avatar name={name} size={60} />
      <View style={styles.texts}>
        <Text hasLimitedScale variant="heading" color="onAppBar" numberOfLines={2}>
          {name}
        </Text>
        <Text hasLimitedScale variant="caption" color="onAppBarVariant">
          {t(`common.role.${role}`)}
        </Text>
        <Text hasLimitedScale variant="caption" color="onAppBarVariant" numberOfLines={1}>
          {email}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  profile: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
