const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/**/*.test.{js,jsx}'],
  transform: { '\\.[jt]sx?$': ['<rootDir>/tests/support/compiler.js', { platform }] },
  resolver: 'react-native-worklets/jest/resolver.js',
  // jest-expo's fetch and XMLHttpRequest go nowhere; Node's build of axios reaches the test server.
  moduleNameMapper: { '^axios$': require.resolve('axios') },
  // Looking these up through Jest's sandbox is slow. No module may declare its own under the same name.
  sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Number', 'Object'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.js'],
});

// Between them, these reach all that differs by platform: pickers, keyboards, switches, Back, sheets and maps.
const DIFFER_BY_PLATFORM = ['fields', 'account', 'phoneWays', 'courses', 'handicap'];

const [ios, android] = ['ios', 'android'].map(project);
const differing = `**/{${DIFFER_BY_PLATFORM}}.test.jsx`;
const selections = {
  all: [ios, android],
  everyday: [ios, { ...android, testMatch: [differing] }],
  restOfAndroid: [{ ...android, testMatch: [...android.testMatch, `!${differing}`] }],
};

module.exports = {
  projects: selections[process.env.APP_TESTS ?? 'all'],
  globalSetup: '<rootDir>/tests/support/startServer.mjs',
  globalTeardown: '<rootDir>/tests/support/stopServer.mjs',
  testTimeout: 180_000,
};
