import { AppBar } from '@components/molecules/AppBar';
import { Notice } from '@components/molecules/Notice';
import { QueryBoundary } from '@components/molecules/QueryBoundary';
import { ScrollContent } from '@components/molecules/ScrollContent';
import { SyncRefreshControl } from '@components/organisms/SyncRefreshControl';
import { useSaleDetail } from '@hooks/useSales';
import { useTranslation } from '@hooks/useTranslation';
import { useMarkDecisionSeen } from '@hooks/useUnseenDecisions';

import { ContactsCard } from './detail/ContactsCard';
import { ContractCards } from './detail/ContractCards';
import { DocumentsCard } from './detail/DocumentsCard';
import { SaleActions } from './detail/SaleActions';
import { SaleLinksCard } from './detail/SaleLinksCard';
import { RejectionNotice, ReviewFlagNotices, SyncStateNotice } from './detail/SaleNotices';
import { StatusCard } from './detail/StatusCard';
import { SaleAppBar } from './SaleAppBar';

function SaleDetail({ detail }) {
  const { sale, review, statusSteps } = detail;
  const { t } = useTranslation();
  useMarkDecisionSeen(sale);
  return (
    <>
      <SaleAppBar title={t('sales.detail.title')} sale={sale} />
      <ScrollContent refreshControl={<SyncRefreshControl />}>
        {sale.status === 'rejected' && <RejectionNotice reason={sale.rejectReason} />}
        {review && <ReviewFlagNotices detail={detail} />}
        {detail.isOutdated && <Notice tone="warning" message={t('sales.detail.outdated')} />}
        <SyncStateNotice syncState={detail.syncState} />
        <SaleLinksCard detail={detail} />
        {/* A reviewer reads the contract first; everyone else looks for the status. */}
        {review ? <ContractCards detail={detail} /> : <StatusCard steps={statusSteps} />}
        {!detail.isOutdated && <DocumentsCard detail={detail} />}
        {review ? <StatusCard steps={statusSteps} /> : <ContractCards detail={detail} />}
        <ContactsCard detail={detail} />
      </ScrollContent>
      <SaleActions detail={detail} />
    </>
  );
}

export function SaleDetailScreen({ route }) {
  const { saleId } = route.params;
  const { t } = useTranslation();
  const query = useSaleDetail(saleId);
  return (
    <QueryBoundary query={query} fallbackHeader={<AppBar title={t('sales.detail.title')} />}>
      {(detail) => <SaleDetail key={saleId} detail={detail} />}
    </QueryBoundary>
  );
}
