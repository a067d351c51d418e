const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** A feature may import only the features of an earlier level. */
const FEATURE_LEVELS = [
  ['photos', 'categories', 'cities', 'reports', 'notifications'],
  ['auth', 'vet-account', 'reminders', 'availability'],
  ['pets', 'articles', 'reviews'],
  ['vets', 'visit-summaries', 'record-sharing'],
  ['bookings', 'consultations'],
  ['home', 'profile', 'pet-detail', 'schedule', 'moderation', 'vet-bookings'],
  ['account'],
];

const TEST_FILES = ['**/*.test.*', 'dev/{in-memory-api,testing}/**', 'e2e/**'];

const layerZones = [
  { target: './src/ui', from: ['./src/core', './src/features'] },
  { target: './src/core', from: './src/features' },
  { target: './src', from: './app' },
  { target: ['./index.ts', './app', './src'], from: ['./dev', './e2e', './server'] },
];

const featureZones = FEATURE_LEVELS.flatMap((features, levelIndex) =>
  features.map((feature) => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [feature, ...FEATURE_LEVELS.slice(0, levelIndex).flat()],
    message: 'A feature may import only the features of an earlier level in FEATURE_LEVELS.',
  })),
);

const hermesRestrictions = [
  ...['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'DisplayNames', 'Segmenter', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  { property: 'toSorted' },
  { property: 'formatRange' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

const routerPushRestriction = {
  object: 'router',
  property: 'push',
  message: 'A double tap would open the screen twice. Use router.navigate.',
};

module.exports = defineConfig([
  globalIgnores([
    'server',
    '**/dist',
    '**/.expo',
    'playwright-report',
    'test-results',
    'src/core/api/schema.ts',
  ]),
  expoConfig,
  {
    linterOptions: { noInlineConfig: true },
    rules: { 'no-nested-ternary': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['index.ts', '{app,src}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...featureZones] }],
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Pass stand-ins in from dev/.' }],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'phosphor-react-native',
              allowTypeImports: true,
              message:
                'The package root adds 7 MB to the bundle. Import phosphor-react-native/src/icons/<Name>.',
            },
          ],
        },
      ],
      'no-restricted-properties': ['error', ...hermesRestrictions, routerPushRestriction],
    },
  },
  {
    files: ['{app,src/features}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\()/i]',
          message: 'Use a colour token from @/ui.',
        },
      ],
    },
  },
]);
