import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { signIn } from '../../src/services/sessions.js';
import { createTemporaryDirectory } from '../support/createTemporaryDirectory.js';
import { createTestContext, PASSWORD } from '../support/createTestContext.js';
import { createDatabaseFile, runUntilExit } from '../support/processes.js';

const ADMIN_ARGUMENTS = ['--email', 'ana@example.com', '--name', 'Ana Lúcia', '--role', 'admin'];

function runCreateUser(env, { extraArguments = [], input = `${PASSWORD}\n` } = {}) {
  const args = ['create-user', ...ADMIN_ARGUMENTS, ...extraArguments];
  return runUntilExit('cli.js', { args, env, input });
}

async function signInAsCreatedUser(databasePath) {
  const context = createTestContext({ databasePath });
  const { user } = await signIn(context, { email: 'ana@example.com', password: PASSWORD });
  context.database.close();
  return user;
}

for (const lineEnding of ['', '\n', '\r\n']) {
  test(`creates the first admin from a password that ends in ${JSON.stringify(lineEnding)}`, async (t) => {
    const databasePath = path.join(createTemporaryDirectory(t), 'data/soleira.db');

    await runCreateUser({ DATABASE_PATH: databasePath }, { input: PASSWORD + lineEnding });

    const { name, role } = await signInAsCreatedUser(databasePath);
    assert.deepEqual({ name, role }, { name: 'Ana Lúcia', role: 'admin' });
  });
}

test('adds a rep to an existing team despite case, accents and spaces', async (t) => {
  const { env, databasePath, users } = createDatabaseFile(t);

  await runCreateUser(env, { extraArguments: ['--role', 'rep', '--team', ' CÂMPINAS'] });

  assert.equal((await signInAsCreatedUser(databasePath)).teamId, users.rep.teamId);
});

for (const [description, options, expectedError] of [
  ['a short password', { input: 'short\n' }, /password: must have at least 8 characters/],
  ['an empty stdin', { input: '' }, /password: must have at least 8 characters/],
  ['an unknown role', { extraArguments: ['--role', 'boss'] }, /--role must be one of/],
  ['a rep without a team', { extraArguments: ['--role', 'rep'] }, /--team is required/],
  ['a malformed e-mail address', { extraArguments: ['--email', 'ana'] }, /email: invalid_email/],
  ['an e-mail address in use', { extraArguments: ['--email', 'REP@example.com'] }, /is in use/],
  ['an unquoted name', { extraArguments: ['--name', 'Ana', 'Lúcia'] }, /unexpected argument Lúcia/],
  ['an unknown option', { extraArguments: ['--phone', '1'] }, /Unknown option '--phone'/],
]) {
  test(`refuses ${description} with a message and no stack trace`, async (t) => {
    const { exitCode, stderr } = await runCreateUser(createDatabaseFile(t).env, options);

    assert.equal(exitCode, 1);
    assert.match(stderr, expectedError);
    assert.doesNotMatch(stderr, /^\s+at /m);
  });
}

test('lists the commands when given an unknown one', async () => {
  const { exitCode, stderr } = await runUntilExit('cli.js', { args: ['add-user'], env: {} });

  assert.equal(exitCode, 1);
  assert.match(stderr, /create-user --email/);
});
