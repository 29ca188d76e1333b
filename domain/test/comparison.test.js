import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { formatComparisonText, renderComparisonHtml } from '../src/documents/index.js';
import { listBeneficiaries, quotePlans, listUnnamedBeneficiaries } from '../src/index.js';
import {
  buildCatalog,
  buildClient,
  buildDependent,
  buildPlan,
  buildPriceBands,
  TODAY,
} from './builders.js';
import { assertShowsText, extractText } from './documentText.js';

const catalog = buildCatalog({
  plans: [
    buildPlan({ id: 'banded', name: 'Banded' }),
    buildPlan({ id: 'flat', name: 'Flat', networkSize: 1250 }),
    buildPlan({ id: 'adult', name: 'Adult' }),
  ],
  priceBands: [
    ...buildPriceBands({ planId: 'banded' }),
    { planId: 'flat', region: 'campinas', minAge: 0, maxAge: 999, monthlyCents: 60000 },
    { planId: 'adult', region: 'campinas', minAge: 19, maxAge: 999, monthlyCents: 5000 },
  ],
});

const family = listBeneficiaries({
  client: buildClient({ name: 'Marina Albuquerque', taxId: '52998224725' }),
  dependents: [buildDependent({ name: 'Davi Albuquerque', birthDate: '2008-02-05' })],
  today: TODAY,
});

function buildComparison({
  planIds = ['banded', 'flat', 'adult'],
  beneficiaries = family,
  ...overrides
} = {}) {
  const quotes = quotePlans({ catalog, region: 'campinas', beneficiaries });
  return {
    quotes: quotes.filter(({ plan }) => planIds.includes(plan.id)),
    regionName: 'Campinas',
    pricingDate: TODAY,
    repName: 'Renata Campos',
    language: 'en',
    ...overrides,
  };
}

for (const renderComparison of [renderComparisonHtml, formatComparisonText]) {
  describe(`content of ${renderComparison.name}`, () => {
    it('says why a plan has no price', () => {
      assert.match(renderComparison(buildComparison()), /No price for age 18 in this region/);
    });

    it('contains no CPF or surname', () => {
      assert.doesNotMatch(renderComparison(buildComparison()), /529\.?982|Albuquerque/);
    });

    it('has no band change notice without birth dates', () => {
      const comparison = buildComparison({ beneficiaries: listUnnamedBeneficiaries([38, 18]) });

      assert.doesNotMatch(renderComparison(comparison), /turns|band change/);
    });
  });
}

describe('renderComparisonHtml', () => {
  it('shows the total of a plan', () => {
    assertShowsText(renderComparisonHtml(buildComparison()), 'Flat R$ 1.200,00 a month');
  });

  it("shows a beneficiary's price on each plan", () => {
    const html = renderComparisonHtml(buildComparison());

    assertShowsText(html, 'Davi 18 years R$ 100,00 R$ 600,00 No price');
  });

  it('numbers the beneficiaries of a quick quote', () => {
    const comparison = buildComparison({ beneficiaries: listUnnamedBeneficiaries([38, 1]) });

    assertShowsText(renderComparisonHtml(comparison), 'Person 2 1 year R$ 100,00');
  });

  it('marks the cheapest priced plan', () => {
    assertShowsText(renderComparisonHtml(buildComparison()), 'Lowest price Jequitibá Saúde Banded');
  });

  it('marks no plan as cheapest when only one is priced', () => {
    const html = renderComparisonHtml(buildComparison({ planIds: ['banded', 'adult'] }));

    assert.doesNotMatch(extractText(html), /Lowest price/);
  });

  it('highlights only a feature in which one plan is better', () => {
    const html = renderComparisonHtml(buildComparison());

    assert.deepEqual(html.match(/(?<=class="best">)[^<]+/g), ['1,250 providers']);
  });

  it('shows a new total only for the plans whose band changes', () => {
    const html = renderComparisonHtml(buildComparison());

    assertShowsText(html, 'Davi turns 19 on 5 Feb 2027 R$ 370,00 No change —');
  });

  it('shows markup in a name as text', () => {
    const html = renderComparisonHtml(buildComparison({ repName: '<b>Renata</b>' }));

    assertShowsText(html, 'Consultant &lt;b&gt;Renata&lt;/b&gt;');
  });
});

describe('formatComparisonText', () => {
  it('writes one paragraph for each plan, with ordinary spaces', () => {
    const text = formatComparisonText(buildComparison({ language: 'pt-BR' }));

    assert.deepEqual(text.split('\n\n')[1].split('\n'), [
      'Banded (Jequitibá Saúde)',
      'R$ 320,00 por mês · Menor preço',
      '- Marina, 38 anos: R$ 220,00',
      '- Davi, 18 anos: R$ 100,00',
      'Cobertura: Completa',
      'Acomodação: Apartamento',
      'Coparticipação: Sim',
      'Carência: 90 dias',
      'Rede: 680 prestadores',
      'Davi faz 19 anos em 05/02/2027: o total mensal passa a R$ 370,00.',
    ]);
  });

  it('does not escape text', () => {
    const text = formatComparisonText(buildComparison({ repName: "Joana D'Ávila" }));

    assert.match(text, /Consultant: Joana D'Ávila$/);
  });
});
