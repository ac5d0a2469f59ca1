import { execFile } from 'node:child_process';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { EXPO_COMMAND, EXPO_ENV } from '@dev/stack/webApp';

/** As in a Gradle release build, debug information goes to a source map instead of into the bytecode. */
const FORMAT_OPTIONS = { hbc: '--source-maps', js: '--no-bytecode' };

/** Exports the production entry, and returns its Hermes bytecode, or its JavaScript. */
export async function exportPhoneBundle(platform: 'ios' | 'android', format: 'hbc' | 'js'): Promise<Buffer> {
  const outputDirectory = `build/${platform}`;
  const args = ['export', '--platform', platform, '--output-dir', outputDirectory];
  await promisify(execFile)(EXPO_COMMAND, [...args, FORMAT_OPTIONS[format]], {
    env: { ...process.env, ...EXPO_ENV, NODE_ENV: 'production' },
  });
  const bundleName = (await readdir(outputDirectory, { recursive: true })).find((name) =>
    name.endsWith(`.${format}`),
  );
  if (bundleName === undefined) throw new Error(`${outputDirectory} has no .${format} bundle.`);
  return readFile(path.join(outputDirectory, bundleName));
}
