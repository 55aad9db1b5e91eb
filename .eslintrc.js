// A layer imports only from the layers after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'queries',
  'services',
  'store',
  'sync',
  'api',
  'database',
  'domain',
  'context',
  'formatting',
  'theme',
  'translations',
  'assets',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map(higherLayer => `./src/${higherLayer}`),
  message: 'A lower layer notifies a higher one through a callback.',
}));

const platformZone = {
  target: [...LAYERS.map(layer => `./src/${layer}`), './src/App.js'],
  from: './src/platform',
  message: 'Only index.js imports adapters. Use usePlatform().',
};

const releaseZone = {
  target: ['./src', './index.js'],
  from: ['./dev', './e2e', './tests'],
  message: 'The release must build without development code.',
};

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import'],
  env: {es2022: true},
  ignorePatterns: ['server/', 'build/', '.data/', 'screenshots/'],
  settings: {
    'import/ignore': ['node_modules'],
    'import/resolver': {node: {extensions: ['.js', '.ios.js', '.json']}},
  },
  rules: {
    'no-undef': 'error',
    'no-unused-vars': ['error', {ignoreRestSiblings: true}],
    'import/named': 'error',
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-restricted-paths': [
      'error',
      {zones: [...layerZones, platformZone, releaseZone]},
    ],
  },
  overrides: [
    {files: ['*.mjs'], parser: '@babel/eslint-parser'},
    {
      files: ['src/**'],
      rules: {
        'no-restricted-properties': [
          'error',
          {object: 'Alert', property: 'alert', message: 'Use a sheet.'},
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector: "JSXExpressionContainer > Literal[value=' ']",
            message: 'React Native rejects a string outside <Text>.',
          },
        ],
      },
    },
    {files: ['dev/**', 'e2e/**'], env: {browser: true, node: true}},
    {files: ['*.config.js', 'scripts/**', 'benchmarks/**'], env: {node: true}},
    {files: ['tests/**'], env: {jest: true, node: true}},
    {files: ['e2e/**'], rules: {'react-hooks/rules-of-hooks': 'off'}},
  ],
};
