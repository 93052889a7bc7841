import preset from 'jest-expo/jest-preset.js';

/** These ship only as ES modules, which Babel must turn into CommonJS for jest. */
const ES_MODULES = [
  'kysely',
  '@xstate/store',
  '@rapideditor',
  'cheap-ruler',
  'flatbush',
  'flatqueue',
  'quick-lru',
  'pbf',
];

const [packages, ...otherIgnores] = preset.transformIgnorePatterns;

export default {
  preset: 'jest-expo',
  roots: ['test/screens'],
  setupFiles: ['./test/screens/hermes-intl.ts'],
  resolver: 'react-native-reanimated/jest/resolver',
  transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [packages.replace('(?!(', `(?!(${ES_MODULES.join('|')}|`), ...otherIgnores],
  passWithNoTests: false,
  // With a cold cache, a file's first test also compiles the whole app.
  testTimeout: 300_000,
};
