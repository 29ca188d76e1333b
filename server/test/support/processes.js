import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { systemClock } from '../../src/clock.js';
import { createSession } from '../../src/services/sessions.js';
import { createTemporaryDirectory } from './createTemporaryDirectory.js';
import { createTestContext, seedTestData } from './createTestContext.js';

function spawnProgram(fileName, { args = [], env }) {
  const filePath = path.join(import.meta.dirname, '../../src', fileName);
  return spawn(process.execPath, [filePath, ...args], { env });
}

/** Runs `cli.js` or `main.js` until it exits. */
export async function runUntilExit(fileName, { input = '', ...options }) {
  const child = spawnProgram(fileName, options);
  child.stdin.end(input);
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ]);
  return { stdout, stderr, exitCode };
}

/** Starts `main.js` on a free loopback port, and kills it when the test `t` ends. */
export async function startServerProcess(t, env) {
  const child = spawnProgram('main.js', { env: { PORT: '0', ...env } });
  t.after(() => child.kill('SIGKILL'));
  const exitPromise = once(child, 'exit');
  const logLines = createInterface({ input: child.stdout })[Symbol.asyncIterator]();

  async function waitForLogEntry(message) {
    const { value: line, done } = await logLines.next();
    if (done) throw new Error(`server exited before "${message}": ${await text(child.stderr)}`);
    const entry = JSON.parse(line);
    return entry.msg === message ? entry : waitForLogEntry(message);
  }

  const { address, port } = await waitForLogEntry('listening');
  return {
    baseUrl: `http://${address}:${port}`,
    sendSignal: (signal) => child.kill(signal),
    waitForExitCode: async () => (await exitPromise)[0],
    waitForLogEntry,
  };
}

/** Writes a seeded database file, and returns its environment and a token of its rep. */
export function createDatabaseFile(t) {
  const directory = createTemporaryDirectory(t);
  const databasePath = path.join(directory, 'soleira.db');
  const context = createTestContext({ databasePath, clock: systemClock });
  const { users, catalog } = seedTestData(context);
  const { token } = createSession(context, users.rep);
  context.database.close();
  return { directory, databasePath, env: { DATABASE_PATH: databasePath }, users, catalog, token };
}
