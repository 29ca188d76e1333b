import { getFirstName } from '@soleira/domain';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@components/atoms/Chip';
import { spacing } from '@themes/metrics';

function getChipIcon(beneficiary, isSelected) {
  if (beneficiary.relationship === 'holder') return 'account';
  return isSelected ? 'check' : 'plus';
}

export function BeneficiaryChips({ beneficiaries, selectedBeneficiaries, onToggle }) {
  return (
    <View style={styles.chips}>
      {beneficiaries.map((beneficiary) => {
        const isSelected = selectedBeneficiaries.includes(beneficiary);
        return (
          <Chip
            key={beneficiary.id}
            role="checkbox"
            label={`${getFirstName(beneficiary.name)}, ${beneficiary.age}`}
            icon={getChipIcon(beneficiary, isSelected)}
            isSelected={isSelected}
            onPress={() => onToggle(beneficiary)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
