import { AppBar } from '@components/molecules/AppBar';
import { EmptyState } from '@components/molecules/EmptyState';
import { PagedList } from '@components/organisms/PagedList';
import { SaleCard } from '@components/organisms/SaleCard';
import { useIdleProposals } from '@hooks/useTeamActivity';
import { useTeamMembers } from '@hooks/useTeamMembers';
import { useTranslation } from '@hooks/useTranslation';
import { joinPhrases } from '@i18n/descriptions';

export function IdleProposalsScreen() {
  const { t } = useTranslation();
  const query = useIdleProposals();
  const { data: members = [] } = useTeamMembers();

  function renderProposal(sale) {
    const owner = members.find(({ id }) => id === sale.clientOwnerId);
    const caption = joinPhrases(owner?.name, t('team.idle.duration', { dayCount: sale.idleDays }));
    return <SaleCard sale={sale} caption={caption} />;
  }

  return (
    <>
      <AppBar title={t('team.idle.title')} subtitle={t('team.idle.definition')} />
      <PagedList
        query={query}
        renderRow={renderProposal}
        emptyState={
          <EmptyState
            icon="check-all"
            title={t('team.idle.proposalCount', { count: 0 })}
            message={t('team.idle.emptyMessage')}
          />
        }
      />
    </>
  );
}
