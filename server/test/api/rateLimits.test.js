import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readConfig } from '../../src/config.js';
import { describeRefusal, startApi } from '../support/apiClient.js';
import { PASSWORD } from '../support/createTestContext.js';

// Documentation addresses, used only as X-Forwarded-For values.
const OFFICE_ADDRESS = '203.0.113.1';
const HOME_ADDRESS = '203.0.113.2';

function postSignIn(client, { address = OFFICE_ADDRESS, ...credentials } = {}) {
  const body = { email: 'rep@example.com', password: PASSWORD, ...credentials };
  return client.post('/auth/login', body).set('X-Forwarded-For', address);
}

async function repeatRequest(count, sendRequest) {
  for (let index = 0; index < count; index += 1) await sendRequest(index);
}

test('refuses even the correct password after 10 failures', async (t) => {
  const { anonymous } = await startApi(t);
  await repeatRequest(10, () => postSignIn(anonymous, { password: 'wrong' }).expect(401));

  const response = await postSignIn(anonymous, { email: ' REP@example.com' });

  assert.equal(describeRefusal(response), '429 rate_limited');
  assert.match(response.body.message, /10 attempts in 15 minutes/);
});

test('does not count successful sign-ins', async (t) => {
  const { anonymous } = await startApi(t);
  await repeatRequest(10, () => postSignIn(anonymous));

  assert.equal((await postSignIn(anonymous)).status, 200);
});

test("admits a colleague at the same address after one user's 600 failures", async (t) => {
  const { anonymous, users } = await startApi(t);
  await repeatRequest(600, () => postSignIn(anonymous, { password: 'wrong' }));

  assert.equal((await postSignIn(anonymous, { email: users.teammate.email })).status, 200);
});

test('admits a user whose failures came from another address', async (t) => {
  const { anonymous } = await startApi(t);
  await repeatRequest(10, () => postSignIn(anonymous, { password: 'wrong' }));

  assert.equal((await postSignIn(anonymous, { address: HOME_ADDRESS })).status, 200);
});

test('limits the failures of one account across addresses', async (t) => {
  const { anonymous } = await startApi(t);
  await repeatRequest(100, (index) =>
    postSignIn(anonymous, { password: 'wrong', address: `198.51.100.${index}` }),
  );

  assert.equal((await postSignIn(anonymous)).status, 429);
});

test('ignores forwarded addresses that precede the one appended by the proxy', async (t) => {
  const { anonymous } = await startApi(t);
  await repeatRequest(10, () => postSignIn(anonymous, { password: 'wrong' }));

  const response = await postSignIn(anonymous, { address: `${HOME_ADDRESS}, ${OFFICE_ADDRESS}` });

  assert.equal(response.status, 429);
});

test('ignores X-Forwarded-For from a peer that is not a trusted proxy', async (t) => {
  const { anonymous } = await startApi(t, { config: readConfig({ TRUSTED_PROXIES: '192.0.2.1' }) });
  await repeatRequest(10, () => postSignIn(anonymous, { password: 'wrong' }));

  assert.equal((await postSignIn(anonymous, { address: HOME_ADDRESS })).status, 429);
});

for (const email of ['rep@example.com', 'unknown@example.com']) {
  test(`refuses the sixth reset request for ${email}`, async (t) => {
    const { anonymous } = await startApi(t);
    await repeatRequest(5, () => anonymous.post('/auth/reset', { email }).expect(202));

    const response = await anonymous.post('/auth/reset', { email });

    assert.equal(describeRefusal(response), '429 rate_limited');
  });
}

test('accepts reset requests for 200 accounts from one address, and no more', async (t) => {
  const { anonymous } = await startApi(t);
  const postReset = (index) => anonymous.post('/auth/reset', { email: `${index}@example.com` });
  await repeatRequest(200, (index) => postReset(index).expect(202));

  assert.equal((await postReset(200)).status, 429);
});
