import { readdirSync } from 'node:fs';

import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**', '{playwright,vitest}.config.*'];

const DEV_IMPORTS = {
  regex: '^@(dev|test)/|/dev/',
  message: 'Production code must not import dev/ or test/.',
};
const APP_IMPORTS = { regex: '^@/|^(react|expo)', message: 'Only src/ may import app code, React or Expo.' };
const SERVER_IMPORTS = {
  regex: '^@server/|^firebase-|^node:',
  message: 'Only functions/ may import server code.',
};
const FIREBASE_IMPORTS = {
  regex: '^firebase/',
  allowTypeImports: true,
  message: 'Use the Backend interface in src/lib/backend.',
};
const FEATURE_IMPORTS = {
  regex: '^@(server)?/(features|navigation)/',
  message: 'Shared layers must not import a feature.',
};
const FEATURE_INTERNALS = {
  regex: '^@(server)?/features/\\w+/|^@/navigation/|^\\.\\./\\.\\./',
  message: 'Import another feature through its index.ts.',
};
const ICON_INDEX = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>; the index adds 2.4 MB.',
};
const APP_RESTRICTIONS = [DEV_IMPORTS, SERVER_IMPORTS, ICON_INDEX];

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

const serverFeatureZones = readdirSync('functions/src/features').map((name) => ({
  target: `functions/src/features/!(${name})/**/*`,
  from: `functions/src/features/${name}`,
  except: ['./index.ts'],
}));

export default defineConfig(
  globalIgnores(['build', 'screenshots', 'test-results', '**/.expo']),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: 'tsconfig.json' } },
      'import/ignore': ['node_modules'],
    },
    rules: {
      'no-empty': 'error',
      // tsc reports these, much faster.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: 'tsconfig.source.json' } },
    rules: {
      ...Object.assign({}, ...tseslint.configs.recommendedTypeChecked.map(({ rules }) => rules)),
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-deprecated': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: serverFeatureZones }],
    },
  },
  restrictImports(['domain/**'], [DEV_IMPORTS, APP_IMPORTS, SERVER_IMPORTS, FIREBASE_IMPORTS]),
  restrictImports(['index.ts', 'src/**'], [...APP_RESTRICTIONS, FIREBASE_IMPORTS]),
  restrictImports(['src/features/**'], [...APP_RESTRICTIONS, FIREBASE_IMPORTS, FEATURE_INTERNALS]),
  restrictImports(
    ['src/{components,constants,hooks,i18n,lib,platform}/**'],
    [...APP_RESTRICTIONS, FIREBASE_IMPORTS, FEATURE_IMPORTS],
  ),
  restrictImports(['src/lib/backend/**'], [...APP_RESTRICTIONS, FEATURE_IMPORTS]),
  restrictImports(['functions/src/**'], [DEV_IMPORTS, APP_IMPORTS]),
  restrictImports(['functions/src/lib/**'], [DEV_IMPORTS, APP_IMPORTS, FEATURE_IMPORTS]),
  {
    files: ['functions/src/features/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        ...['where', 'orderBy'].map((property) => ({
          property,
          message: 'Declare a QuerySpec in domain/<area>/queries.ts, so that its index is checked.',
        })),
      ],
    },
  },
  {
    files: TEST_FILES.map((pattern) => [pattern, '**/*.{ts,tsx}']),
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
