import { useNavigation } from '@react-navigation/native';

import { Avatar } from '@components/atoms/Avatar';
import { ListRow } from '@components/molecules/ListRow';
import { SectionCard } from '@components/molecules/SectionCard';
import { useTranslation } from '@hooks/useTranslation';

const STEPS = [
  { name: 'quote', routeName: 'Simulate' },
  { name: 'register', routeName: 'ClientForm' },
  { name: 'sign' },
];

export function FirstStepsCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SectionCard isList title={t('home.firstSteps.title')}>
      {STEPS.map(({ name, routeName }, index) => (
        <ListRow
          key={name}
          leading={<Avatar name={String(index + 1)} size={32} />}
          title={t(`home.firstSteps.${name}.title`)}
          subtitle={t(`home.firstSteps.${name}.message`)}
          onPress={routeName && (() => navigation.navigate(routeName, {}))}
        />
      ))}
    </SectionCard>
  );
}
