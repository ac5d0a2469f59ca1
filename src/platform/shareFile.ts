import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { runSystemPrompt } from '@/lib/systemPrompt';

import { sanitizeFileName, type SharedFile } from './sharedFile';

/** Opens the share sheet. The file stays in the cache, because an Android app reads it after the sheet has closed. */
export async function shareFile({ fileName, mimeType, content }: SharedFile): Promise<void> {
  const file = new File(Paths.cache, sanitizeFileName(fileName));
  file.create({ overwrite: true });
  file.write(content);
  await runSystemPrompt(() => shareAsync(file.uri, { mimeType }));
}
