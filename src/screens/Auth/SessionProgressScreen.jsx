import { ActivityIndicator, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { BrandMark } from '@components/atoms/BrandMark';
import { Text } from '@components/atoms/Text';
import { useStyles } from '@hooks/useStyles';
import { useTranslation } from '@hooks/useTranslation';
import { spacing } from '@themes/metrics';

/** Shown while a session opens or ends. */
export function SessionProgressScreen({ isDeleting }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.screen}>
      <BrandMark size={88} />
      <ActivityIndicator aria-label={t('common.loading')} color={colors.onAppBar} />
      {isDeleting && (
        <Text role="alert" color="onAppBar" align="center">
          {t('auth.lock.deleting')}
        </Text>
      )}
    </View>
  );
}

const createStyles = ({ colors }) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xxl,
    backgroundColor: colors.appBar,
  },
});
