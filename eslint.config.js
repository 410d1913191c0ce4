const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

/** Imports run one way. Each folder lists the others that it may use. */
const LAYERS = {
  app: ['components', 'hooks', 'domain'],
  components: ['hooks', 'stores', 'lib', 'constants', 'i18n', 'domain'],
  hooks: ['services', 'stores', 'lib', 'constants', 'i18n', 'domain'],
  services: ['lib', 'domain'],
  stores: ['lib', 'domain'],
  lib: ['constants', 'i18n', 'domain'],
  constants: [],
  i18n: ['domain'],
  domain: [],
  functions: ['domain'],
  scripts: ['functions', 'domain'],
};
const FOLDERS = [...Object.keys(LAYERS), 'dev', 'test'];

const zones = Object.entries(LAYERS).map(([folder, allowed]) => ({
  target: folder,
  from: FOLDERS.filter((other) => other !== folder && !allowed.includes(other)),
}));

const OUTSIDE_WORLD = {
  group: [
    '/firebase*',
    '@react-native-async-storage/*',
    '@react-native-community/netinfo',
    'expo-clipboard',
    'expo-crypto',
    'expo-file-system',
    'expo-haptics',
    'expo-local-authentication',
    'expo-print',
    'expo-screen-capture',
    'expo-secure-store',
    'expo-sharing',
  ],
  message: 'Only services/ touches Firebase and the device.',
};
const NAVIGATION = {
  group: ['@react-navigation/*'],
  message: 'Only components/navigation/ uses it.',
};
const REACT = { group: ['react', 'react-native', 'expo', 'expo-*'], message: 'domain/ is pure.' };
const WHOLE_LIBRARIES = ['date-fns', '@expo/vector-icons', 'libphonenumber-js'].map((name) => ({
  name,
  message: 'Import the part that you need: the bundler keeps all that is imported.',
}));

const NOT_IN_HERMES = [
  'MemberExpression[property.name=/^(toSorted|groupBy|fromAsync|formatToParts|PluralRules)$/]',
  'CallExpression[callee.object.name!="z"][callee.property.name=/^(union|intersection|difference|symmetricDifference|isSubsetOf|isSupersetOf|isDisjointFrom)$/]',
  'MemberExpression[object.name="crypto"]',
  'Property[key.name="signDisplay"]',
].map((selector) => ({ selector, message: 'Hermes, the phones’ engine, lacks this.' }));
const RAW_COLOUR = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
  message: 'Colours come from the palette.',
};

const forbid = (...patterns) => ({
  'no-restricted-imports': ['error', { patterns, paths: WHOLE_LIBRARIES }],
});

module.exports = defineConfig([
  {
    ignores: ['**/dist', '**/.expo', '.cache', 'functions/lib', 'test-results', '**/expo-env.d.ts'],
  },
  expo,
  {
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 300],
      'no-restricted-globals': ['error', { name: 'parseFloat', message: 'Use domain/decimal.' }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...zones, { target: 'index.ts', from: ['dev', 'test'] }] },
      ],
      // These parse every library to repeat what the type checker says.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['{app,components,hooks,stores,lib,constants,i18n}/**'],
    rules: forbid(OUTSIDE_WORLD, NAVIGATION),
  },
  { files: ['components/navigation/**'], rules: forbid(OUTSIDE_WORLD) },
  {
    files: ['{app,hooks,services,stores,lib,constants,i18n,domain}/**'],
    rules: { 'no-restricted-syntax': ['error', ...NOT_IN_HERMES] },
  },
  {
    files: ['components/**'],
    rules: { 'no-restricted-syntax': ['error', ...NOT_IN_HERMES, RAW_COLOUR] },
  },
  {
    files: ['{app,components,hooks}/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'router', property: 'push', message: 'A double tap pushes twice. Use navigate.' },
      ],
    },
  },
  {
    files: ['domain/**'],
    rules: {
      ...forbid(OUTSIDE_WORLD, REACT),
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now' },
        { object: 'Math', property: 'random' },
      ],
    },
  },
]);
