import { z } from 'zod';

export const RECOVERY_TOKEN_BYTE_COUNT = 32;

const MAX_TOKEN_LENGTH = 128;
const RECOVERY_PATH_PATTERN = new RegExp(`^/?recover/?(?:\\?[^#]*)?#(\\w{1,${MAX_TOKEN_LENGTH}})`);

/** Accepts a truncated token, so that its owner learns that the link does not work. */
export const recoveryTokenSchema = z.string().min(1).max(MAX_TOKEN_LENGTH);

/** The token is in the fragment, which reaches no server log and no `Referer` header. */
export function buildRecoveryLink(linkOrigin: string, token: string): string {
  return `${linkOrigin}/recover#${token}`;
}

/** Returns the token of a web or app-scheme recovery link, and `null` for any other `url`. */
export function parseRecoveryLink(linkOrigin: string, url: string): string | null {
  const prefix = [`${linkOrigin}/`, 'mimoza://', 'app://'].find((candidate) => url.startsWith(candidate));
  return prefix === undefined ? null : (RECOVERY_PATH_PATTERN.exec(url.slice(prefix.length))?.[1] ?? null);
}
