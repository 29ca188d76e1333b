// Text for the pages and the command line. `locale` is `{ t, language }`.
import { formatInteger } from '@soleira/domain';
import { formatColumnLetters } from './parsing/cells.js';
import { COLUMN_NAMES, getCanonicalName, OPTION_NAMES } from './parsing/vocabulary.js';

const MAX_LISTED_ITEM_COUNT = 100;
const MAX_QUOTED_LENGTH = 60;

function describeItems(t, items, describeItem) {
  const lines = items.slice(0, MAX_LISTED_ITEM_COUNT).map(describeItem);
  const count = items.length - lines.length;
  return count > 0 ? [...lines, t('catalog.moreItems', { count })] : lines;
}

function truncateValue(value) {
  const text = String(value).trim();
  return text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
}

function joinCanonicalNames(nameLists, language) {
  return nameLists.map((names) => getCanonicalName(names, language)).join(', ');
}

export function formatColumnNames(fields, language) {
  return joinCanonicalNames(
    fields.map((field) => COLUMN_NAMES.get(field)),
    language,
  );
}

/** Returns the issue's message without its location. */
export function describeIssue({ t, language }, issue) {
  const { code, value = '', max = 0, columnNames = [], optionField } = issue;
  return t(`catalogIssues.codes.${code}`, {
    ...issue,
    value: truncateValue(value),
    max: formatInteger(max, language),
    columnNames: formatColumnNames(columnNames, language),
    options: optionField && joinCanonicalNames([...OPTION_NAMES[optionField].values()], language),
  });
}

function describeLocation(t, { sheet, row, column }) {
  const values = { sheet, row, column: column && formatColumnLetters(column) };
  return Object.keys(values)
    .filter((part) => values[part])
    .map((part) => t(`catalogIssues.location.${part}`, values))
    .join(', ');
}

export function describeIssues(locale, issues) {
  return describeItems(locale.t, issues, (issue) =>
    [describeLocation(locale.t, issue), describeIssue(locale, issue)].filter(Boolean).join(': '),
  );
}

/** Returns what tells apart the plans that share a name. */
export function describePlan({ t }, plan) {
  const describeOption = (field) => t(`catalog.options.${field}.${plan[field]}`);
  return [plan.operator, ...['coverage', 'accommodation', 'coPay'].map(describeOption)].join(' · ');
}

export function describeWarnings(locale, warnings) {
  return describeItems(locale.t, warnings, ({ code, band, plan, region }) => {
    const message = locale.t(`catalogIssues.warnings.${code}`, { band });
    return `${plan.name} (${describePlan(locale, plan)}), ${region.name}: ${message}`;
  });
}

/** @param {{ sheets: string[], columns: string[], rows: number[] }} ignored */
export function describeIgnoredContent({ t }, ignored) {
  return Object.entries(ignored)
    .filter(([, items]) => items.length > 0)
    .map(([kind, items]) => {
      const names = describeItems(t, [...new Set(items)], truncateValue).join(', ');
      return t(`catalog.import.ignored.${kind}`, { names });
    });
}
