import { formatAmount } from '@soleira/domain';
import { stringify } from 'csv-stringify/sync';
import { findCatalog } from '../../repositories/catalogVersions.js';
import { recordAudit } from '../audit.js';
import { ANS_BANDS } from './ansRules.js';
import { loadDraft } from './draft.js';
import {
  convertToEntries,
  findBandCents,
  getRegionKey,
  groupPriceTablesByPlan,
  listDistinctBands,
  listEntries,
} from './entries.js';
import { formatBandName } from './parsing/ageBand.js';
import { escapeFormula } from './parsing/cells.js';
import { COLUMN_NAMES, getCanonicalName, OPTION_NAMES } from './parsing/vocabulary.js';

export const LEADING_COLUMNS = [
  'name',
  'operator',
  'coverage',
  'accommodation',
  'coPay',
  'waitingDays',
  'networkSize',
  'region',
];
export const TRAILING_COLUMNS = ['active', 'operatorAnsNumber', 'planAnsNumber', 'terms'];

function formatField(field, value, language) {
  if (field in OPTION_NAMES) return getCanonicalName(OPTION_NAMES[field].get(value), language);
  return escapeFormula(String(value ?? ''));
}

function formatCsv(entries, language) {
  const usedBands = listEntries(entries, 'priceTable').flatMap((table) => table.bands);
  const bandColumns = usedBands.length > 0 ? listDistinctBands(usedBands) : ANS_BANDS;
  const buildRow = (formatFieldCell, formatBandCell) => [
    ...LEADING_COLUMNS.map(formatFieldCell),
    ...bandColumns.map(formatBandCell),
    ...TRAILING_COLUMNS.map(formatFieldCell),
  ];
  const buildDataRow = (values, bands) =>
    buildRow(
      (field) => formatField(field, values[field], language),
      (band) => {
        const cents = findBandCents(bands, band);
        return cents === null ? '' : formatAmount(cents);
      },
    );

  const header = buildRow(
    (field) => getCanonicalName(COLUMN_NAMES.get(field), language),
    (band) => formatBandName(band, language),
  );
  const tablesByPlanId = groupPriceTablesByPlan(entries);
  const rows = listEntries(entries, 'plan').flatMap((plan) => {
    const tables = tablesByPlanId.get(plan.id);
    if (tables.length === 0) return [buildDataRow(plan, [])];
    return tables.map((table, index) => {
      const region = entries.get(getRegionKey(table.region)).name;
      // Terms repeated on every row could push the file past the import limit.
      return buildDataRow({ ...plan, region, terms: index === 0 ? plan.terms : '' }, table.bands);
    });
  });
  return stringify([header, ...rows], {
    bom: true,
    delimiter: ';',
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
  });
}

/**
 * Returns a CSV for Brazilian Excel, one row for each plan and region, that imports unchanged.
 *
 * @param {number | null} input.catalogVersion Null for the draft.
 */
export function exportCatalog(context, actor, { catalogVersion, language }) {
  const { database } = context;
  const entries = catalogVersion
    ? convertToEntries(findCatalog(database, catalogVersion))
    : loadDraft(database).entries;
  recordAudit(context, actor, 'catalog_exported', { catalogVersion });
  return formatCsv(entries, language);
}
