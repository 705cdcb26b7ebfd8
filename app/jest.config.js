const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/**/*.test.{js,jsx}'],
  transform: { '\\.[jt]sx?$': ['<rootDir>/tests/support/compiler.js', { platform }] },
  resolver: 'react-native-worklets/jest/resolver.js',
  // jest-expo's fetch and XMLHttpRequest go nowhere; Node's build of axios reaches the test server.
  moduleNameMapper: { '^axios$': require.resolve('axios') },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.js'],
});

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/tests/support/startServer.mjs',
  globalTeardown: '<rootDir>/tests/support/stopServer.mjs',
  testTimeout: 180_000,
};
