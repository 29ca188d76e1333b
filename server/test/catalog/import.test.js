import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildPlan } from '../../../domain/test/builders.js';
import { getCurrentCatalog } from '../../src/repositories/catalogVersions.js';
import { loadDraft } from '../../src/services/catalog/draft.js';
import { saveRegion } from '../../src/services/catalog/editing.js';
import { getRegionKey } from '../../src/services/catalog/entries.js';
import {
  assertRefused,
  buildRow,
  createCatalogContext,
  editFlatPrice,
  editPlan,
  getDraftCatalog,
  getDraftRevision,
  getEntryRevision,
  importRows,
  listPrices,
  PLAN_ID,
  publishRows,
  REGION_CODE,
} from './fixtures.js';

test('imports into the draft and publishes nothing', async () => {
  const { context, admin, catalog } = createCatalogContext();

  await importRows(context, admin, [buildRow()]);

  assert.deepEqual(listPrices(getDraftCatalog(context)), [11050, 22075]);
  assert.deepEqual(getCurrentCatalog(context.database), catalog);
});

test('keeps the plans that the file omits', async () => {
  const { context, catalog } = createCatalogContext();

  await publishRows(context, [buildRow({ Plano: 'Vida Leve' })]);

  assert.deepEqual(listPrices(getCurrentCatalog(context.database)), listPrices(catalog));
});

test('keeps the regions of a listed plan that the file omits', async () => {
  const { context } = createCatalogContext();

  await publishRows(context, [buildRow({ Região: 'São Carlos' })]);

  const [plan] = getCurrentCatalog(context.database).plans;
  assert.deepEqual(plan.regionCodes, [REGION_CODE, 'sao-carlos']);
});

test('removes a plan from a region whose row has no price', async () => {
  const { context } = createCatalogContext();

  await publishRows(context, [buildRow({ '0 a 18': '', '19 ou mais': '' })]);

  assert.deepEqual(getCurrentCatalog(context.database).plans[0].regionCodes, []);
});

test('keeps the id, spelling, ANS numbers and terms of a matched plan', async () => {
  const { context, admin } = createCatalogContext();

  await importRows(context, admin, [
    buildRow({ Plano: 'VIDA  PLENA', Operadora: 'jequitiba saude' }),
  ]);

  assert.deepEqual(getDraftCatalog(context).plans, [buildPlan()]);
});

test('treats another accommodation as another plan', async () => {
  const { context, admin } = createCatalogContext();

  await importRows(context, admin, [buildRow({ Acomodação: 'Enfermaria' })]);

  const accommodations = getDraftCatalog(context).plans.map((plan) => plan.accommodation);
  assert.deepEqual(accommodations, ['private', 'ward']);
});

test('matches a renamed plan by its new name', async () => {
  const { context, admin } = createCatalogContext();
  editPlan(context, admin, { name: 'Vida Total' });

  await importRows(context, admin, [buildRow({ Plano: 'Vida Total' })]);

  assert.deepEqual(listPrices(getDraftCatalog(context), { planId: PLAN_ID }), [11050, 22075]);
});

test('does not give a new region the code of a renamed one', async () => {
  const { context, admin } = createCatalogContext();
  const revision = getEntryRevision(context, getRegionKey(REGION_CODE));
  saveRegion(context, admin, { regionCode: REGION_CODE, values: { name: 'Interior' }, revision });

  await importRows(context, admin, [buildRow({ Região: 'Campinas' })]);

  assert.deepEqual(getDraftCatalog(context).regions, [
    { code: 'campinas', name: 'Interior' },
    { code: 'campinas-2', name: 'Campinas' },
  ]);
});

test('imports nothing when a new plan has no network size', async () => {
  const { context, admin } = createCatalogContext();
  const rows = [buildRow(), buildRow({ Plano: 'Vida Leve', Rede: '' })];

  await assertRefused(() => importRows(context, admin, rows), {
    code: 'new_plan_incomplete',
    row: 3,
  });

  assert.equal(loadDraft(context.database).changes.size, 0);
});

test('publishes no version when the file changes nothing', async () => {
  const { context } = createCatalogContext();
  const { catalogVersion } = await publishRows(context, [buildRow()]);

  await publishRows(context, [buildRow()]);

  assert.equal(getCurrentCatalog(context.database).catalogVersion, catalogVersion);
});

test('leaves draft edits unpublished and intact when it publishes', async () => {
  const { context, admin } = createCatalogContext();
  editPlan(context, admin, { terms: 'Em revisão.' });

  await publishRows(context, [buildRow()]);

  assert.equal(getCurrentCatalog(context.database).plans[0].terms, buildPlan().terms);
  assert.equal(getDraftCatalog(context).plans[0].terms, 'Em revisão.');
});

test('empties the draft when it publishes the file that the draft holds', async () => {
  const { context } = createCatalogContext();
  const rows = [buildRow({ Plano: 'Vida Leve', Região: 'Santos' })];
  await importRows(context, null, rows);

  await publishRows(context, rows);

  assert.equal(loadDraft(context.database).changes.size, 0);
});

test('refuses to replace the unpublished prices of another user', async () => {
  const { context, admin, otherAdmin } = createCatalogContext();
  editFlatPrice(context, otherAdmin, '300');

  await assertRefused(() => importRows(context, admin, [buildRow()]), { code: 'overwrites_draft' });
});

test('asks again when the other user edits after the replacement was confirmed', async () => {
  const { context, admin, otherAdmin } = createCatalogContext();
  editFlatPrice(context, otherAdmin, '300');
  const overwriteRevision = getDraftRevision(context);
  editFlatPrice(context, otherAdmin, '310');

  await assertRefused(() => importRows(context, admin, [buildRow()], { overwriteRevision }), {
    code: 'overwrites_draft',
  });
});

test('replaces the importing user’s own unpublished prices', async () => {
  const { context, admin } = createCatalogContext();
  editFlatPrice(context, admin, '300');

  await importRows(context, admin, [buildRow()]);

  assert.deepEqual(listPrices(getDraftCatalog(context)), [11050, 22075]);
});

test('merges with another user’s edit of a different plan field', async () => {
  const { context, admin, otherAdmin } = createCatalogContext();
  editPlan(context, otherAdmin, { terms: 'Em revisão.' });

  await importRows(context, admin, [buildRow({ Rede: '1.250' })]);

  assert.deepEqual(getDraftCatalog(context).plans, [
    buildPlan({ terms: 'Em revisão.', networkSize: 1250 }),
  ]);
});
