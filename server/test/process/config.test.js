import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { readConfig } from '../../src/config.js';

const MAIL_ENV = {
  PUBLIC_URL: 'https://vendas.example.com',
  SMTP_URL: 'smtp://user:secret@smtp.example.com:587',
  MAIL_FROM: 'Soleira <soleira@example.com>',
};

test('listens on loopback and trusts only a local proxy by default', () => {
  const { host, port, trustedProxies } = readConfig({ HOST: '', PORT: '' });

  assert.deepEqual([host, port, trustedProxies], ['127.0.0.1', 3000, ['loopback']]);
});

test('keeps the default database in server/data, whatever the working directory', () => {
  const { databasePath } = readConfig({ INIT_CWD: path.resolve('/srv') });

  assert.equal(databasePath, path.join(import.meta.dirname, '../../data/soleira.db'));
});

test('resolves a relative DATABASE_PATH against the directory where npm was run', () => {
  const { databasePath } = readConfig({ INIT_CWD: path.resolve('/srv'), DATABASE_PATH: 'live.db' });

  assert.equal(databasePath, path.resolve('/srv/live.db'));
});

test('removes the trailing slash of PUBLIC_URL', () => {
  const { publicUrl } = readConfig({ PUBLIC_URL: 'https://vendas.example.com/' });

  assert.equal(publicUrl, 'https://vendas.example.com');
});

test('requires TLS from a remote SMTP server', () => {
  assert.equal(readConfig(MAIL_ENV).smtpUrl, `${MAIL_ENV.SMTP_URL}?requireTLS=true`);
});

for (const [name, value] of [
  ['PORT', 'http'],
  ['PORT', '70000'],
  ['PUBLIC_URL', ''],
  ['PUBLIC_URL', 'vendas.example.com'],
  ['PUBLIC_URL', 'http://vendas.example.com'],
  ['PUBLIC_URL', 'https://example.com/soleira'],
  ['SMTP_URL', 'smtp.example.com:587'],
  ['MAIL_FROM', ''],
  ['MAIL_FROM', 'Soleira'],
]) {
  test(`refuses ${name}="${value}" and names the setting`, () => {
    const expectedError = { message: new RegExp(`^${name} `) };

    assert.throws(() => readConfig({ ...MAIL_ENV, [name]: value }), expectedError);
  });
}

test('omits the SMTP password from the error for a malformed SMTP_URL', () => {
  const env = { ...MAIL_ENV, SMTP_URL: 'https://user:secret@smtp.example.com' };

  assert.throws(
    () => readConfig(env),
    (error) => !error.message.includes('secret'),
  );
});
