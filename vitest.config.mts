import path from 'node:path';

import { defineConfig } from 'vitest/config';

import tsconfig from './tsconfig.json' with { type: 'json' };

const alias = Object.fromEntries(
  Object.entries(tsconfig.compilerOptions.paths).map(([pattern, [target]]) => [
    pattern.replace('/*', ''),
    path.resolve(target.replace('/*', '')),
  ]),
);

export default defineConfig({
  resolve: { alias },
  test: {
    projects: [
      {
        extends: true,
        test: {
          name: 'release',
          include: ['test/release/*.test.ts'],
          testTimeout: 600_000,
          hookTimeout: 300_000,
        },
      },
      {
        extends: true,
        test: { name: 'unit', include: ['{domain,scripts}/**/*.test.ts'], testTimeout: 30_000 },
      },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['{functions/src,dev/functions,dev/seed,test/rules,test/server}/**/*.test.ts'],
          globalSetup: 'test/server/globalSetup.ts',
          silent: 'passed-only',
          // The emulator takes seconds to resolve each pair of colliding transactions.
          testTimeout: 120_000,
          hookTimeout: 120_000,
        },
      },
    ],
  },
});
