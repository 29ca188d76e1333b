import { createReadStream } from 'node:fs';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { UsageError } from '../errors.js';
import { createTranslator } from '../i18n/index.js';
import { CatalogError } from '../services/catalog/CatalogError.js';
import { countDifferences } from '../services/catalog/differences.js';
import { importCatalog } from '../services/catalog/importCatalog.js';
import {
  describeIgnoredContent,
  describeIssues,
  describeWarnings,
} from '../services/catalog/messages.js';
import { IMPORT_LIMITS } from '../services/catalog/parsing/limits.js';

export const usage = 'import-catalog FILE [--publish] [--accept-warnings]';

export const options = {
  publish: { type: 'boolean' },
  'accept-warnings': { type: 'boolean' },
};

const LOCALE = { language: 'en', t: createTranslator('en') };

const HINTS_BY_ISSUE_CODE = {
  warnings_not_accepted: 'Check these prices, then run again with --accept-warnings.',
  overwrites_draft: 'Publish or discard the draft, or import the file in the back office.',
};

function formatWarnings(warnings = []) {
  return describeWarnings(LOCALE, warnings).map((warning) => `ANS warning: ${warning}`);
}

function formatOutcome({ differences, catalogVersion }) {
  if (differences.length === 0) return 'The catalogue already matches the file; nothing changed.';
  if (catalogVersion) return `Published catalogue version ${catalogVersion}.`;
  return 'Saved to the draft. Publish it in the back office, or run again with --publish.';
}

function formatResult(result, databasePath) {
  const { rowCount, planCount, bandCount, ignored } = result.summary;
  const formatCounts = ({ kind, added, changed, removed }) =>
    `${LOCALE.t(`catalog.import.kinds.${kind}`)}: ${added} added, ${changed} changed, ${removed} removed`;
  return [
    `Database: ${databasePath}`,
    `Read ${rowCount} rows: ${planCount} plans, ${bandCount} price bands`,
    ...describeIgnoredContent(LOCALE, ignored),
    ...countDifferences(result.differences).map(formatCounts),
    ...formatWarnings(result.warnings),
    formatOutcome(result),
  ].join('\n');
}

function formatRefusal(fileName, { issues, details }) {
  const lines = [
    `nothing was imported from ${fileName}`,
    ...describeIssues(LOCALE, issues),
    ...formatWarnings(details.warnings),
    HINTS_BY_ISSUE_CODE[issues[0].code],
  ];
  return lines.filter(Boolean).join('\n');
}

export async function run(context, { values, positionals }) {
  if (positionals.length !== 1) {
    throw new UsageError(`expected 1 FILE, received ${positionals.length}\nUsage: ${usage}`);
  }
  const fileName = path.basename(positionals[0]);
  // `end` is inclusive, so an oversized file is read only one byte past the limit.
  const content = await buffer(createReadStream(positionals[0], { end: IMPORT_LIMITS.fileBytes }));
  const { publish, 'accept-warnings': acceptWarnings } = values;
  try {
    const input = { content, fileName, publish, acceptWarnings };
    console.log(formatResult(await importCatalog(context, null, input), context.database.name));
  } catch (error) {
    throw error instanceof CatalogError ? new UsageError(formatRefusal(fileName, error)) : error;
  }
}
