import { formatMoney, getFirstName } from '@soleira/domain';

import { Text } from '@components/atoms/Text';
import { Notice } from '@components/molecules/Notice';
import { useDateFormatters } from '@hooks/useDateFormatters';
import { useTranslation } from '@hooks/useTranslation';

/**
 * @param {object[]} props.changes From `listBandChanges`. Nothing is rendered for an empty list.
 * @param {string} [props.planName] For a screen that shows several plans.
 */
export function BandChangeNotice({ changes, planName }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatters();
  if (changes.length === 0) return null;

  function describeChange({ beneficiary, age, date, monthlyTotalCents }) {
    const birthday = { name: getFirstName(beneficiary.name), age, date: formatDate(date) };
    return monthlyTotalCents === null
      ? t('simulation.bandChange.noPrice', birthday)
      : t('simulation.bandChange.newTotal', { ...birthday, total: formatMoney(monthlyTotalCents) });
  }

  return (
    <Notice tone="warning" icon="cake-variant-outline" title={t('simulation.bandChange.title')}>
      {planName ? (
        <Text variant="caption" weight="semibold" color="warning">
          {planName}
        </Text>
      ) : null}
      {changes.map((change) => (
        <Text key={change.beneficiary.id} variant="caption" color="warning">
          {describeChange(change)}
        </Text>
      ))}
    </Notice>
  );
}
