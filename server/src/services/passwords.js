import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

const KEY_BYTES = 32;
const SCRYPT_OPTIONS = { N: 2 ** 14, r: 8, p: 5 };

export const PASSWORD_LENGTH = { min: 8, max: 200 };

/** Returns an error code, or null for an acceptable password. */
export function checkNewPassword(password) {
  if (typeof password !== 'string' || password.length < PASSWORD_LENGTH.min) {
    return 'password_too_short';
  }
  return password.length > PASSWORD_LENGTH.max ? 'password_too_long' : null;
}

function deriveKey(password, salt, options) {
  return promisify(scrypt)(password.normalize('NFC'), salt, KEY_BYTES, options);
}

/** Returns `scrypt$N$r$p$salt$key`. A hash carries its own cost, so the cost can change. */
export async function hashPassword(password, options = SCRYPT_OPTIONS) {
  const salt = randomBytes(16).toString('hex');
  const key = await deriveKey(password, salt, options);
  return ['scrypt', options.N, options.r, options.p, salt, key.toString('hex')].join('$');
}

export async function verifyPassword(password, passwordHash) {
  if (!passwordHash) {
    // Equal work for an unknown account keeps the response time from revealing which accounts exist.
    await hashPassword(password);
    return false;
  }
  const [, N, r, p, salt, expectedKey] = passwordHash.split('$');
  const key = await deriveKey(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
  return timingSafeEqual(key, Buffer.from(expectedKey, 'hex'));
}
