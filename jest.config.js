const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const moduleNameMapper = {
    '^@src/(.*)$': '<rootDir>/src/$1',
    '^@assets/(.*)$': '<rootDir>/assets/$1',
};

module.exports = {
    watchman: false,
    // Only a guard against a hang. On a cold cache the first screen test compiles React Native.
    testTimeout: 300_000,
    projects: [
        {
            // Logic that needs no React Native runs without its slow set-up.
            displayName: 'logic',
            testEnvironment: 'node',
            testMatch: ['<rootDir>/tests/{unit,integration}/**/*.test.ts'],
            testPathIgnorePatterns: ['\\.native\\.test\\.'],
            moduleNameMapper: {
                ...moduleNameMapper,
                '^expo-localization$': '<rootDir>/tests/helpers/localization.ts',
            },
        },
        {
            displayName: 'native',
            preset: 'jest-expo',
            testMatch: ['<rootDir>/tests/{unit,integration}/**/*.native.test.{ts,tsx}'],
            moduleNameMapper,
            // It picks the parts of Reanimated that run without their native half.
            resolver: 'react-native-reanimated/jest/resolver',
            // These ship ES modules for React Native.
            transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
                pattern.replace('(?!(', '(?!(gifted-charts-core|@sentry|'),
            ),
        },
    ],
};
