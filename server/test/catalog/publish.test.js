import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { buildCatalog } from '../../../domain/test/builders.js';
import { loadDraft } from '../../src/services/catalog/draft.js';
import { removeRegion, setPlanActive } from '../../src/services/catalog/editing.js';
import { getPriceTableKey, getRegionKey } from '../../src/services/catalog/entries.js';
import { publishDraft, republishVersion } from '../../src/services/catalog/publish.js';
import {
  discardDraft,
  keepChange,
  reviewDraft,
  undoChange,
} from '../../src/services/catalog/review.js';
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
  publishCurrentDraft,
  publishRows,
  REGION_CODE,
} from './fixtures.js';

const PRICE_TABLE_KEY = getPriceTableKey(PLAN_ID, REGION_CODE);

function removeDraftRegion(context, actor, regionCode) {
  const revision = getEntryRevision(context, getRegionKey(regionCode));
  removeRegion(context, actor, { regionCode, revision });
}

describe('publishing the draft', () => {
  test('leaves no changes in the draft', () => {
    const { context, admin } = createCatalogContext();
    editFlatPrice(context, admin, '300');

    publishCurrentDraft(context, admin);

    assert.equal(loadDraft(context.database).changes.size, 0);
  });

  test('is refused when the draft changed after the review', async () => {
    const { context, admin, otherAdmin } = createCatalogContext();
    editPlan(context, admin, { networkSize: '700' });
    const revision = getDraftRevision(context);
    editFlatPrice(context, otherAdmin, '300');

    await assertRefused(() => publishDraft(context, admin, { revision }), { code: 'stale_review' });
  });

  test('is refused when edits restored the published values', async () => {
    const { context, admin } = createCatalogContext();
    editPlan(context, admin, { networkSize: '700' });
    editPlan(context, admin, { networkSize: '680' });

    await assertRefused(() => publishCurrentDraft(context, admin), { code: 'nothing_to_publish' });
  });

  test('keeps prices that were published after the draft began', async () => {
    const { context, admin } = createCatalogContext();
    editPlan(context, admin, { terms: 'Novas condições.' });
    await publishRows(context, [buildRow()]);

    const catalog = publishCurrentDraft(context, admin);

    assert.deepEqual(listPrices(catalog), [11050, 22075]);
  });

  test('is refused when a later publication duplicates a renamed plan', async () => {
    const { context, admin } = createCatalogContext();
    editPlan(context, admin, { name: 'Vida Leve' });
    await publishRows(context, [buildRow({ Plano: 'Vida Leve' })]);

    await assertRefused(() => publishCurrentDraft(context, admin), { code: 'duplicate_plan' });
  });

  test('keeps a removed region that has since received published prices', async () => {
    const regions = [...buildCatalog().regions, { code: 'santos', name: 'Santos' }];
    const { context, admin } = createCatalogContext({ catalog: buildCatalog({ regions }) });
    removeDraftRegion(context, admin, 'santos');

    await publishRows(context, [buildRow({ Região: 'Santos' })]);

    assert.deepEqual(getDraftCatalog(context).regions, regions);
  });
});

describe('ANS warnings', () => {
  test('are not repeated for prices that are already on sale', async () => {
    const { context, admin } = createCatalogContext();
    await publishRows(context, [buildRow()]);

    editPlan(context, admin, { networkSize: '700' });

    assert.deepEqual(reviewDraft(loadDraft(context.database)).warnings, []);
  });

  test('appear when a withdrawn plan returns to sale', async () => {
    const { context, admin } = createCatalogContext();
    await publishRows(context, [buildRow({ Ativo: 'Não' })]);

    setPlanActive(context, admin, { planId: PLAN_ID, active: true });

    assert.equal(reviewDraft(loadDraft(context.database)).warnings[0].code, 'nonstandard_bands');
  });
});

describe('a table published after the draft changed it', () => {
  async function createConflict() {
    const { context, admin } = createCatalogContext();
    editFlatPrice(context, admin, '300');
    await publishRows(context, [buildRow()]);
    return {
      context,
      admin,
      change: { key: PRICE_TABLE_KEY, revision: getDraftRevision(context) },
    };
  }

  test('blocks publishing, even after another edit', async () => {
    const { context, admin } = await createConflict();

    editFlatPrice(context, admin, '310');

    await assertRefused(() => publishCurrentDraft(context, admin), {
      code: 'unresolved_conflicts',
    });
  });

  test('is replaced once the user keeps the draft', async () => {
    const { context, admin, change } = await createConflict();

    keepChange(context, admin, change);

    assert.deepEqual(listPrices(publishCurrentDraft(context, admin)), [30000]);
  });

  test('stays once the user undoes the change', async () => {
    const { context, admin, change } = await createConflict();

    undoChange(context, admin, change);

    assert.deepEqual(listPrices(getDraftCatalog(context)), [11050, 22075]);
  });
});

describe('undoing and discarding', () => {
  test('undoing a new region removes its prices', async () => {
    const { context, admin } = createCatalogContext();
    await importRows(context, admin, [buildRow({ Região: 'Santos' })]);

    undoChange(context, admin, {
      key: getRegionKey('santos'),
      revision: getDraftRevision(context),
    });

    assert.equal(loadDraft(context.database).changes.size, 0);
  });

  test('undoing the removal of prices restores their removed region', () => {
    const { context, admin, catalog } = createCatalogContext();
    editFlatPrice(context, admin, '');
    removeDraftRegion(context, admin, REGION_CODE);

    undoChange(context, admin, { key: PRICE_TABLE_KEY, revision: getDraftRevision(context) });

    assert.deepEqual(getDraftCatalog(context).regions, catalog.regions);
  });

  test('discarding is refused when the draft has an edit that the user has not seen', async () => {
    const { context, admin, otherAdmin } = createCatalogContext();
    const revision = getDraftRevision(context);
    editFlatPrice(context, otherAdmin, '300');

    await assertRefused(() => discardDraft(context, admin, { revision }), { code: 'stale_review' });
  });
});

describe('republishing', () => {
  test('is refused when another version was published after the review', async () => {
    const { context, admin, catalog } = createCatalogContext();
    const input = {
      catalogVersion: catalog.catalogVersion,
      revision: String(catalog.catalogVersion),
    };
    await publishRows(context, [buildRow()]);

    await assertRefused(() => republishVersion(context, admin, input), { code: 'stale_review' });
  });

  test('keeps in the draft a later plan whose prices are being edited', async () => {
    const { context, admin, catalog } = createCatalogContext();
    const { catalogVersion, differences } = await publishRows(context, [
      buildRow({ Plano: 'Vida Leve' }),
    ]);
    const planId = differences[0].plan.id;
    editFlatPrice(context, admin, '300', { planId });

    republishVersion(context, admin, {
      catalogVersion: catalog.catalogVersion,
      revision: String(catalogVersion),
    });

    assert.deepEqual(listPrices(getDraftCatalog(context), { planId }), [30000]);
  });
});
