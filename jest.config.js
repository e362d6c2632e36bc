// Packages that ship JSX or ES modules, which Babel must compile as it does for the app.
const COMPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'uuid',
];

export default {
  testTimeout: 180_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    roots: ['tests/phone'],
    testMatch: ['**/*.test.js'],
    setupFilesAfterEnv: ['./tests/phone/native/install.js'],
    transformIgnorePatterns: [`/node_modules/(?!${COMPILED.join('|')})`, '/@react-native/babel-preset/'],
  })),
};
