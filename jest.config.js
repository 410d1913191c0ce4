const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  '@?firebase',
  '@shopify/flash-list',
  '@gorhom',
];

function projectFor(platform) {
  const presets = [require.resolve('expo/internal/babel-preset')];
  const babel = ['babel-jest', { presets, caller: { name: 'metro', bundler: 'metro', platform } }];
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/native'],
    // Each platform compiles every library again, so tests that draw nothing run under one.
    testPathIgnorePatterns: platform === 'ios' ? [] : ['\\.test\\.ts$'],
    setupFiles: ['<rootDir>/test/native/nativeModules.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    transform: { '\\.[jt]sx?$': babel, '\\.mjs$': babel },
    transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED.join('|')})`],
  };
}

module.exports = { testTimeout: 120_000, projects: ['ios', 'android'].map(projectFor) };
