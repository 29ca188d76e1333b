// The server is native ESM, so it is loaded by Node itself, outside Jest's module registry.
const requireNatively = process.getBuiltinModule('node:module').createRequire(__filename);

/** @param {string} modulePath Relative to the repository root. */
export function loadServerModule(modulePath) {
  return requireNatively(`../../${modulePath}`);
}
