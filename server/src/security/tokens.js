import { createHash, createHmac, randomBytes, randomInt } from 'node:crypto';

/** Returns `prefix` followed by 256 random bits. */
export function generateToken(prefix) {
  return `${prefix}_${randomBytes(32).toString('base64url')}`;
}

/** Returns `digitCount` (at most 14) random digits, leading zeros included. */
export function generateDigits(digitCount) {
  return String(randomInt(10 ** digitCount)).padStart(digitCount, '0');
}

/** Returns the digest under which a token from `generateToken` is stored. */
export function hashToken(token) {
  return createHash('sha256').update(token).digest();
}

/** Returns a keyed digest of a low-entropy `value`, which a plain hash would not protect. */
export function hashWithSecret(secretKey, value) {
  return createHmac('sha256', secretKey).update(value).digest();
}
