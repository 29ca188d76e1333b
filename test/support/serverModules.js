import path from 'node:path';

// The server is native ESM, so it is loaded by Node itself, outside Jest's module registry.
const { createRequire } = process.getBuiltinModule('node:module');
const requireFromServer = createRequire(path.join(__dirname, '../../server/package.json'));

/** @param {string} modulePath Relative to the repository root. */
export function loadServerModule(modulePath) {
  return requireFromServer(`../${modulePath}`);
}

export function loadServerPackage(packageName) {
  return requireFromServer(packageName);
}
