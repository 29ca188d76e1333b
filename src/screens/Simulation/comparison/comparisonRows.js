import { formatAgeBand, formatMoney } from '@soleira/domain';

/** The age band is in the label when all plans share it, and otherwise below each price. */
function buildPriceRow(t, quotes, beneficiary, index) {
  const bands = quotes.map((quote) => quote.lines[index].band);
  const bandNames = [...new Set(bands.filter(Boolean).map(formatAgeBand))];
  const sharedBandName = bandNames.length === 1 ? bandNames[0] : null;

  function buildCell({ plan }, quoteIndex) {
    const band = bands[quoteIndex];
    if (!band) return { plan, value: t('simulation.comparison.noPrice') };
    const bandLabel = t('simulation.comparison.ageBand', { band: formatAgeBand(band) });
    return {
      plan,
      value: formatMoney(band.monthlyCents),
      detail: sharedBandName ? null : bandLabel,
    };
  }

  return {
    key: beneficiary.id,
    label: beneficiary.label,
    labelDetail: sharedBandName,
    cells: quotes.map(buildCell),
  };
}

function buildFeatureRow(quotes, { label }, index) {
  const cells = quotes.map(({ plan, features }) => ({ plan, ...features[index] }));
  return { key: label, label, cells };
}

/** Returns a row for each beneficiary and each feature of a `summarizeComparison` result. */
export function listComparisonRows(t, { beneficiaries, quotes }) {
  return [
    ...beneficiaries.map((beneficiary, index) => buildPriceRow(t, quotes, beneficiary, index)),
    ...quotes[0].features.map((feature, index) => buildFeatureRow(quotes, feature, index)),
  ];
}
