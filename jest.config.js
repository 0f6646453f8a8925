const { appProject, componentsProject } = require('./test/support/app/jest-project');
const projectDirectories = require('./test/support/project-directories.json');

const nodeProject = {
  testEnvironment: 'node',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
};

function defineProject(displayName, settings) {
  return {
    ...settings,
    displayName,
    testMatch: projectDirectories[displayName].map(
      (directory) => `<rootDir>/test/${directory}/**/*.test.{ts,tsx}`,
    ),
    modulePathIgnorePatterns: ['<rootDir>/.output/'],
  };
}

module.exports = {
  // The `backend` and `app` tests share one database, which each test clears.
  maxWorkers: 1,
  // Each emulator test file retains its copy of the Firebase SDKs, which would exhaust the heap.
  workerIdleMemoryLimit: '1GB',
  // The emulator retries a contended transaction after a lock timeout of 2 s.
  testTimeout: 60_000,
  projects: [
    defineProject('unit', nodeProject),
    defineProject('components', componentsProject),
    defineProject('backend', nodeProject),
    defineProject('app', appProject),
  ],
};
