// Matches the zone that dev/testing/mocks.ts reports for the device.
process.env.TZ = 'Europe/London';

const untranspiledPackages = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'phosphor-react-native',
  '@shopify/flash-list',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    modulePathIgnorePatterns: ['<rootDir>/dev/dist'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${untranspiledPackages.join('|')}))`,
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/dev/testing/mocks.ts'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/fail-on-console.ts'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The first test of a file also pays for transpiling the screens that it renders.
  testTimeout: 120_000,
};
