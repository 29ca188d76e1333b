import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LANGUAGES } from '@soleira/domain';
import { parse } from 'csv-parse/sync';
import { buildCatalog, buildPlan, buildPriceBands } from '../../../domain/test/builders.js';
import { exportCatalog } from '../../src/services/catalog/exportCatalog.js';
import { importCatalog } from '../../src/services/catalog/importCatalog.js';
import { createCatalogContext, getDraftCatalog } from './fixtures.js';

const CATALOG = buildCatalog({
  regions: [
    { code: 'campinas', name: 'Campinas' },
    { code: 'litoral', name: '@Litoral' },
  ],
  plans: [
    buildPlan({ regionCodes: ['campinas', 'litoral'], terms: '- Item "um";\n\n- Item dois' }),
    buildPlan({ id: 'formula', name: '=SOMA(A1)', active: false, planAnsNumber: '000123456' }),
    buildPlan({
      id: 'unpriced',
      name: "'+Sorriso",
      coverage: 'dental',
      accommodation: null,
      operatorAnsNumber: null,
      waitingDays: 0,
      regionCodes: [],
    }),
  ],
  priceBands: [
    ...buildPriceBands(),
    ...buildPriceBands({ region: 'litoral' }).slice(6),
    { planId: 'formula', region: 'campinas', minAge: 1, maxAge: 5, monthlyCents: 123400 },
    { planId: 'formula', region: 'campinas', minAge: 60, maxAge: 999, monthlyCents: 234567 },
  ],
});

function exportDraft(context, language) {
  return Buffer.from(exportCatalog(context, null, { catalogVersion: null, language }));
}

function replaceIdsWithNames({ regions, plans, priceBands }) {
  const getName = (planId) => plans.find(({ id }) => id === planId).name;
  return {
    regions,
    plans: plans.map((plan) => ({ ...plan, id: plan.name })),
    priceBands: priceBands.map((band) => ({ ...band, planId: getName(band.planId) })),
  };
}

for (const language of LANGUAGES) {
  test(`imports its own ${language} export with no change`, async () => {
    const { context } = createCatalogContext({ catalog: CATALOG });

    const { differences } = await importCatalog(context, null, {
      content: exportDraft(context, language),
    });

    assert.deepEqual(differences, []);
  });

  test(`rebuilds the catalogue in an empty database from the ${language} export`, async () => {
    const content = exportDraft(createCatalogContext({ catalog: CATALOG }).context, language);
    const { context } = createCatalogContext({ catalog: null });

    await importCatalog(context, null, { content });

    assert.deepEqual(replaceIdsWithNames(getDraftCatalog(context)), replaceIdsWithNames(CATALOG));
  });
}

test('writes no cell that a spreadsheet would evaluate', () => {
  const { context } = createCatalogContext({ catalog: CATALOG });

  const cells = parse(exportDraft(context, 'pt-BR'), { bom: true, delimiter: ';' }).flat();

  assert.ok(cells.includes("'=SOMA(A1)"));
  assert.deepEqual(
    cells.filter((cell) => /^[=+\-@]/.test(cell)),
    [],
  );
});
