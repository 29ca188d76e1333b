import { useNavigation } from '@react-navigation/native';

import { Button } from '@components/atoms/Button';
import { AppBar } from '@components/molecules/AppBar';
import { BottomBar } from '@components/molecules/BottomBar';
import { EmptyState } from '@components/molecules/EmptyState';
import { QueryBoundary } from '@components/molecules/QueryBoundary';
import { ScrollContent } from '@components/molecules/ScrollContent';
import { useProposal } from '@hooks/useProposal';
import { useTranslation } from '@hooks/useTranslation';
import { describeMissingAges } from '@i18n/descriptions';

import { PricedProposal } from './proposal/PricedProposal';
import { SaleAppBar } from './SaleAppBar';
import { openNewSimulation } from './openNewSimulation';

function UnpricedProposal({ proposal: { sale, missingAges } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const message =
    missingAges.length > 0 ? describeMissingAges(t, missingAges) : t('sales.proposal.withdrawn');
  return (
    <>
      <ScrollContent>
        <EmptyState
          icon="tag-off-outline"
          title={t('sales.proposal.unpriced', { planName: sale.planName })}
          message={message}
        />
      </ScrollContent>
      <BottomBar>
        <Button
          icon="calculator-variant-outline"
          label={t('clients.detail.newSimulation')}
          onPress={() =>
            openNewSimulation(navigation, { sale, previousSaleId: sale.previousSaleId })
          }
        />
      </BottomBar>
    </>
  );
}

function ClosedProposal({ proposal: { sale } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollContent>
      <EmptyState
        icon="file-lock-outline"
        title={t('sales.proposal.closed.title')}
        message={t('sales.proposal.closed.message')}
      >
        <Button
          label={t('sales.viewSale')}
          onPress={() => navigation.popTo('SaleDetail', { saleId: sale.id })}
        />
      </EmptyState>
    </ScrollContent>
  );
}

function ProposalBody({ proposal }) {
  if (proposal.state === 'closed') return <ClosedProposal proposal={proposal} />;
  if (proposal.state === 'unpriced') return <UnpricedProposal proposal={proposal} />;
  return <PricedProposal proposal={proposal} />;
}

export function ProposalScreen({ route }) {
  const { t } = useTranslation();
  const query = useProposal(route.params.saleId);
  const title = t('sales.proposal.title');
  return (
    <QueryBoundary query={query} fallbackHeader={<AppBar title={title} />}>
      {(proposal) => (
        <>
          <SaleAppBar title={title} sale={proposal.sale} />
          <ProposalBody proposal={proposal} />
        </>
      )}
    </QueryBoundary>
  );
}
