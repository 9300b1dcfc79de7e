const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', '__tests__/**', 'e2e/**'];
const DEV_IMPORTS = ['@/dev/*', '@/__tests__/*'];
const ENTRY_ONLY_IMPORTS = [...DEV_IMPORTS, '@/services/native/*'];
const PLATFORM_PACKAGES = ['react', 'react-*', '@react-native*', 'expo', 'expo-*', '@expo/*'];

function restrictImports(files, group) {
  const message = 'Imports use @/ and run one way: app, components, stores, lib.';
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ group: [...group, '../*'], message }] }],
    },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'dev/.cache/', 'server/', 'lib/api/generated/']),
  expoConfig,
  {
    // These rules parse every imported package; tsc reports the same faults.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-nested-ternary': 'error',
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'toReversed', 'toSpliced'].map((property) => ({
          property,
          message: 'Hermes does not implement it. Copy the array first.',
        })),
      ],
    },
  },
  { files: ['dev/index.tsx'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  restrictImports(['index.ts', 'services/native/**'], DEV_IMPORTS),
  restrictImports(['app-root.tsx', 'app/**', 'constants/**', 'services/*.ts'], ENTRY_ONLY_IMPORTS),
  restrictImports(['components/**'], [...ENTRY_ONLY_IMPORTS, '@/app/*']),
  restrictImports(['stores/**'], [...ENTRY_ONLY_IMPORTS, '@/app/*', '@/components/*']),
  restrictImports(
    ['lib/**'],
    [
      ...DEV_IMPORTS,
      ...PLATFORM_PACKAGES,
      '@/app/*',
      '@/components/*',
      '@/stores/*',
      '@/services/*',
    ],
  ),
]);
