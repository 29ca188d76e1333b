import { formatAmount } from '@soleira/domain';
import { Router } from 'express';
import { readText } from '../../../pages/input.js';
import { ANS_BANDS } from '../../../services/catalog/ansRules.js';
import { loadDraft } from '../../../services/catalog/draft.js';
import { getDraftEntry, savePriceTable } from '../../../services/catalog/editing.js';
import {
  compareBands,
  findBandCents,
  getPlanKey,
  getPriceTableKey,
  getRegionKey,
} from '../../../services/catalog/entries.js';
import { formatBandName, parseAgeBand } from '../../../services/catalog/parsing/ageBand.js';
import { createSubmitHandler, redirectWithFlash, renderCatalogPage } from './page.js';
import { getFormRevision, readRevision } from './revision.js';

const EMPTY_ROW = { band: '', price: '' };

/** Returns a row for each band, for each ANS band that they leave uncovered, and an empty one. */
function buildRows(bands, language) {
  const isUncovered = ({ minAge, maxAge }) =>
    bands.every((band) => band.maxAge < minAge || band.minAge > maxAge);
  const rows = [...bands, ...ANS_BANDS.filter(isUncovered)].sort(compareBands).map((band) => ({
    band: formatBandName(band, language),
    price: band.monthlyCents ? formatAmount(band.monthlyCents) : '',
  }));
  return [...rows, EMPTY_ROW];
}

/** Reads the fields `band1`, `price1`, `band2` and so on. */
function readRows(body) {
  const rows = [];
  for (let row = 1; `band${row}` in body; row += 1) {
    rows.push({ band: readText(body, `band${row}`), price: readText(body, `price${row}`) });
  }
  return rows;
}

export function createPriceRouter(context) {
  const router = Router();

  function renderForm(request, response, failure) {
    const { t, language } = response.locals;
    const draft = loadDraft(context.database);
    const plan = getDraftEntry(draft, getPlanKey(request.params.planId));
    const region = getDraftEntry(draft, getRegionKey(readText(request.query, 'region')));
    const key = getPriceTableKey(plan.id, region.code);
    const priceTable = draft.entries.get(key);
    const publishedBands = draft.publishedEntries.get(key)?.bands ?? [];
    const rows = failure ? readRows(request.body) : buildRows(priceTable?.bands ?? [], language);
    renderCatalogPage(response, 'priceForm', {
      title: t('catalog.prices.inRegion', { region: region.name }),
      plan,
      rows: rows.map((row) => {
        const range = parseAgeBand(row.band);
        return { ...row, publishedCents: range && findBandCents(publishedBands, range) };
      }),
      revision: getFormRevision(request, priceTable, failure),
      failure,
    });
  }

  router.get('/plans/:planId/prices', (request, response) => renderForm(request, response, null));

  router.post(
    '/plans/:planId/prices',
    createSubmitHandler(renderForm, (request, response) => {
      const { planId } = request.params;
      savePriceTable(context, request.user, {
        planId,
        regionCode: readText(request.query, 'region'),
        rows: readRows(request.body),
        revision: readRevision(request),
      });
      redirectWithFlash(response, `/plans/${planId}`, 'catalog.savedToDraft');
    }),
  );

  return router;
}
