const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const TRANSFORMED_PACKAGES = ['marked', 'react-error-boundary', 'standard-navigation'];

function createProject(platform) {
  const [dependencyPattern, ...otherPatterns] = transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
    testMatch: ['**/*.test.js'],
    modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/dist/'],
    transformIgnorePatterns: [
      dependencyPattern.replace('(?!(', `(?!(${TRANSFORMED_PACKAGES.join('|')}|`),
      ...otherPatterns,
    ],
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 60_000 };
