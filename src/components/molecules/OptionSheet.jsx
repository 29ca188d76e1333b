import { StyleSheet, View } from 'react-native';

import { Icon } from '@components/atoms/Icon';
import { spacing } from '@themes/metrics';

import { BottomSheet } from './BottomSheet';
import { ListRow } from './ListRow';

/**
 * A menu of actions, or a single choice when `value` is given. Selecting an option closes it.
 *
 * @param {{ value: *, label: string, subtitle?: string, icon?: string }[]} props.options
 */
export function OptionSheet({ title, options, value, onSelect, onClose }) {
  const isChoice = value !== undefined;

  function selectOption(option) {
    onClose();
    onSelect(option.value);
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <View style={styles.options}>
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            role={isChoice ? 'radio' : 'button'}
            aria-label={option.label}
            aria-checked={isChoice ? option.value === value : undefined}
            icon={option.icon}
            title={option.label}
            subtitle={option.subtitle}
            trailing={option.value === value && <Icon name="check" color="primary" />}
            onPress={() => selectOption(option)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ options: { marginHorizontal: -spacing.lg } });
