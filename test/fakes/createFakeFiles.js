const CACHE_ROOT = 'file:///cache/';

/** An in-memory file system. Contents are keyed by absolute URI, so a stale URI finds nothing. */
export function createFakeFiles({ root = 'file:///documents/' } = {}) {
  const contents = new Map();

  const getUri = (relativePath) => root + relativePath;
  const getDirectoryUri = (relativePath) => getUri(relativePath).replace(/\/?$/, '/');
  const listUris = (prefix = '') => [...contents.keys()].filter((uri) => uri.startsWith(prefix));
  const deleteFiles = (prefix) => listUris(prefix).forEach((uri) => contents.delete(uri));

  function readFile(uri) {
    if (!contents.has(uri)) throw new Error(`File ${uri} does not exist`);
    return contents.get(uri);
  }

  function renameFile(sourceUri, targetUri) {
    const content = readFile(sourceUri);
    contents.delete(sourceUri);
    contents.set(targetUri, content);
  }

  return {
    getUri,
    hasFile: async (relativePath) => contents.has(getUri(relativePath)),
    moveFile: async (sourceUri, relativePath) => renameFile(sourceUri, getUri(relativePath)),
    async listDirectory(relativePath) {
      const prefix = getDirectoryUri(relativePath);
      return [...new Set(listUris(prefix).map((uri) => uri.slice(prefix.length).split('/')[0]))];
    },
    deleteDirectory: async (relativePath) => deleteFiles(getDirectoryUri(relativePath)),
    clearCache: async () => deleteFiles(CACHE_ROOT),

    listUris,
    readFile,
    writeCacheFile(name, content) {
      contents.set(CACHE_ROOT + name, content);
      return CACHE_ROOT + name;
    },
    /** Moves the document directory, as an iOS app update does. `newRoot` ends with a slash. */
    setRoot(newRoot) {
      listUris(root).forEach((uri) => renameFile(uri, newRoot + uri.slice(root.length)));
      root = newRoot;
    },
  };
}
