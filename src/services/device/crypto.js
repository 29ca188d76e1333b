import * as Crypto from 'expo-crypto';

const formatHexByte = (byte) => byte.toString(16).padStart(2, '0');

export const crypto = {
  createUuid: () => Crypto.randomUUID(),
  // Not getRandomBytes, which falls back to Math.random under a remote debugger.
  createRandomHex: (byteCount) =>
    Array.from(Crypto.getRandomValues(new Uint8Array(byteCount)), formatHexByte).join(''),
  hashSha256: (text) => Crypto.digestStringAsync(Crypto.CryptoDigestAlgorithm.SHA256, text),
};
