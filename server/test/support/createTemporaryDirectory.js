import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Returns a new directory that is removed when the test `t` ends. */
export function createTemporaryDirectory(t) {
  const directory = mkdtempSync(path.join(tmpdir(), 'soleira-'));
  t.after(() => rmSync(directory, { recursive: true }));
  return directory;
}
