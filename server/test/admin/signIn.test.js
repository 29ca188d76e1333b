import assert from 'node:assert/strict';
import { test } from 'node:test';
import supertest from 'supertest';
import { createSession } from '../../src/services/sessions.js';
import { PASSWORD } from '../support/createTestContext.js';
import { createBackOffice, openBackOffice, signInAs } from './browser.js';

function countSessions({ database }) {
  return database.prepare('SELECT count(*) FROM sessions').pluck().get();
}

test('leads a visitor from the root path to the sign-in page', async () => {
  const { browser } = createBackOffice();

  const page = await browser.open('/');

  assert.equal(page.url, '/admin/sign-in');
});

test('opens the overview after an admin signs in', async () => {
  const { browser, users } = createBackOffice();

  const page = await signInAs(browser, users.admin);

  assert.equal(page.getText('h1'), 'Overview');
});

test('returns to the requested page after sign-in', async () => {
  const { browser, users } = createBackOffice();
  const { url } = await browser.open('/admin/sales?status=approved');

  const page = await browser.submit(url, { email: users.admin.email, password: PASSWORD });

  assert.equal(page.url, '/admin/sales?status=approved');
});

test('ignores a return address outside the back office', async () => {
  const { browser } = await openBackOffice();

  const response = await browser.agent.get('/admin/sign-in?returnTo=//example.com/admin/');

  assert.equal(response.headers.location, '/admin');
});

test('keeps the e-mail after a wrong password', async () => {
  const { browser, users } = createBackOffice();

  const page = await signInAs(browser, users.admin, 'wrong password');

  assert.equal(page.getText('[role=alert]'), 'E-mail or password is incorrect.');
  assert.equal(page.getValue('email'), users.admin.email);
});

for (const role of ['rep', 'supervisor']) {
  test(`creates no session for a ${role}`, async () => {
    const { browser, context, users } = createBackOffice();

    const page = await signInAs(browser, users[role]);

    assert.match(page.getText('[role=alert]'), /Only administrators/);
    assert.equal(countSessions(context), 0);
  });

  test(`refuses a ${role}'s API token as a session cookie`, async () => {
    const { app, context, users } = createBackOffice();
    const { token } = createSession(context, users[role]);

    const response = await supertest(app).get('/admin').set('Cookie', `soleira_session=${token}`);

    assert.equal(response.headers.location, '/admin/sign-in');
  });
}

test("counts the API's failed sign-ins towards the rate limit", async () => {
  const { app, browser, users } = createBackOffice();
  for (let attempt = 0; attempt < 10; attempt += 1) {
    await supertest(app).post('/auth/login').send({ email: users.admin.email, password: 'wrong' });
  }

  const page = await signInAs(browser, users.admin);

  assert.equal(page.status, 429);
  assert.match(page.getText('[role=alert]'), /Too many attempts/);
});

test('counts a repeated e-mail field towards the rate limit of that e-mail', async () => {
  const { browser, users } = createBackOffice();
  for (let attempt = 0; attempt < 10; attempt += 1) {
    await signInAs(browser, { email: ['', users.admin.email] }, 'wrong');
  }

  const page = await signInAs(browser, users.admin);

  assert.equal(page.status, 429);
});

test('sets an HttpOnly SameSite session cookie that works on plain HTTP', async () => {
  const { browser, users } = createBackOffice();
  await browser.open('/admin/sign-in');
  const fields = { csrfToken: browser.csrfToken, email: users.admin.email, password: PASSWORD };

  const { headers } = await browser.agent.post('/admin/sign-in').type('form').send(fields);

  assert.match(headers['set-cookie'][0], /^soleira_session=\S+; Path=\/; HttpOnly; SameSite=Lax$/);
});

test('marks cookies Secure when the public URL is HTTPS', async () => {
  const { browser } = createBackOffice({ config: { publicUrl: 'https://soleira.example.com' } });

  const { headers } = await browser.open('/admin/sign-in');

  assert.match(headers['set-cookie'][0], /; Secure/);
});

test('revokes the session on sign-out', async () => {
  const { browser, context } = await openBackOffice();

  const page = await browser.submit('/admin/sign-out');

  assert.equal(page.url, '/admin/sign-in');
  assert.equal(countSessions(context), 0);
});

test('links to a page that requests a password reset', async () => {
  const { browser } = createBackOffice();
  const { $ } = await browser.open('/admin/sign-in');

  const page = await browser.open($('a:contains("Forgot your password?")').attr('href'));

  assert.equal(page.status, 200);
});
