import { Chip } from '@components/atoms/Chip';
import { ChipRow } from '@components/molecules/ChipRow';
import { FilterChip } from '@components/molecules/FilterChip';
import { RepFilter } from '@components/organisms/RepFilter';
import { useTranslation } from '@hooks/useTranslation';

const CITY_CHIP_COUNT = 5;

/** The cities with the most clients are chips, and the rest are in an alphabetical sheet. */
export function ClientFilters({ cities, cityKey, ownerId, onChange }) {
  const { t } = useTranslation();
  const selectCity = (key) => onChange({ cityKey: key });
  const allCitiesLabel = t('clients.list.allCities');
  const options = cities.map(({ key, name }) => ({ value: key, label: name }));
  const chipOptions = [
    { value: null, label: allCitiesLabel },
    ...options.slice(0, CITY_CHIP_COUNT),
  ];
  const sheetOptions = options
    .slice(CITY_CHIP_COUNT)
    .sort((first, second) => (first.value < second.value ? -1 : 1));
  return (
    <ChipRow>
      <RepFilter ownerId={ownerId} onChange={(id) => onChange({ ownerId: id })} />
      {chipOptions.map(({ value, label }) => (
        <Chip
          key={String(value)}
          label={label}
          isSelected={value === cityKey}
          onPress={() => selectCity(value)}
        />
      ))}
      {sheetOptions.length > 0 && (
        <FilterChip
          label={t('clients.list.moreCities')}
          anyLabel={allCitiesLabel}
          options={sheetOptions}
          value={cityKey}
          onChange={selectCity}
        />
      )}
    </ChipRow>
  );
}
