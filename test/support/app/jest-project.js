const androidPreset = require('jest-expo/android/jest-preset');

/** Packages that ship only ES modules or TypeScript. */
const UNCOMPILED_PACKAGES = [
  'phosphor-react-native',
  'superjson',
  'copy-anything',
  'is-what',
  'p-timeout',
];

const SOURCE_FILE_PATTERN = '^(?!.*(node_modules|\\.test\\.)).+\\.tsx?$';
const [, { caller }] = androidPreset.transform['\\.[jt]sx?$'];

const componentsProject = {
  preset: 'jest-expo/android',
  testEnvironment: 'node',
  setupFilesAfterEnv: ['<rootDir>/test/support/app/setup.ts'],
  moduleNameMapper: {
    '^@firebase/auth$': '<rootDir>/node_modules/@firebase/auth/dist/rn/index.js',
  },
  transform: {
    // Metro sets the same flag for `experiments.reactCompiler`.
    [SOURCE_FILE_PATTERN]: ['babel-jest', { caller: { ...caller, supportsReactCompiler: true } }],
  },
  transformIgnorePatterns: androidPreset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${UNCOMPILED_PACKAGES.join('|')}|`),
  ),
};

const appProject = {
  ...componentsProject,
  setupFilesAfterEnv: [
    ...componentsProject.setupFilesAfterEnv,
    '<rootDir>/test/support/app/expo-mocks.ts',
  ],
};

module.exports = { componentsProject, appProject };
