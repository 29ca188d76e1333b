import { View } from 'react-native';

import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { useStyles } from '@hooks/useStyles';
import { useTranslation } from '@hooks/useTranslation';
import { spacing } from '@themes/metrics';

const ICON_BY_ROUTE = {
  Home: 'home-variant',
  Clients: 'account-group',
  Simulate: 'calculator-variant',
  Sales: 'file-document',
  Settings: 'cog',
};

export function TabBar({ state, navigation, insets }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'onSurfaceVariant';
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name, undefined, { merge: true })}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon
                name={isSelected ? ICON_BY_ROUTE[name] : `${ICON_BY_ROUTE[name]}-outline`}
                color={color}
              />
            </View>
            <Text
              variant="footnote"
              weight={isSelected ? 'semibold' : 'regular'}
              color={color}
              numberOfLines={1}
              hasLimitedScale
            >
              {t(`common.tabs.${name.toLowerCase()}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xxs, paddingVertical: spacing.sm },
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
    overflow: 'hidden',
  },
  selectedIndicator: { backgroundColor: colors.primaryContainer },
});
