import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { getCurrentCatalog } from '../../src/repositories/catalogVersions.js';
import { createTestContext } from '../support/createTestContext.js';
import { createDatabaseFile, runUntilExit } from '../support/processes.js';
import { buildCsv, buildRow, getDraftCatalog, listPrices } from './fixtures.js';

// Two bands instead of ten cause an ANS warning.
const CSV = buildCsv([buildRow()]);

/** Runs the command on a seeded database, and returns its output and the resulting catalogues. */
async function runImport(t, content, ...flags) {
  const { directory, databasePath, env, catalog: initialCatalog } = createDatabaseFile(t);
  const filePath = path.join(directory, 'prices.csv');
  writeFileSync(filePath, content);
  const output = await runUntilExit('cli.js', {
    args: ['import-catalog', filePath, ...flags],
    env,
  });
  const context = createTestContext({ databasePath });
  const publishedCatalog = getCurrentCatalog(context.database);
  const draftCatalog = getDraftCatalog(context);
  context.database.close();
  return { ...output, databasePath, initialCatalog, publishedCatalog, draftCatalog };
}

test('imports into the draft without --publish', async (t) => {
  const { draftCatalog, publishedCatalog, initialCatalog } = await runImport(t, CSV);

  assert.deepEqual(listPrices(draftCatalog), [11050, 22075]);
  assert.deepEqual(publishedCatalog, initialCatalog);
});

test('names the database that it imported into', async (t) => {
  const { stdout, databasePath } = await runImport(t, CSV);

  assert.ok(stdout.includes(databasePath));
});

test('publishes with --publish and --accept-warnings', async (t) => {
  const { stdout, publishedCatalog } = await runImport(t, CSV, '--publish', '--accept-warnings');

  assert.deepEqual(listPrices(publishedCatalog), [11050, 22075]);
  assert.ok(stdout.includes(`Published catalogue version ${publishedCatalog.catalogVersion}`));
});

test('imports nothing when --publish meets warnings that were not accepted', async (t) => {
  const { exitCode, stderr, draftCatalog, initialCatalog } = await runImport(t, CSV, '--publish');

  assert.equal(exitCode, 1);
  assert.match(stderr, /ANS warning: Vida Plena.*\n.*--accept-warnings/);
  assert.deepEqual(listPrices(draftCatalog), listPrices(initialCatalog));
});

test('prints the row and column of an invalid price', async (t) => {
  const { exitCode, stderr } = await runImport(t, CSV.replace('220,75', '1.234'));

  assert.equal(exitCode, 1);
  assert.match(stderr, /Row 2, column J: “1\.234” is ambiguous/);
});

test('refuses a file above 10 MB instead of importing its beginning', async (t) => {
  const { stderr } = await runImport(t, CSV + '\n'.repeat(11 * 1024 * 1024));

  assert.match(stderr, /above the limit of 10 MB/);
});
