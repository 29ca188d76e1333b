import { useNavigation } from '@react-navigation/native';
import { calculateAge, LIMITS } from '@soleira/domain';
import { StyleSheet } from 'react-native';

import { Button } from '@components/atoms/Button';
import { Text } from '@components/atoms/Text';
import { ListRow } from '@components/molecules/ListRow';
import { SectionCard } from '@components/molecules/SectionCard';
import { useToday } from '@hooks/useToday';
import { useTranslation } from '@hooks/useTranslation';
import { describeBeneficiary } from '@i18n/descriptions';
import { spacing } from '@themes/metrics';

function Hint({ text }) {
  return (
    <Text variant="caption" style={styles.hint}>
      {text}
    </Text>
  );
}

export function DependentsCard({ clientId, dependents }) {
  const { t, translateError } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const isAtLimit = dependents.length >= LIMITS.dependentCount;
  const openForm = (dependentId) => navigation.navigate('DependentForm', { clientId, dependentId });
  return (
    <SectionCard
      isList
      title={t('clients.detail.dependents')}
      action={
        !isAtLimit && (
          <Button
            variant="text"
            icon="plus"
            label={t('common.actions.add')}
            aria-label={t('clients.dependent.add')}
            onPress={openForm}
          />
        )
      }
    >
      {dependents.length === 0 && <Hint text={t('clients.detail.dependentsEmpty')} />}
      {isAtLimit && <Hint text={translateError('dependent_limit')} />}
      {dependents.map(({ id, name, relationship, birthDate }) => (
        <ListRow
          key={id}
          title={name}
          subtitle={describeBeneficiary(t, { relationship, age: calculateAge(birthDate, today) })}
          onPress={() => openForm(id)}
        />
      ))}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
