import { digestStringAsync, getRandomValues } from 'expo-crypto';

import { crypto } from '@services/device/crypto';

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digestStringAsync: jest.fn(),
  getRandomValues: jest.fn(),
}));

test('formats each random byte as two hexadecimal digits', () => {
  getRandomValues.mockImplementation((bytes) => Object.assign(bytes, [0, 10, 255]));

  expect(crypto.createRandomHex(3)).toBe('000aff');
});

test('hashes text with SHA-256', async () => {
  await crypto.hashSha256('vigência');

  expect(digestStringAsync).toHaveBeenCalledWith('SHA-256', 'vigência');
});
