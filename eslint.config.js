const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.e2e.ts', 'test/**'];

/** The layers under src/, top first. A layer may import only its own directories and those of later layers. */
const LAYERS = [['navigation'], ['features'], ['commands'], ['ui', 'i18n', 'database', 'services'], ['domain']];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map((directory) => `./src/${directory}`),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map((directory) => `./src/${directory}`),
  message: 'Imports run one way: navigation > features > commands > ui, i18n, database, services > domain.',
}));
const deviceZones = [
  {
    target: [...LAYERS.flat().map((directory) => `./src/${directory}`), './src/App.tsx'],
    from: './src/device',
    message: 'Reach the phone through useServices().',
  },
  { target: './src/device', from: ['./src/navigation', './src/features', './src/commands'] },
];
const devZone = { target: ['./src', './test', './index.tsx'], from: './dev', message: 'dev/ is not shipped.' };
const testZone = { target: ['./src', './index.tsx'], from: './test', message: 'test/ is not shipped.' };

const ICON_IMPORT = {
  name: 'lucide-react-native',
  message: 'Import lucide-react-native/icons/<name>. The root import adds 2 MB to the bundle.',
  allowTypeImports: true,
};
const DEVICE_IMPORTS = {
  regex:
    '^(@expo/ui|burnt|expo-(file-system|haptics|localization|notifications|sharing|splash-screen|sqlite|system-ui))',
  message: 'Only src/device imports this package. Reach it through useServices().',
  allowTypeImports: true,
};
const IMPURE_IMPORTS = {
  regex: '^(react|expo|@expo|@react|drizzle-orm)',
  message: 'src/domain has no React, Expo or SQL.',
};

const HERMES_MESSAGE = 'Hermes does not implement it.';
const HERMES_GAPS = [
  ...['toSorted', 'toReversed'].map((property) => ({ property, message: HERMES_MESSAGE })),
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'Locale', 'DisplayNames'].map((property) => ({
    object: 'Intl',
    property,
    message: HERMES_MESSAGE,
  })),
];

function restrictImports(...patterns) {
  return { '@typescript-eslint/no-restricted-imports': ['error', { paths: [ICON_IMPORT], patterns }] };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'coverage', 'src/database/migrations']),
  expoConfig,
  {
    // These rules parse every imported package, and the type check already reports what they find.
    rules: {
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: [devZone] }],
      'no-nested-ternary': 'error',
      eqeqeq: 'error',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      ...restrictImports(),
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.tsx'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...deviceZones, devZone, testZone] }],
      'no-restricted-properties': ['error', ...HERMES_GAPS],
    },
  },
  { files: ['src/**/*.{ts,tsx}'], ignores: [...TEST_FILES, 'src/device/**'], rules: restrictImports(DEVICE_IMPORTS) },
  { files: ['src/domain/**/*.ts'], ignores: TEST_FILES, rules: restrictImports(DEVICE_IMPORTS, IMPURE_IMPORTS) },
  {
    // These files choose at run time which modules to load.
    files: ['dev/index.tsx', 'bench/browser-app/index.ts', 'e2e/captureScreenshots.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
