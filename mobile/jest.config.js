const { availableParallelism } = require('node:os');

// Packages that ship only ES modules, beyond those that the preset knows.
const ES_PACKAGES = [
  '@noble/hashes',
  '@shopify/flash-list',
  'standard-navigation',
];

const projectFor = platform => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
    // Vitest runs these, once.
    testPathIgnorePatterns: ['/node_modules/', '\\.(node|soak)\\.test\\.ts$'],
    transformIgnorePatterns: preset.transformIgnorePatterns.map(pattern =>
      pattern.replace('(?!(', `(?!(${ES_PACKAGES.join('|')}|`)
    ),
  };
};

module.exports = {
  projects: ['ios', 'android'].map(projectFor),
  // Jest's default would leave one of two cores idle.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  testTimeout: 120_000,
};
