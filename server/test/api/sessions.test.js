import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from 'express-rate-limit';
import { sendInvitation } from '../../src/services/passwordReset.js';
import { purgeExpiredCredentials } from '../../src/services/purge.js';
import { createSession } from '../../src/services/sessions.js';
import { createApiClient, describeRefusal, startApi } from '../support/apiClient.js';
import { PASSWORD } from '../support/createTestContext.js';
import { countRows, deactivateUser } from '../support/records.js';

const CREDENTIALS = { email: 'rep@example.com', password: PASSWORD };

test('returns a token that identifies the user', async (t) => {
  const { anonymous, baseUrl, users } = await startApi(t);

  const { body: session } = await anonymous.post('/auth/login', CREDENTIALS);

  const { body } = await createApiClient(baseUrl, session.token).get('/me');
  assert.deepEqual([session.user, body.user], [users.rep, users.rep]);
});

test('ignores letter case and surrounding spaces in the e-mail address', async (t) => {
  const { anonymous, users } = await startApi(t);

  const { body } = await anonymous.post('/auth/login', {
    ...CREDENTIALS,
    email: ' Rep@Example.com ',
  });

  assert.equal(body.user.id, users.rep.id);
});

test('gives a wrong password and an unknown account the same refusal', async (t) => {
  const { anonymous } = await startApi(t);

  const wrongPassword = await anonymous.post('/auth/login', { ...CREDENTIALS, password: 'wrong' });
  const unknownAccount = await anonymous.post('/auth/login', {
    ...CREDENTIALS,
    email: 'a@example.com',
  });

  assert.equal(describeRefusal(wrongPassword), '401 invalid_credentials');
  assert.deepEqual(unknownAccount.body, wrongPassword.body);
});

test('refuses the sign-in of a deactivated user', async (t) => {
  const { context, users, anonymous } = await startApi(t);
  deactivateUser(context.database, users.rep);

  const response = await anonymous.post('/auth/login', CREDENTIALS);

  assert.equal(describeRefusal(response), '401 invalid_credentials');
});

test('refuses the token of a deactivated user', async (t) => {
  const { context, users, rep } = await startApi(t);
  deactivateUser(context.database, users.rep);

  assert.equal(describeRefusal(await rep.get('/me')), '401 unauthorized');
});

test('does not store the token itself', async (t) => {
  const { context, anonymous } = await startApi(t);

  const { body } = await anonymous.post('/auth/login', CREDENTIALS);

  assert.equal(context.database.serialize().includes(body.token), false);
});

test('revokes only the token that signs out', async (t) => {
  const { users, rep, signInAs } = await startApi(t);
  const secondPhone = signInAs(users.rep);

  await rep.post('/auth/logout').expect(204);

  assert.equal((await rep.get('/me')).status, 401);
  assert.equal((await secondPhone.get('/me')).status, 200);
});

test('expires a session after 30 days without use', async (t) => {
  const { context, rep } = await startApi(t);

  context.clock.advance(30 * DAY);

  assert.equal(describeRefusal(await rep.get('/me')), '401 unauthorized');
});

test('extends a session on use', async (t) => {
  const { context, rep } = await startApi(t);
  context.clock.advance(29 * DAY);
  await rep.get('/me');

  context.clock.advance(29 * DAY);

  assert.equal((await rep.get('/me')).status, 200);
});

test('purges expired sessions and links, and keeps valid ones', async (t) => {
  const { context, users } = await startApi(t);
  await sendInvitation(context, users.rep, 'en');
  context.clock.advance(30 * DAY);
  await sendInvitation(context, users.rep, 'en');
  createSession(context, users.rep);

  purgeExpiredCredentials(context);

  assert.equal(countRows(context.database, 'sessions'), 1);
  assert.equal(countRows(context.database, 'password_tokens'), 1);
});
