const { readdirSync } = require('node:fs');
const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

// The folders of src/, from the top down. Each may import only those after it, so no two import each other.
const GATHERING_SCREENS = ['shell', 'home', 'settings', 'staff', 'crew', 'moderation', 'auth', 'privacy'];
const FEATURES = [
  'vitals',
  'symptoms',
  'ambulance',
  'toilets',
  'care',
  'pregnancy',
  'baby',
  'reminders',
  'drugs',
  'records',
  'documents',
  'inbox',
  'accounts',
];
const SHARED = ['flags', 'alerts', 'emergency', 'notifications', 'report', 'map', 'files', 'offline'];
const BASE = ['store', 'api', 'ui', 'device', 'i18n'];
const LAYERS = [...GATHERING_SCREENS, ...FEATURES, ...SHARED, ...BASE];

const folders = readdirSync(`${__dirname}/src`, { withFileTypes: true }).filter((entry) => entry.isDirectory());
const unplaced = folders.find(({ name }) => !LAYERS.includes(name));
if (unplaced) throw new Error(`Give src/${unplaced.name} a place among the layers in eslint.config.js`);

const importDirections = [
  ...LAYERS.slice(1).map((folder, above) => ({
    target: `./src/${folder}`,
    from: LAYERS.slice(0, above + 1).map((higher) => `./src/${higher}`),
  })),
  { target: './src', from: './app' },
  { target: ['./index.tsx', './app', './src'], from: ['./server', './dev', './tests', './bench'] },
  { target: './server', from: ['./app', './src', './dev', './tests', './bench'] },
  { target: './core', from: ['./app', './src', './server', './dev', './tests', './bench'] },
];

const heavyImports = [
  { name: 'date-fns', message: 'Import one function, such as date-fns/addHours.', allowTypeImports: true },
  { name: 'lucide-react-native', message: 'Import one icon, from lucide-react-native/icons.', allowTypeImports: true },
];
const rawText = {
  name: 'react-native',
  importNames: ['Text', 'TextInput', 'Alert'],
  message: 'Use the kit in src/ui.',
  allowTypeImports: true,
};
// Node and Chromium have these, so no test would notice one.
const missingFromHermes = [
  ...['toSorted', 'formatRange'].map((property) => ({ property })),
  ...[
    'DisplayNames',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
].map((missing) => ({ ...missing, message: "The phone's JavaScript engine lacks it." }));
const TESTS = ['**/*.test.ts', '**/*.test.tsx', 'tests/**'];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'test-results/', 'dev/.data/'] },
  expo,
  {
    rules: {
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          pathGroups: [
            { pattern: '@halewise/**', group: 'external' },
            { pattern: '@/**', group: 'internal' },
          ],
          pathGroupsExcludedImportTypes: [],
        },
      ],
      // TypeScript checks these, and far faster.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
      'import/no-restricted-paths': ['error', { zones: importDirections }],
      'no-restricted-imports': ['error', { paths: heavyImports }],
    },
  },
  {
    files: ['app/**', 'src/**'],
    ignores: ['src/ui/tokens.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/#[0-9a-f]{6}\\b|^#[0-9a-f]{3,8}$|\\b(rgb|hsl)a?\\(/i]',
          message: 'Use a colour token.',
        },
        { selector: 'TemplateElement[value.raw=/#[0-9a-f]{6}\\b|\\b(rgb|hsl)a?\\(/i]', message: 'Use a colour token.' },
      ],
    },
  },
  {
    files: ['app/**', 'src/**'],
    ignores: ['src/ui/**'],
    rules: { 'no-restricted-imports': ['error', { paths: [...heavyImports, rawText] }] },
  },
  {
    files: ['app/**', 'src/**', 'core/**'],
    ignores: TESTS,
    rules: { 'no-restricted-properties': ['error', ...missingFromHermes] },
  },
  {
    files: ['core/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: heavyImports, patterns: ['node:*', 'react', 'react-*', 'expo', 'expo-*'] },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'NewExpression[callee.name="Date"][arguments.length=0]', message: 'A rule is given the time.' },
        { selector: 'MemberExpression[object.name="Date"][property.name="now"]', message: 'A rule is given the time.' },
      ],
    },
  },
]);
