import { createHash, randomInt } from 'node:crypto';

/** Omits 0, O, 1, I and L, which people confuse when they read a code aloud or type it. */
const READABLE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export function generateReadableCode(length: number): string {
  return Array.from({ length }, () => READABLE_ALPHABET.charAt(randomInt(READABLE_ALPHABET.length))).join('');
}

/** A deterministic document id for a composite key whose parts may contain any character. */
export function deriveDocumentId(...keyParts: string[]): string {
  return createHash('sha256').update(JSON.stringify(keyParts)).digest('hex').slice(0, 32);
}
