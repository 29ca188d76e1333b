import { useNavigation } from '@react-navigation/native';
import { ADULT_AGE } from '@soleira/domain';

import { Button } from '@components/atoms/Button';
import { AppBar } from '@components/molecules/AppBar';
import { BottomBar } from '@components/molecules/BottomBar';
import { QueryBoundary } from '@components/molecules/QueryBoundary';
import { usePlanChoice } from '@hooks/usePlanChoice';
import { useQuoteComparison } from '@hooks/useSimulations';
import { useTranslation } from '@hooks/useTranslation';

import { ComparisonView } from './comparison/ComparisonView';

function QuoteActions({ quote, planChoice }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { chosenPlan, hasPricedPlans } = planChoice;

  function openRegistration() {
    navigation.navigate('ClientForm', { quote: { ...quote, planId: chosenPlan.id } });
  }

  if (!hasPricedPlans) {
    return (
      <BottomBar>
        <Button label={t('simulation.chooseOtherPlans')} onPress={navigation.goBack} />
      </BottomBar>
    );
  }
  if (quote.ages[0] < ADULT_AGE) {
    return (
      <BottomBar hint={t('simulation.quote.holderUnderage')}>
        <Button label={t('simulation.quote.editAges')} onPress={navigation.goBack} />
      </BottomBar>
    );
  }
  return (
    <BottomBar hint={!chosenPlan && t('simulation.comparison.choosePlan')}>
      <Button
        icon="account-plus-outline"
        label={t('simulation.quote.register')}
        disabled={!chosenPlan}
        onPress={openRegistration}
      />
    </BottomBar>
  );
}

function QuoteComparison({ quote, comparison }) {
  const planChoice = usePlanChoice(comparison);
  return (
    <>
      <ComparisonView comparison={comparison} planChoice={planChoice} />
      <QuoteActions quote={quote} planChoice={planChoice} />
    </>
  );
}

/** The route's parameters are a quick quote: `{ ages, region, planIds }`. */
export function QuoteComparisonScreen({ route }) {
  const { t } = useTranslation();
  return (
    <QueryBoundary
      query={useQuoteComparison(route.params)}
      fallbackHeader={<AppBar title={t('simulation.comparison.title')} />}
    >
      {(comparison) => <QuoteComparison quote={route.params} comparison={comparison} />}
    </QueryBoundary>
  );
}
