import { Directory, File, Paths } from 'expo-file-system';

// expo-print writes here. Signatures are captured in memory and leave no file.
const PRINT_CACHE_DIRECTORY = 'Print';

export function deleteIfPresent(fileOrDirectory) {
  if (fileOrDirectory.exists) fileOrDirectory.delete();
}

/** Paths are relative to the document directory, whose location changes on each iOS update. */
export const files = {
  hasFile: async (relativePath) => new File(Paths.document, relativePath).exists,
  getUri: (relativePath) => new File(Paths.document, relativePath).uri,

  async moveFile(sourceUri, relativePath) {
    const target = new File(Paths.document, relativePath);
    target.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).move(target, { overwrite: true });
  },

  async listDirectory(relativePath) {
    const directory = new Directory(Paths.document, relativePath);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  deleteDirectory: async (relativePath) =>
    deleteIfPresent(new Directory(Paths.document, relativePath)),
  clearCache: async () => deleteIfPresent(new Directory(Paths.cache, PRINT_CACHE_DIRECTORY)),
};
