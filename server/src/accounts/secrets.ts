import { hash, randomBytes, randomInt } from 'node:crypto';

import { SHARE_ID_ALPHABET, SHARE_ID_LENGTH } from '@waypurse/core/sharing/shareId';

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function generateCode(): string {
  return String(randomInt(1_000_000)).padStart(6, '0');
}

export function generateShareId(): string {
  return Array.from(
    { length: SHARE_ID_LENGTH },
    () => SHARE_ID_ALPHABET[randomInt(SHARE_ID_ALPHABET.length)],
  ).join('');
}

export function hashSecret(secret: string): string {
  return hash('sha256', secret, 'base64url');
}
