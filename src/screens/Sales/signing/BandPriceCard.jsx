import { formatAgeBand } from '@soleira/domain';

import { SectionCard } from '@components/molecules/SectionCard';
import { useTranslation } from '@hooks/useTranslation';

import { AmountRow } from '../AmountRow';

export function BandPriceCard({ bands }) {
  const { t } = useTranslation();
  return (
    <SectionCard title={t('sales.terms.bands')}>
      {bands.map((band) => (
        <AmountRow
          key={band.minAge}
          label={t('sales.terms.band', { ages: formatAgeBand(band) })}
          cents={band.monthlyCents}
        />
      ))}
    </SectionCard>
  );
}
