import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { renderContractHtml, renderProposalHtml } from '../src/documents/index.js';
import {
  buildCatalog,
  buildClient,
  buildDependent,
  buildPlan,
  buildPriceBands,
  buildSale,
  buildSaleSnapshot,
  buildSigning,
  SIGNATURE_PNG_BASE64,
} from './builders.js';
import { assertShowsText, extractText } from './documentText.js';

function renderProposal({ snapshot = buildSaleSnapshot(), proposalNo = null } = {}) {
  return renderProposalHtml({ snapshot, proposalNo });
}

function renderContract({ snapshot = buildSaleSnapshot(), proposalNo = null, ...signing } = {}) {
  return renderContractHtml({ snapshot, proposalNo, signing: buildSigning(signing) });
}

function buildPlanSnapshot(planOverrides) {
  return buildSaleSnapshot({ catalog: buildCatalog({ plans: [buildPlan(planOverrides)] }) });
}

for (const renderDocument of [renderProposal, renderContract]) {
  describe(`content of ${renderDocument.name}`, () => {
    it('shows "Pending number" until the number arrives', () => {
      assertShowsText(renderDocument({ proposalNo: null }), 'Proposal no. Pending number');
    });

    it('shows the proposal number', () => {
      assertShowsText(renderDocument({ proposalNo: '2027-00000042' }), 'no. 2027-00000042');
    });

    it("uses the snapshot's language", () => {
      const snapshot = buildSaleSnapshot({ language: 'pt-BR' });

      assertShowsText(renderDocument({ snapshot }), '1 vida Início da vigência 01/02/2027');
    });

    it('shows the start date and payment day', () => {
      const sale = buildSale({ startDate: '2027-03-01', paymentDay: 5 });

      const html = renderDocument({ snapshot: buildSaleSnapshot({ sale }) });

      assertShowsText(html, 'Start date 1 Mar 2027 Payment day Day 5 of each month');
    });

    it('lists each beneficiary with age, band and price above the total', () => {
      const snapshot = buildSaleSnapshot({ dependents: [buildDependent()] });
      const expectedRows = [
        'Marina Albuquerque Holder 529.982.247-25 15 Aug 1988 38 34–38 R$ 220,00',
        'Davi Albuquerque Child — 15 Aug 2019 7 0–18 R$ 100,00',
        'Monthly total R$ 320,00',
      ];

      assertShowsText(renderDocument({ snapshot }), expectedRows.join(' '));
    });

    it('shows markup in a name as text', () => {
      const snapshot = buildSaleSnapshot({ client: buildClient({ name: '<b>Ana & Cia</b>' }) });

      assertShowsText(renderDocument({ snapshot }), 'Name &lt;b&gt;Ana &amp; Cia&lt;/b&gt;');
    });

    it('needs no script, style attribute or external resource', () => {
      assert.doesNotMatch(renderDocument(), /<script|<link|\sstyle=|https?:|url\(/);
    });
  });
}

describe('band change notice', () => {
  const dependents = [buildDependent({ name: 'Davi Albuquerque', birthDate: '2008-02-05' })];

  it('shows the date and the new total', () => {
    const html = renderProposal({ snapshot: buildSaleSnapshot({ dependents }) });

    assertShowsText(html, 'Davi turns 19 on 5 Feb 2027: the monthly total becomes R$ 370,00.');
  });

  it('says when the plan has no price for the next age', () => {
    const priceBands = buildPriceBands().filter(({ minAge }) => minAge !== 19);
    const snapshot = buildSaleSnapshot({ dependents, catalog: buildCatalog({ priceBands }) });

    assertShowsText(renderProposal({ snapshot }), '5 Feb 2027: this plan has no price');
  });

  it('is absent when the birthday is over 90 days after the pricing date', () => {
    const snapshot = buildSaleSnapshot({ dependents, pricingDate: '2026-10-01' });

    assert.doesNotMatch(extractText(renderProposal({ snapshot })), /Upcoming age band changes/);
  });
});

describe('contract', () => {
  it("shows the operator's ANS number", () => {
    const snapshot = buildPlanSnapshot({ operator: 'Cedro', operatorAnsNumber: '012345' });

    assertShowsText(renderContract({ snapshot }), 'Operator Cedro Operator’s ANS no. 012345');
  });

  it("shows the plan's ANS number", () => {
    const snapshot = buildPlanSnapshot({ planAnsNumber: '400.000/27-0' });

    assertShowsText(renderContract({ snapshot }), 'Plan’s ANS no. 400.000/27-0');
  });

  it('omits ANS numbers that the catalogue lacks', () => {
    const snapshot = buildPlanSnapshot({ operatorAnsNumber: null, planAnsNumber: null });

    assert.doesNotMatch(extractText(renderContract({ snapshot })), /ANS no\./);
  });

  it('shows the percentage step of every band after the first', () => {
    const steps = extractText(renderContract()).match(/\S+%/g).join(' ');

    assert.equal(steps, '+50.00% +20.00% +11.11% +10.00% +13.64% +20.00% +20.00% +25.00% +33.33%');
  });

  for (const [behaviour, monthlyCents, expected] of [
    ['rounds a step of exactly 1.005% up', 20201, '+1.01%'],
    ['shows an unchanged price as a step of zero', 20000, '0.00%'],
    ['shows a lower price as a negative step', 19000, '−5.00%'],
  ]) {
    it(behaviour, () => {
      const bands = [
        { minAge: 0, maxAge: 58, monthlyCents: 20000 },
        { minAge: 59, maxAge: 999, monthlyCents },
      ];

      const html = renderContract({ snapshot: { ...buildSaleSnapshot(), bands } });

      assertShowsText(html, `59+ ${expected} R$`);
    });
  }

  for (const [clause, expected] of [
    ['age band rule', 'Law 9.656/1998, art. 15'],
    ['withdrawal period', 'may withdraw within 7 days'],
    ['source of the withdrawal right', 'Consumer Protection Code, art. 49'],
    ['acceptance of the electronic signature', 'Electronic signature. The parties accept'],
  ]) {
    it(`states the ${clause}`, () => {
      assertShowsText(renderContract(), expected);
    });
  }

  it("splits the plan's terms into paragraphs at blank lines", () => {
    const snapshot = buildPlanSnapshot({ terms: 'Term 1\nTerm 2\r\n\r\nTerm 3\n' });

    const paragraphs = renderContract({ snapshot }).match(/Term \d[^<]*/g);

    assert.deepEqual(paragraphs, ['Term 1\nTerm 2', 'Term 3']);
  });

  it('embeds the signature image', () => {
    assert.ok(renderContract().includes(`src="data:image/png;base64,${SIGNATURE_PNG_BASE64}"`));
  });

  it('names the rep who took the signature', () => {
    assertShowsText(renderContract({ repName: 'Caio Reis' }), 'Consultant Caio Reis');
  });

  it('shows the start of contentHash as the verification code', () => {
    const html = renderContract({ contentHash: '0a1b2c3d4e5f'.padEnd(64, '9') });

    assertShowsText(html, 'Verification code 0A1B-2C3D-4E5F ');
  });

  it('shows signedAt in Brasília time', () => {
    const html = renderContract({ signedAt: '2027-01-01T02:05:00.000Z' });

    assertShowsText(html, 'Signed on 31 Dec 2026, 23:05 (Brasília time, UTC−3)');
  });

  it('is identical in every time zone', () => {
    const input = { snapshot: buildSaleSnapshot(), signing: buildSigning(), proposalNo: null };
    const renderInTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
      return renderContractHtml(input);
    };

    assert.equal(renderInTimeZone('Pacific/Auckland'), renderInTimeZone('America/Sao_Paulo'));
  });
});
