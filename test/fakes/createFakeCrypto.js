import { createHash, randomBytes, randomUUID } from 'node:crypto';

export function createFakeCrypto() {
  return {
    createUuid: () => randomUUID(),
    createRandomHex: (byteCount) => randomBytes(byteCount).toString('hex'),
    hashSha256: async (text) => createHash('sha256').update(text).digest('hex'),
  };
}
