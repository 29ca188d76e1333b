import assert from 'node:assert/strict';
import { test } from 'node:test';
import pino from 'pino';
import { findUserByEmail } from '../../src/repositories/users.js';
import { findPasswordTokenUser } from '../../src/services/passwordReset.js';
import { readMailLink } from '../support/readMailLink.js';
import { openBackOffice } from './browser.js';

const INVITEE = {
  name: 'Bruna Dias',
  email: 'bruna@example.com',
  role: 'rep',
  teamName: 'Campinas',
};

function findLinkUser(context) {
  const link = readMailLink(context.mailer.messages.at(-1));
  return findPasswordTokenUser(context, link.searchParams.get('token'));
}

test("mails a link that sets the invited user's password", async () => {
  const { browser, context } = await openBackOffice();

  const page = await browser.submit('/admin/users/invite', INVITEE);

  assert.equal(page.getText('.banner'), 'Invitation sent to bruna@example.com.');
  assert.equal(findLinkUser(context).email, INVITEE.email);
});

test('writes the invitation in the chosen language', async () => {
  const { browser, context } = await openBackOffice({ language: 'en' });

  await browser.submit('/admin/users/invite', { ...INVITEE, mailLanguage: 'pt-BR' });

  assert.match(context.mailer.messages[0].subject, /convite/);
});

test('matches an existing team despite case and accents', async () => {
  const { browser, context, users } = await openBackOffice();

  await browser.submit('/admin/users/invite', { ...INVITEE, teamName: 'câmpinas' });

  assert.equal(findUserByEmail(context.database, INVITEE.email).teamId, users.rep.teamId);
});

test('collapses repeated spaces in the names of a user and a new team', async () => {
  const { browser } = await openBackOffice();
  const fields = { ...INVITEE, name: 'Bruna  Dias', teamName: 'São  Paulo' };

  const page = await browser.submit('/admin/users/invite', fields);

  assert.deepEqual(['name', 'teamName'].map(page.getValue), ['Bruna Dias', 'São Paulo']);
});

test('keeps what was typed when a rep has no team', async () => {
  const { browser } = await openBackOffice();

  const page = await browser.submit('/admin/users/invite', { ...INVITEE, teamName: '' });

  assert.equal(page.getFieldError('teamName'), 'Fill in this field.');
  assert.equal(page.getValue('name'), INVITEE.name);
});

test('reports a failed mail and offers to resend it', async () => {
  const mailer = { sendMail: () => Promise.reject(new Error('connection refused')) };
  const { browser } = await openBackOffice({ mailer, logger: pino({ level: 'silent' }) });

  const page = await browser.submit('/admin/users/invite', INVITEE);

  assert.match(page.getText('[role=alert]'), /invitation could not be mailed/);
  assert.match(page.getText('.page-header'), /Resend invitation/);
});

test('resends a pending invitation', async () => {
  const { browser, context } = await openBackOffice();
  const { url } = await browser.submit('/admin/users/invite', INVITEE);

  await browser.submit(`${url}/invitation`);

  assert.equal(context.mailer.messages.length, 2);
});

test('sends no invitation to a user who has a password', async () => {
  const { browser, context, users } = await openBackOffice();

  await browser.submit(`/admin/users/${users.rep.id}/invitation`);

  assert.deepEqual(context.mailer.messages, []);
});

test('revokes the link when the e-mail is corrected', async () => {
  const { browser, context } = await openBackOffice();
  const userPage = await browser.submit('/admin/users/invite', INVITEE);

  await browser.submitEditForm(userPage, { email: 'bruna.dias@example.com' });

  assert.equal(findLinkUser(context), null);
});

test('asks for a new invitation when the e-mail is corrected', async () => {
  const { browser } = await openBackOffice();
  const userPage = await browser.submit('/admin/users/invite', INVITEE);

  const page = await browser.submitEditForm(userPage, { email: 'bruna.dias@example.com' });

  assert.match(page.getText('.banner'), /resend it to the new address/);
});

test('does not restore the link when a user is reactivated', async () => {
  const { browser, context } = await openBackOffice();
  const { url } = await browser.submit('/admin/users/invite', INVITEE);
  await browser.submit(`${url}/deactivate`);

  await browser.submit(`${url}/reactivate`);

  assert.equal(findLinkUser(context), null);
});

test("invites a new user with another user's former e-mail", async () => {
  const { browser, context, users } = await openBackOffice();
  const userPage = await browser.open(`/admin/users/${users.rep.id}`);
  await browser.submitEditForm(userPage, { email: 'renata@example.com' });

  await browser.submit('/admin/users/invite', { ...INVITEE, email: users.rep.email });

  assert.equal(findLinkUser(context).name, INVITEE.name);
});
