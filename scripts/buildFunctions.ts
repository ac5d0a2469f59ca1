import { build } from 'esbuild';

import { prepareFunctionsBuild } from './functionsBuild';
import { runScript } from './runScript';

runScript(async () => {
  await build(await prepareFunctionsBuild('functions/src/index.ts', 'build/functions'));
});
