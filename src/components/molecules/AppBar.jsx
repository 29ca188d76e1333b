import { NavigationContext } from '@react-navigation/native';
import { use } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@components/atoms/IconButton';
import { Text } from '@components/atoms/Text';
import { useStyles } from '@hooks/useStyles';
import { useTranslation } from '@hooks/useTranslation';
import { spacing } from '@themes/metrics';

/**
 * The navy header. `actions` sit at its right, and `children` below its title row.
 *
 * @param {boolean} [props.isTopLevel] A tab's header: a large title and no back button.
 */
export function AppBar({ title, subtitle, isTopLevel, onBack, actions, children }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const navigation = use(NavigationContext);
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: insets.top }]}>
      <View style={styles.row}>
        {!isTopLevel && (
          <IconButton
            icon="arrow-left"
            color="onAppBar"
            label={t('common.actions.back')}
            onPress={onBack ?? navigation.goBack}
          />
        )}
        <View style={[styles.titles, isTopLevel && styles.topLevelTitles]}>
          {title ? (
            <Text
              hasLimitedScale
              role="heading"
              variant={isTopLevel ? 'headline' : 'title'}
              color="onAppBar"
              numberOfLines={1}
            >
              {title}
            </Text>
          ) : null}
          {subtitle ? (
            <Text hasLimitedScale variant="caption" color="onAppBarVariant" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
      </View>
      {children && <View style={styles.extension}>{children}</View>}
    </View>
  );
}

/** Aligns something that is not an icon button, such as a chip, with the screen's right margin. */
export function AppBarAccessory({ children }) {
  return <View style={{ paddingHorizontal: spacing.md }}>{children}</View>;
}

const createStyles = ({ colors }) => ({
  bar: { backgroundColor: colors.appBar },
  row: { minHeight: 60, flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  titles: { flex: 1, paddingHorizontal: spacing.xs },
  topLevelTitles: { paddingLeft: spacing.md },
  extension: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg, gap: spacing.md },
});
