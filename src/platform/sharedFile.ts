export interface SharedFile {
  /** Includes the extension. Any text is accepted, such as an event's title. */
  fileName: string;
  mimeType: string;
  /** Written as UTF-8. */
  content: string;
}

/** At four bytes per character, this stays below the file systems' limit of 255 bytes. */
const MAX_STEM_LENGTH = 60;

/** Keeps letters and digits, so that `fileName` cannot contain a path separator or a URL delimiter. */
export function sanitizeFileName(fileName: string): string {
  const [extension = ''] = /\.\w{1,8}$/.exec(fileName) ?? [];
  const words = fileName.slice(0, fileName.length - extension.length).match(/[\p{L}\p{M}\p{N}]+/gu);
  const stem = words?.join('-') ?? 'mimoza';
  return Array.from(stem).slice(0, MAX_STEM_LENGTH).join('') + extension;
}
