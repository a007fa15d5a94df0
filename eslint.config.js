const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const simpleImportSort = require('eslint-plugin-simple-import-sort');

const PRODUCTION_FILES = ['index.ts', 'modules/*/*.ts', 'src/**/*.{ts,tsx}'];
const UI_FILES = [
  'src/*.{ts,tsx}',
  'src/{components,constants,contexts,hooks,navigation,screens}/**',
];
const PLATFORM_INDEPENDENT_FILES = ['src/{domain,services,storage}/**', 'src/device/*.ts'];
const TEST_FILES = ['**/*.test.*'];

/** Lets `target` import only `layers` from src/. */
function allowLayers(target, layers) {
  return { target, from: 'src', except: layers, message: `Allowed layers: ${layers.join(', ')}.` };
}

/** In each entry, the files of `target` must not import those of `from`. */
const RESTRICTED_PATHS = [
  allowLayers('src/domain', ['domain']),
  allowLayers('src/device/*.ts', ['domain', 'device']),
  allowLayers('src/storage', ['domain', 'device', 'storage']),
  allowLayers('src/services', ['domain', 'device', 'storage', 'services']),
  { target: UI_FILES, from: 'src/storage', message: 'The UI reaches storage through services.' },
  {
    target: ['src/components', 'src/navigation', 'src/screens'],
    from: 'src/contexts/ServicesContext.ts',
    message: 'Only hooks call services.',
  },
  {
    target: ['src/components', 'src/hooks'],
    from: 'src/screens',
    message: 'Screens import components and hooks, not the reverse.',
  },
  {
    target: 'src/device/android',
    from: 'src/services',
    message: 'Services import the device, not the reverse.',
  },
  {
    target: [...UI_FILES, ...PLATFORM_INDEPENDENT_FILES, '{bench,dev}/**'],
    from: ['src/device/android', 'modules'],
    message: 'Only index.ts imports src/device/android/, and only that imports modules/.',
  },
  { target: 'index.ts', from: 'modules', message: 'Only src/device/android/ imports modules/.' },
  {
    target: PRODUCTION_FILES,
    from: ['bench', 'dev', 'scripts', 'test'],
    message: 'Production code imports no development code.',
  },
];

const DEVICE_PACKAGES = {
  regex:
    '^(expo-(location|task-manager|contacts|mail-composer|notifications|sqlite|network)|react-native-maps)(/|$)',
  message: 'Only src/device/android/ imports the device libraries.',
};
const SQLITE_DRIVER = {
  regex: '^drizzle-orm/expo-sqlite',
  message: 'Only index.ts and src/device/android/ import the SQLite driver.',
};
const REACT_AND_NATIVE_PACKAGES = {
  regex: '^(@?react|@?expo|nativewind|@gorhom|@hookform|@shopify|@tanstack)',
  message: 'This layer runs without the UI: it imports no React and no native module.',
};
const ZOD_ROOT = {
  regex: '^zod$',
  message: 'Import zod/v3. The root entry adds 0.5 MB of bytecode, including every locale.',
};

/** For a file that several calls match, the last call applies. */
function restrictPackages(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [ZOD_ROOT, ...patterns] }] },
  };
}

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
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: RESTRICTED_PATHS }],
    },
  },
  restrictPackages(['src/**', 'modules/*/*.ts'], [DEVICE_PACKAGES, SQLITE_DRIVER]),
  restrictPackages(['index.ts', 'dev/**'], [DEVICE_PACKAGES]),
  restrictPackages(['src/device/android/**'], []),
  restrictPackages(PLATFORM_INDEPENDENT_FILES, [REACT_AND_NATIVE_PACKAGES, SQLITE_DRIVER]),
  {
    files: PRODUCTION_FILES,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value="web"], Property[key.name="web"]',
          message: 'Production code has no web branch.',
        },
      ],
    },
  },
  {
    files: ['src/**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Program', message: 'Production code has no web variant of a file.' },
      ],
    },
  },
  {
    // These layers get the time from `SystemInfo` and schedule work with the alarm.
    files: PLATFORM_INDEPENDENT_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        '__DEV__',
        'Date',
        'globalThis',
        'performance',
        'setInterval',
        'setTimeout',
      ],
    },
  },
]);
