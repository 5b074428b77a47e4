const onNode = (name) => ({
  displayName: name,
  testEnvironment: 'node',
  testMatch: [`<rootDir>/${name}/**/*.test.ts`],
  transform: { '\\.ts$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  modulePathIgnorePatterns: ['<rootDir>/dist'],
});

const onPhone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{app,components,hooks,services,stores}/**/*.test.{ts,tsx}'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // The server runs in these tests too, and needs the Node builds.
    '^uuid$': require.resolve('uuid'),
    '^ws$': require.resolve('ws'),
  },
  setupFiles: ['<rootDir>/tests/support/phoneMocks.ts'],
  modulePathIgnorePatterns: ['<rootDir>/dist'],
});

module.exports = {
  // The first test under a phone preset also compiles React Native.
  testTimeout: 240_000,
  projects: [onNode('domain'), onNode('server'), onPhone('ios'), onPhone('android')],
};
