import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildCatalog, buildPlan } from '../../../domain/test/builders.js';
import { getCurrentCatalog } from '../../src/repositories/catalogVersions.js';
import { publishCatalog } from '../../src/services/catalog/publish.js';
import { createTestContext } from '../support/createTestContext.js';

test('reads the committed catalogue when a rolled-back one had the same version', () => {
  const context = createTestContext();
  const { database, clock } = context;
  database.exec('BEGIN');
  publishCatalog(context, null, buildCatalog({ plans: [buildPlan({ id: 'rolled-back' })] }));
  const { catalogVersion } = getCurrentCatalog(database);
  database.exec('ROLLBACK');
  clock.advance(1);

  const committedCatalog = publishCatalog(context, null, buildCatalog());

  assert.deepEqual(getCurrentCatalog(database), { ...committedCatalog, catalogVersion });
});
