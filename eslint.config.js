const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const SOURCE_DIRECTORY = './apps/mobile/src';
const FEATURES_DIRECTORY = `${SOURCE_DIRECTORY}/features`;

/** Highest layer first. A feature imports only from the layers after its own. */
const FEATURE_LAYERS = [
  ['more'],
  ['home', 'flight-mode', 'logbook', 'campus'],
  ['backup-file', 'cloud-backup', 'flight-deletion', 'flight-documents'],
  ['record-catalog'],
  ['agro', 'log-import', 'traffic'],
  ['weather', 'zones', 'checklists', 'risk'],
  ['drones', 'locations', 'glossary'],
  ['flights', 'settings', 'auth'],
];
const FEATURES = FEATURE_LAYERS.flat();
const SHARED_DIRECTORIES = ['components', 'export', 'i18n', 'navigation', 'platform', 'storage'];

const getFeaturePath = (feature) => `${FEATURES_DIRECTORY}/${feature}`;

const layerZones = FEATURE_LAYERS.flatMap((layer, layerIndex) =>
  layer.map((feature) => ({
    target: getFeaturePath(feature),
    from: FEATURES_DIRECTORY,
    except: [feature, ...FEATURE_LAYERS.slice(layerIndex + 1).flat()].map((name) => `./${name}`),
    message: 'A feature imports only from lower layers in FEATURE_LAYERS.',
  })),
);

const privateComponentZones = FEATURES.map((feature) => ({
  target: [
    `${SOURCE_DIRECTORY}/bootstrap`,
    ...FEATURES.filter((name) => name !== feature).map(getFeaturePath),
  ],
  from: `${getFeaturePath(feature)}/components`,
  message: "A feature's components directory is private.",
}));

const sharedCodeZone = {
  target: SHARED_DIRECTORIES.map((directory) => `${SOURCE_DIRECTORY}/${directory}`),
  from: FEATURES_DIRECTORY,
  message: 'Outside features/, only bootstrap/ and the entries import a feature.',
};

const HERMES_MESSAGE = 'Hermes does not implement this built-in.';
const ITERATOR_HELPERS = 'map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find';

const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...['WebAssembly', 'Iterator', 'Buffer'].map((name) => ({ name, message: HERMES_MESSAGE })),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      { property: 'toSorted' },
      { object: 'Object', property: 'groupBy' },
      { object: 'Map', property: 'groupBy' },
      { object: 'Array', property: 'fromAsync' },
      ...[
        'PluralRules',
        'RelativeTimeFormat',
        'ListFormat',
        'Locale',
        'DisplayNames',
        'Segmenter',
      ].map((property) => ({ object: 'Intl', property })),
    ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector: `MemberExpression[property.name=/^(${ITERATOR_HELPERS})$/][object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!='Object']`,
      message: 'Hermes does not implement iterator helpers. Spread the iterator into an array.',
    },
  ],
};

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', '**/__fixtures__/**'];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '.cache/', 'screenshots/', '**/expo-env.d.ts']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      'no-nested-ternary': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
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
    files: ['apps/mobile/index.ts', 'apps/mobile/src/**', 'packages/*/src/**'],
    ignores: TEST_FILES,
    rules: {
      ...hermesRules,
      'no-restricted-imports': ['error', { patterns: ['**/dev/**', '**/test/**', 'node:*'] }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...privateComponentZones, sharedCodeZone] },
      ],
    },
  },
  {
    files: ['apps/functions/src/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: ['**/dev/**', '**/test/**'] }] },
  },
  { files: ['**/*.js'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
]);
