import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR } from 'express-rate-limit';
import { createMailer } from '../../src/mail/createMailer.js';
import {
  findPasswordTokenUser,
  requestPasswordReset,
  resetPassword,
  sendInvitation,
} from '../../src/services/passwordReset.js';
import { startApi } from '../support/apiClient.js';
import { createRecordingLogger } from '../support/createRecordingLogger.js';
import { createTestContext, PASSWORD, seedTestData } from '../support/createTestContext.js';
import { readMailLink } from '../support/readMailLink.js';
import { deactivateUser } from '../support/records.js';
import { startSmtpServer } from '../support/startSmtpServer.js';

const NEW_PASSWORD = 'uma senha bem nova';

function createSeededContext(overrides) {
  const context = createTestContext(overrides);
  return { context, ...seedTestData(context) };
}

function readLastToken({ mailer }) {
  return readMailLink(mailer.messages.at(-1)).searchParams.get('token');
}

async function requestToken(context) {
  await requestPasswordReset(context, { email: 'rep@example.com', language: 'en' });
  return readLastToken(context);
}

test('answers 202 for any address, and mails only an active account', async (t) => {
  const { context, users, anonymous } = await startApi(t);
  deactivateUser(context.database, users.teammate);

  for (const email of ['unknown@example.com', users.teammate.email, ' REP@example.com ']) {
    await anonymous.post('/auth/reset', { email }).expect(202);
  }

  assert.deepEqual(
    context.mailer.messages.map((mail) => mail.to.address),
    [users.rep.email],
  );
});

test('answers without waiting for the SMTP server', async (t) => {
  const { anonymous } = await startApi(t, { mailer: { sendMail: () => new Promise(() => {}) } });

  assert.equal((await anonymous.post('/auth/reset', { email: 'rep@example.com' })).status, 202);
});

for (const [acceptLanguage, expectedSubject] of [
  ['en-US,pt;q=0.5', 'Reset your Soleira password'],
  ['pt-PT,en;q=0.5', 'Redefina sua senha do Soleira'],
  ['de', 'Redefina sua senha do Soleira'],
  ['*', 'Redefina sua senha do Soleira'],
]) {
  test(`mails "${expectedSubject}" for Accept-Language ${acceptLanguage}`, async (t) => {
    const { context, anonymous } = await startApi(t);

    await anonymous
      .post('/auth/reset', { email: 'rep@example.com' })
      .set('Accept-Language', acceptLanguage);

    assert.equal(context.mailer.messages[0].subject, expectedSubject);
  });
}

test("builds the link from the configured address, not the request's host", async (t) => {
  const { context, anonymous } = await startApi(t);

  await anonymous.post('/auth/reset', { email: 'rep@example.com' });

  assert.equal(readMailLink(context.mailer.messages[0]).origin, context.config.publicUrl);
});

test('replaces the password', async (t) => {
  const { context, users, anonymous } = await startApi(t);
  const { email } = users.rep;

  await resetPassword(context, { token: await requestToken(context), password: NEW_PASSWORD });

  assert.equal((await anonymous.post('/auth/login', { email, password: PASSWORD })).status, 401);
  assert.equal(
    (await anonymous.post('/auth/login', { email, password: NEW_PASSWORD })).status,
    200,
  );
});

test("revokes the user's sessions and nobody else's", async (t) => {
  const { context, rep, teammate } = await startApi(t);

  await resetPassword(context, { token: await requestToken(context), password: NEW_PASSWORD });

  assert.equal((await rep.get('/me')).status, 401);
  assert.equal((await teammate.get('/me')).status, 200);
});

test('accepts a token once, even from two simultaneous requests', async () => {
  const { context } = createSeededContext();
  const input = { token: await requestToken(context), password: NEW_PASSWORD };

  const results = await Promise.all([resetPassword(context, input), resetPassword(context, input)]);

  assert.equal(results.filter(Boolean).length, 1);
});

test("invalidates the user's other links", async () => {
  const { context } = createSeededContext();
  const earlierToken = await requestToken(context);

  await resetPassword(context, { token: await requestToken(context), password: NEW_PASSWORD });

  assert.equal(findPasswordTokenUser(context, earlierToken), null);
});

test('refuses the link of a user who was deactivated since', async () => {
  const { context, users } = createSeededContext();
  const token = await requestToken(context);

  deactivateUser(context.database, users.rep);

  assert.equal(findPasswordTokenUser(context, token), null);
});

for (const [description, lifetimeMs, sendLink] of [
  ['a reset link after one hour', HOUR, requestToken],
  ['an invitation after 7 days', 7 * DAY, (context, user) => sendInvitation(context, user, 'en')],
]) {
  test(`expires ${description}`, async () => {
    const { context, users } = createSeededContext();
    await sendLink(context, users.rep);
    const token = readLastToken(context);

    context.clock.advance(lifetimeMs - 1);
    const userBeforeExpiry = findPasswordTokenUser(context, token);
    context.clock.advance(1);

    assert.deepEqual([userBeforeExpiry, findPasswordTokenUser(context, token)], [users.rep, null]);
  });
}

test('does not store the token itself', async () => {
  const { context } = createSeededContext();

  const token = await requestToken(context);

  assert.equal(context.database.serialize().includes(token), false);
});

test("reports a refused invitation without logging the recipient's address", async (t) => {
  const { smtpUrl } = await startSmtpServer(t, {
    onRcptTo: ({ address }, _session, callback) => callback(new Error(`no mailbox ${address}`)),
  });
  const { logger, getLogText } = createRecordingLogger();
  const { context, users } = createSeededContext({ mailer: createMailer(smtpUrl), logger });

  await assert.rejects(sendInvitation(context, users.rep, 'en'), { code: 'mail_failed' });

  assert.match(getLogText(), /"responseCode":550/);
  assert.doesNotMatch(getLogText(), /example\.com/);
});
