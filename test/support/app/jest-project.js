const androidPreset = require('jest-expo/android/jest-preset');

/** Packages that ship only ES modules or TypeScript. */
const UNCOMPILED_PACKAGES = [
  'phosphor-react-native',
  'superjson',
  'copy-anything',
  'is-what',
  'p-timeout',
];

const componentsProject = {
  preset: 'jest-expo/android',
  testEnvironment: 'node',
  setupFilesAfterEnv: ['<rootDir>/test/support/app/setup.ts'],
  moduleNameMapper: {
    '^@firebase/auth$': '<rootDir>/node_modules/@firebase/auth/dist/rn/index.js',
  },
  transformIgnorePatterns: androidPreset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${UNCOMPILED_PACKAGES.join('|')}|`),
  ),
};

const appProject = { ...componentsProject };

module.exports = { componentsProject, appProject };
