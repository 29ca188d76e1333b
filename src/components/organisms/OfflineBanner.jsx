import { StyleSheet } from 'react-native';

import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { Banner } from '@components/molecules/Banner';
import { useIsOnline } from '@hooks/useSync';
import { useTranslation } from '@hooks/useTranslation';

/** Shown while the phone has no connection. `children` sit at its right. */
export function OfflineBanner({ children }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <Banner aria-live="polite" color="warningContainer">
      <Icon name="cloud-off-outline" size={18} color="warning" />
      <Text hasLimitedScale variant="caption" color="warning" style={styles.text}>
        <Text hasLimitedScale variant="caption" weight="semibold" color="warning">
          {t('common.offline.title')}
        </Text>{' '}
        {t('common.offline.message')}
      </Text>
      {children}
    </Banner>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
