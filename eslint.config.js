const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

// A layer may import only from the layers after it.
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'contexts', 'services', 'domain'];

const folder = (name) => `./src/${name}`;

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: folder(layer),
    from: LAYERS.slice(0, index + 1).map(folder),
  })),
  {
    target: ['./App.js', ...LAYERS.map(folder)],
    from: folder('adapters'),
    message: 'Only an entry point imports adapters. Reach them through useAdapters().',
  },
  { target: ['./src', './App.js', './index.js'], from: ['./dev', './test'] },
];

const browserOnlyGlobals = Object.keys(globals.browser).filter(
  (name) => !(name in globals['shared-node-browser']) && name !== 'requestAnimationFrame',
);

module.exports = defineConfig([
  { ignores: ['build', 'android', 'ios', '**/.expo'] },
  expo,
  {
    rules: {
      eqeqeq: 'error',
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['src/**', 'App.js', 'index.js'],
    ignores: ['**/*.test.js'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-console': 'error',
      'no-restricted-globals': ['error', ...browserOnlyGlobals],
      'no-restricted-imports': [
        'error',
        { name: 'date-fns', message: 'Import one function, such as date-fns/format.' },
        { name: '@expo/vector-icons', message: "This ships every icon font. Use Paper's Icon." },
        {
          name: 'react-native-paper',
          importNames: ['MD3DarkTheme', 'MD3LightTheme'],
          message: 'These bundle every Paper component.',
        },
      ],
      'no-restricted-properties': ['error', { property: 'toSorted', message: 'Hermes lacks it.' }],
    },
  },
  {
    files: ['**/*.test.js', 'test/**', 'bench/**', 'scripts/**', 'plugins/**', '**/*.config.js'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
]);
