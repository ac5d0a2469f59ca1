import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { BuildOptions } from 'esbuild';

import functionsManifest from '../functions/package.json';

/** Writes the manifest that makes `outputDirectory` deployable, and returns the options that bundle into it. */
export async function prepareFunctionsBuild(
  entryPoint: string,
  outputDirectory: string,
): Promise<BuildOptions> {
  const manifest = { private: true, main: 'index.js', dependencies: functionsManifest.dependencies };
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));
  return {
    entryPoints: [entryPoint],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    format: 'cjs',
    platform: 'node',
    target: 'node20',
    packages: 'external',
    logLevel: 'warning',
  };
}
