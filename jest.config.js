const preset = require('@react-native/jest-preset');

// These packages ship ES modules or JSX, which Jest has to transform.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@dr.pogodin',
  '@op-engineering',
  'gifted-charts-core',
  'immer',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/tests', '<rootDir>/dev'],
  testMatch: ['<rootDir>/tests/**/*.test.js'],
  // The first render in a test file transforms every screen.
  testTimeout: 60_000,
  transform: {
    ...preset.transform,
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
};
