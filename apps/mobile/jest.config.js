const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs',
  'immer',
  'react-redux',
  'lucide-react-native',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: '<rootDir>/dev/testing/resolveModule.js',
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setupJest.ts'],
    testMatch,
  };
}

// Tests that render (.tsx) run under both presets; platform-independent tests (.ts) run once.
module.exports = {
  testTimeout: 60_000,
  projects: [
    createProject('ios', ['<rootDir>/**/*.test.{ts,tsx}']),
    createProject('android', ['<rootDir>/**/*.test.tsx']),
  ],
};
