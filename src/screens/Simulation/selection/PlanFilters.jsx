import { ACCOMMODATIONS, COVERAGES } from '@soleira/domain';

import { ChipRow } from '@components/molecules/ChipRow';
import { FilterChip } from '@components/molecules/FilterChip';
import { useTranslation } from '@hooks/useTranslation';

export function PlanFilters({ filters, onChange }) {
  const { t } = useTranslation();
  return (
    <ChipRow>
      <FilterChip
        label={t('simulation.filters.coverage')}
        anyLabel={t('simulation.filters.anyCoverage')}
        options={COVERAGES.map((value) => ({ value, label: t(`common.coverage.${value}`) }))}
        value={filters.coverage}
        onChange={(value) => onChange('coverage', value)}
      />
      <FilterChip
        label={t('simulation.filters.accommodation')}
        anyLabel={t('simulation.filters.anyAccommodation')}
        options={[...ACCOMMODATIONS, 'none'].map((value) => ({
          value,
          label: t(`common.accommodation.${value}`),
        }))}
        value={filters.accommodation}
        onChange={(value) => onChange('accommodation', value)}
      />
      <FilterChip
        label={t('simulation.filters.coPay')}
        anyLabel={t('simulation.filters.anyCoPay')}
        options={[
          { value: true, label: t('simulation.filters.withCoPay') },
          { value: false, label: t('common.coPay.false') },
        ]}
        value={filters.coPay}
        onChange={(value) => onChange('coPay', value)}
      />
    </ChipRow>
  );
}
