import { Button } from '@components/atoms/Button';
import { SectionCard } from '@components/molecules/SectionCard';
import { HistoryTimeline } from '@components/organisms/HistoryTimeline';
import { SaleCard } from '@components/organisms/SaleCard';
import { SavedSimulations } from '@components/organisms/SavedSimulations';
import { useDateFormatters } from '@hooks/useDateFormatters';
import { useTranslation } from '@hooks/useTranslation';

import { DependentsCard } from './DependentsCard';
import { OpenFollowUpCard } from './OpenFollowUpCard';

export function ClientOverview({ detail, onOpenHistory }) {
  const { t } = useTranslation();
  const { formatDay } = useDateFormatters();
  const { client, dependents, sales, openFollowUp, latestEntries } = detail;
  return (
    <>
      {openFollowUp && <OpenFollowUpCard entry={openFollowUp} />}
      {sales.map((sale) => (
        <SaleCard
          key={sale.id}
          sale={{ ...sale, clientName: null }}
          caption={sales.length > 1 && formatDay(sale.listedAt)}
        />
      ))}
      <DependentsCard clientId={client.id} dependents={dependents} />
      <SavedSimulations clientId={client.id} />
      {latestEntries.length > 0 && (
        <SectionCard
          title={t('clients.detail.latestActivity')}
          action={
            <Button variant="text" label={t('clients.detail.seeAll')} onPress={onOpenHistory} />
          }
        >
          <HistoryTimeline entries={latestEntries} />
        </SectionCard>
      )}
    </>
  );
}
