const { availableParallelism } = require('node:os');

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

/** @type {(platform: string) => import('jest').Config} */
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
    setupFilesAfterEnv: [
      '<rootDir>/dev/testing/fail-on-console.ts',
      '<rootDir>/dev/testing/limit-stack-traces.ts',
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // Each worker uses more than 1 GB of memory.
  maxWorkers: Math.min(availableParallelism(), 4),
  workerIdleMemoryLimit: '1500MB',
  // The first test of a file also pays for transpiling the screens that it renders.
  testTimeout: 120_000,
};
