const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const simpleImportSort = require('eslint-plugin-simple-import-sort');

const NON_PRODUCTION_CODE = {
  regex: '^(@test|(\\.\\.?/)+(dev|test|bench))(/|$)',
  message: 'Production code imports nothing from dev/, test/ or bench/.',
};
const ANDROID_ADAPTERS = {
  regex: '(^|/)android(/|$)',
  message: 'Only index.ts imports src/device/android/.',
};
const DEVICE_LIBRARIES = {
  regex:
    '^(expo-(location|task-manager|contacts|mail-composer|notifications|sqlite|network)|react-native-maps)(/|$)|modules/sotto-device',
  message: 'Only src/device/android/ imports the local module and the device libraries.',
};
const REACT_AND_NATIVE_MODULES = {
  regex: '^(@?react|@?expo|nativewind|@tanstack|@gorhom|@shopify|drizzle-orm/expo-sqlite)',
  message: 'This layer runs without the UI: it imports no React and no native module.',
};
const UI_LAYERS = {
  regex: '^(@/|(\\.\\./)+)(App|navigation|screens|components|hooks|contexts|constants)',
  message: 'This layer runs without the UI: it imports no screen, component or hook.',
};
const SERVICES = {
  regex: '^(@/|(\\.\\./)+)services',
  message: 'Services import this layer, not the reverse.',
};
const STORAGE = {
  regex: '^(@/|(\\.\\./)+)storage',
  message: 'Only services and entry points import storage.',
};
const DEVICE_INTERFACES = {
  regex: '^(@/|(\\.\\./)+)device/',
  message: 'The domain imports nothing else from the app.',
};
const ZOD_ROOT = {
  name: 'zod',
  message: 'Import zod/v3. The root entry adds 0.5 MB of bytecode, including every locale.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: [ZOD_ROOT], patterns: [NON_PRODUCTION_CODE, ...patterns] },
      ],
    },
  };
}

const PLATFORM_CODE = [ANDROID_ADAPTERS, DEVICE_LIBRARIES];
const PLATFORM_AND_UI_CODE = [...PLATFORM_CODE, REACT_AND_NATIVE_MODULES, UI_LAYERS];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'test-results', 'src/storage/migrations']),
  expoConfig,
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: {
      'simple-import-sort/imports': 'error',
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value="web"]', message: 'Production code has no web branch.' },
      ],
    },
  },
  restrictImports(['index.ts'], [DEVICE_LIBRARIES]),
  restrictImports(['src/**'], [...PLATFORM_CODE, STORAGE]),
  restrictImports(['src/services/**'], PLATFORM_AND_UI_CODE),
  restrictImports(['src/storage/**', 'src/device/*.ts'], [...PLATFORM_AND_UI_CODE, SERVICES]),
  restrictImports(['src/device/android/**'], [SERVICES]),
  restrictImports(
    ['src/domain/**'],
    [...PLATFORM_AND_UI_CODE, SERVICES, STORAGE, DEVICE_INTERFACES],
  ),
  {
    files: ['src/domain/**', 'src/services/**', 'src/storage/**'],
    ignores: ['**/*.test.*'],
    rules: { 'no-restricted-globals': ['error', '__DEV__', 'Date', 'setTimeout', 'setInterval'] },
  },
]);
