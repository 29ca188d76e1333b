import { listContractClauses } from '@soleira/domain/documents';

import { Button } from '@components/atoms/Button';
import { Text } from '@components/atoms/Text';
import { AppBar } from '@components/molecules/AppBar';
import { BottomBar } from '@components/molecules/BottomBar';
import { Notice } from '@components/molecules/Notice';
import { QueryBoundary } from '@components/molecules/QueryBoundary';
import { ScrollContent } from '@components/molecules/ScrollContent';
import { SectionCard } from '@components/molecules/SectionCard';
import { useDateFormatters } from '@hooks/useDateFormatters';
import { useDoubleTapWindow } from '@hooks/useDoubleTapWindow';
import { useFrozenProposal } from '@hooks/useProposal';
import { useTranslation } from '@hooks/useTranslation';

import { describeOffer } from './describeOffer';
import { BandPriceCard } from './signing/BandPriceCard';
import { UnsignableProposal } from './signing/UnsignableProposal';

function ContractTerms({ snapshot, onContinue }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatters();
  const hasJustOpened = useDoubleTapWindow();
  const planTerms = snapshot.terms?.trim();
  return (
    <>
      <ScrollContent>
        <Notice
          icon="book-open-outline"
          title={t('sales.terms.prompt', { name: snapshot.holder.name })}
          message={describeOffer({ t, formatDate }, snapshot)}
        />
        {planTerms ? (
          <SectionCard title={t('sales.terms.planTerms')}>
            <Text>{planTerms}</Text>
          </SectionCard>
        ) : null}
        {listContractClauses(snapshot.language).map(({ title, text }) => (
          <SectionCard key={title} title={title}>
            <Text>{text}</Text>
          </SectionCard>
        ))}
        <BandPriceCard bands={snapshot.bands} />
      </ScrollContent>
      <BottomBar>
        <Button
          icon="draw-pen"
          label={t('sales.terms.continue')}
          disabled={hasJustOpened}
          onPress={onContinue}
        />
      </BottomBar>
    </>
  );
}

export function TermsScreen({ route, navigation }) {
  const { saleId } = route.params;
  const { t } = useTranslation();
  const { query, isSignable } = useFrozenProposal(saleId);
  return (
    <>
      <AppBar title={t('sales.terms.title')} />
      <QueryBoundary query={query}>
        {({ issuedSnapshot }) =>
          isSignable ? (
            <ContractTerms
              snapshot={issuedSnapshot}
              onContinue={() => navigation.navigate('Signature', { saleId })}
            />
          ) : (
            <UnsignableProposal saleId={saleId} />
          )
        }
      </QueryBoundary>
    </>
  );
}
