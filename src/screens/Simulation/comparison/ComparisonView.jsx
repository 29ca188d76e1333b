import { summarizeComparison } from '@soleira/domain/documents';
import { StyleSheet } from 'react-native';

import { AppBar } from '@components/molecules/AppBar';
import { EmptyState } from '@components/molecules/EmptyState';
import { Notice } from '@components/molecules/Notice';
import { ScrollContent } from '@components/molecules/ScrollContent';
import { BandChangeNotice } from '@components/organisms/BandChangeNotice';
import { CatalogAgeNotice } from '@components/organisms/CatalogAgeNotice';
import { useTranslation } from '@hooks/useTranslation';
import { joinPhrases } from '@i18n/descriptions';

import { ComparisonTable, TABLE_MARGIN } from './ComparisonTable';
import { ShareButton } from './ShareButton';
import { TotalChanges } from './TotalChanges';

function ComparedPlans({ comparison, planChoice }) {
  const { t, language } = useTranslation();
  const { totals, withdrawnPlanCount } = comparison;
  const chosenPlanId = planChoice.chosenPlan?.id;
  const summary = summarizeComparison({ ...comparison, language });
  const chosenQuote = summary.quotes.find((quote) => quote.plan.id === chosenPlanId);
  return (
    <>
      <CatalogAgeNotice />
      <TotalChanges previousPlans={planChoice.previousPlans} totals={totals} />
      {withdrawnPlanCount > 0 && (
        <Notice
          tone="warning"
          message={t('simulation.comparison.withdrawn', { count: withdrawnPlanCount })}
        />
      )}
      {chosenQuote && (
        <BandChangeNotice changes={chosenQuote.bandChanges} planName={chosenQuote.plan.name} />
      )}
      <ComparisonTable
        summary={summary}
        chosenPlanId={chosenPlanId}
        onChoose={planChoice.choosePlan}
      />
    </>
  );
}

/** A comparison's AppBar and content. `planChoice` is the result of `usePlanChoice`. */
export function ComparisonView({ comparison, planChoice }) {
  const { t } = useTranslation();
  const beneficiaryCount = comparison.pricedSelection.beneficiaryIds.length;
  return (
    <>
      <AppBar
        title={t('simulation.comparison.title')}
        subtitle={joinPhrases(
          t('common.beneficiaryCount', { count: beneficiaryCount }),
          comparison.regionName,
        )}
        actions={planChoice.hasPricedPlans && <ShareButton comparison={comparison} />}
      />
      <ScrollContent contentStyle={styles.content}>
        {comparison.quotes.length > 0 ? (
          <ComparedPlans comparison={comparison} planChoice={planChoice} />
        ) : (
          <EmptyState
            icon="tag-off-outline"
            title={t('simulation.comparison.unavailable.title')}
            message={t('simulation.comparison.unavailable.message')}
          />
        )}
      </ScrollContent>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: TABLE_MARGIN, paddingTop: TABLE_MARGIN },
});
