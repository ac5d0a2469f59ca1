import { sanitizeFileName, type SharedFile } from './sharedFile';

/** Downloads the file. */
export function shareFile({ fileName, mimeType, content }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = sanitizeFileName(fileName);
  link.click();
  URL.revokeObjectURL(link.href);
  return Promise.resolve();
}
