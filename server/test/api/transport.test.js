import assert from 'node:assert/strict';
import { test } from 'node:test';
import supertest from 'supertest';
import { buildCatalog, buildPlan } from '../../../domain/test/builders.js';
import { publishCatalog } from '../../src/services/catalog/publish.js';
import { startApi } from '../support/apiClient.js';

for (const encoding of ['gzip', 'identity']) {
  test(`serves a new catalogue with encoding ${encoding} after the previous one`, async (t) => {
    const { context, rep } = await startApi(t);
    await rep.get('/catalog').set('Accept-Encoding', encoding);
    const catalog = publishCatalog(
      context,
      null,
      buildCatalog({ plans: [buildPlan({ id: 'novo' })] }),
    );

    const { headers, body } = await rep.get('/catalog').set('Accept-Encoding', encoding);

    assert.equal(headers['content-encoding'] ?? 'identity', encoding);
    assert.deepEqual(body, catalog);
  });
}

test('protects API responses from downgrade, sniffing and caching', async (t) => {
  const { rep } = await startApi(t);

  const { headers } = await rep.get('/changes');

  assert.match(headers['strict-transport-security'], /max-age/);
  assert.equal(headers['x-content-type-options'], 'nosniff');
  assert.equal(headers['cache-control'], 'no-store');
});

for (const pagePath of ['/admin/sign-in', '/password/forgot']) {
  test(`sends the browser security headers with ${pagePath}`, async (t) => {
    const { baseUrl } = await startApi(t);

    const { headers } = await supertest(baseUrl).get(pagePath);

    assert.equal(headers['referrer-policy'], 'no-referrer');
    assert.equal(headers['cross-origin-opener-policy'], 'same-origin');
  });
}
