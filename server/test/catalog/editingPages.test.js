import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { buildCatalog, buildPlan } from '../../../domain/test/builders.js';
import { openBackOffice } from '../admin/browser.js';
import {
  buildPlanValues,
  buildRow,
  editFlatPrice,
  editPlan,
  getDraftCatalog,
  importRows,
  listPrices,
  PLAN_ID,
  REGION_CODE,
} from './fixtures.js';
import { openAndSubmit, submitForm } from './forms.js';

const PLAN_URL = `/admin/catalog/plans/${PLAN_ID}`;
const PRICES_URL = `${PLAN_URL}/prices?region=${REGION_CODE}`;
const REGION_URL = `/admin/catalog/regions/${REGION_CODE}/edit`;
const PASTE_URL = '/admin/catalog/paste';
const TERMS_URL = '/admin/catalog/terms';

describe('plans', () => {
  test('are found by words in any order, without accents', async () => {
    const plans = [buildPlan(), buildPlan({ id: 'basico', name: 'Básico <b>' })];
    const { browser } = await openBackOffice({ catalog: buildCatalog({ plans }) });

    const page = await browser.open('/admin/catalog?search=jequitiba+basico');

    assert.deepEqual(page.listTexts('.row-link'), ['Básico <b>']);
  });

  test('saving the form untouched changes nothing', async () => {
    const { browser, context } = await openBackOffice();

    const page = await openAndSubmit(browser, `${PLAN_URL}/edit`, {});

    assert.equal(page.url, PLAN_URL);
    assert.deepEqual(getDraftCatalog(context).plans, [buildPlan()]);
  });

  test('a new plan is added to the draft', async () => {
    const { browser, context } = await openBackOffice();

    await openAndSubmit(
      browser,
      '/admin/catalog/plans/new',
      buildPlanValues({ name: 'Vida Leve' }),
    );

    assert.equal(getDraftCatalog(context).plans[1].name, 'Vida Leve');
  });

  test('a second plan with the same identity is refused', async () => {
    const { browser } = await openBackOffice();

    const page = await openAndSubmit(browser, '/admin/catalog/plans/new', buildPlanValues());

    assert.match(page.getFieldError('name'), /There is another plan “Vida Plena”/);
  });

  test('an invalid field shows its error and keeps what was typed', async () => {
    const { browser } = await openBackOffice();

    const page = await openAndSubmit(browser, `${PLAN_URL}/edit`, {
      name: 'Vida Total',
      operatorAnsNumber: '12',
    });

    assert.equal(page.getFieldError('operatorAnsNumber'), '“12” is not an ANS number of 6 digits.');
    assert.equal(page.getValue('name'), 'Vida Total');
  });

  test('a concurrent edit is shown instead of being overwritten', async () => {
    const { browser, context } = await openBackOffice();
    const form = await browser.open(`${PLAN_URL}/edit`);
    editPlan(context, null, { networkSize: '700' });

    const page = await submitForm(browser, form, { networkSize: '900' });

    assert.deepEqual(page.listTexts('.difference td'), ['700', '900']);
    assert.equal(getDraftCatalog(context).plans[0].networkSize, 700);
  });

  test('a concurrent edit is still detected after a validation error', async () => {
    const { browser, context } = await openBackOffice();
    const form = await browser.open(`${PLAN_URL}/edit`);
    editPlan(context, null, { networkSize: '700' });
    const invalidForm = await submitForm(browser, form, { name: '' });

    const page = await submitForm(browser, invalidForm, { name: 'Vida Total' });

    assert.equal(page.status, 409);
  });

  test('a withdrawn plan keeps its prices', async () => {
    const { browser, context, catalog } = await openBackOffice();

    await submitForm(browser, await browser.open(PLAN_URL), {}, '#status form');

    assert.equal(getDraftCatalog(context).plans[0].active, false);
    assert.deepEqual(listPrices(getDraftCatalog(context)), listPrices(catalog));
  });
});

describe('the price form', () => {
  test('changes only the edited band', async () => {
    const { browser, context, catalog } = await openBackOffice();

    await openAndSubmit(browser, PRICES_URL, { price2: '151,99' });

    assert.deepEqual(listPrices(getDraftCatalog(context)), listPrices(catalog).with(1, 15199));
  });

  test('shows an error at its price and keeps what was typed', async () => {
    const { browser } = await openBackOffice();

    const page = await openAndSubmit(browser, PRICES_URL, { price1: '105', price2: '1.234' });

    assert.match(page.getFieldError('price2'), /“1\.234” is ambiguous/);
    assert.equal(page.getValue('price1'), '105');
  });

  test('replaces a concurrent edit only on the second save', async () => {
    const { browser, context } = await openBackOffice();
    const form = await browser.open(PRICES_URL);
    editFlatPrice(context, null, '300');
    const refusedForm = await submitForm(browser, form, { price1: '105' });

    await submitForm(browser, refusedForm, {});

    assert.equal(refusedForm.status, 409);
    assert.equal(listPrices(getDraftCatalog(context))[0], 10500);
  });
});

describe('pasting', () => {
  const text = '0 a 58 R$ 310,40 R$ 420,00\n59 ou + R$ 980,15 R$ 1.290,90';

  test('saves the mapped column to its plan and region', async () => {
    const { browser, context } = await openBackOffice();
    const mapping = await openAndSubmit(browser, PASTE_URL, { text });

    await submitForm(browser, mapping, { step: 'save', region: REGION_CODE, plan2: PLAN_ID });

    assert.deepEqual(listPrices(getDraftCatalog(context)), [42000, 129090]);
  });

  test('refuses two columns for one plan', async () => {
    const { browser } = await openBackOffice();
    const mapping = await openAndSubmit(browser, PASTE_URL, { text });

    const page = await submitForm(browser, mapping, {
      step: 'save',
      region: REGION_CODE,
      plan1: PLAN_ID,
      plan2: PLAN_ID,
    });

    assert.match(page.getText('[role=alert]'), /Two columns have the same plan/);
  });

  test('asks before replacing the unpublished prices of another user', async () => {
    const { browser, context } = await openBackOffice();
    const mapping = await openAndSubmit(browser, PASTE_URL, { text });
    editFlatPrice(context, null, '300');

    const page = await submitForm(browser, mapping, {
      step: 'save',
      region: REGION_CODE,
      plan1: PLAN_ID,
    });

    assert.equal(page.getText('.checkbox'), 'Replace the unpublished edits shown above');
    assert.deepEqual(listPrices(getDraftCatalog(context)), [30000]);
  });

  test('keeps text that has an error', async () => {
    const { browser } = await openBackOffice();

    const page = await openAndSubmit(browser, PASTE_URL, { text: '0 a 18\t0,00' });

    assert.match(page.getText('[role=alert]'), /Row 1, column B/);
    assert.equal(page.getValue('text'), '0 a 18\t0,00');
  });
});

describe('regions', () => {
  test('keep their code when renamed', async () => {
    const { browser, context } = await openBackOffice();

    await openAndSubmit(browser, REGION_URL, { name: 'Interior' });

    assert.deepEqual(getDraftCatalog(context).regions, [{ code: REGION_CODE, name: 'Interior' }]);
  });

  test('cannot share a name', async () => {
    const { browser } = await openBackOffice();

    const page = await openAndSubmit(browser, '/admin/catalog/regions/new', {
      name: 'CAMPINAS E REGIAO',
    });

    assert.match(page.getFieldError('name'), /There is another region/);
  });

  test('can be deleted when they have no prices', async () => {
    const { browser, context } = await openBackOffice();
    editFlatPrice(context, null, '');

    await submitForm(browser, await browser.open(REGION_URL), {}, '#remove form');

    assert.deepEqual(getDraftCatalog(context).regions, []);
  });

  test('are not deleted when prices were added after the page opened', async () => {
    const { browser, context } = await openBackOffice();
    editFlatPrice(context, null, '');
    const form = await browser.open(REGION_URL);
    editFlatPrice(context, null, '300');

    const page = await submitForm(browser, form, {}, '#remove form');

    assert.match(page.getText('[role=alert]'), /Plans have prices in this region/);
  });
});

describe('default terms', () => {
  test('apply to new plans only', async () => {
    const { browser, context } = await openBackOffice();
    await openAndSubmit(browser, TERMS_URL, { terms: 'Linha 1\r\nLinha 2' });

    await importRows(context, null, [buildRow(), buildRow({ Plano: 'Vida Leve' })]);

    const terms = getDraftCatalog(context).plans.map((plan) => plan.terms);
    assert.deepEqual(terms, [buildPlan().terms, 'Linha 1\nLinha 2']);
  });

  test('show a concurrent edit instead of overwriting it', async () => {
    const { browser } = await openBackOffice();
    const form = await browser.open(TERMS_URL);
    await openAndSubmit(browser, TERMS_URL, { terms: 'Primeira.' });

    const page = await submitForm(browser, form, { terms: 'Segunda.' });

    assert.deepEqual(page.listTexts('.difference td'), ['Primeira.', 'Segunda.']);
  });
});
