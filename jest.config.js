const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

// Packages that are published only as ES modules or as untranspiled source.
const TRANSFORMED_PACKAGES = [
  '@formatjs',
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
];

const sharedOptions = {
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    ...iosPreset.transformIgnorePatterns.slice(1),
  ],
  modulePathIgnorePatterns: ['<rootDir>/dev/.build', '<rootDir>/dev/functions/lib'],
};

function buildNodeProject(displayName, testPatterns) {
  return {
    ...sharedOptions,
    displayName,
    testMatch: testPatterns.map((pattern) => `<rootDir>/${pattern}`),
    testEnvironment: '<rootDir>/test/support/setup/nodeEnvironment.js',
    transform: {
      '\\.js$': ['babel-jest', { configFile: false, plugins: ['@babel/plugin-transform-modules-commonjs'] }],
    },
    setupFilesAfterEnv: ['<rootDir>/test/support/setup/hooks.js'],
  };
}

function buildAppProject(displayName, { watchPlugins, ...preset }, testPatterns) {
  return {
    ...preset,
    ...sharedOptions,
    displayName,
    testMatch: testPatterns.map((pattern) => `<rootDir>/${pattern}`),
    testEnvironment: '<rootDir>/test/support/setup/appEnvironment.js',
    setupFilesAfterEnv: [
      '<rootDir>/src/polyfills.js',
      '<rootDir>/test/support/setup/nativeModules.js',
      '<rootDir>/test/support/setup/hooks.js',
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  maxWorkers: 2,
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      ...buildNodeProject('unit', ['{src,functions/src,dev,test/sync,test/project}/**/*.test.js']),
      setupFiles: ['<rootDir>/src/polyfills.js'],
    },
    buildNodeProject('backend', ['test/{rules,functions,integration,browser}/**/*.test.js']),
    buildNodeProject('storage', ['test/storage/**/*.test.js']),
    buildAppProject('ios', iosPreset, ['{src,test}/**/*.test.jsx']),
    buildAppProject('android', androidPreset, ['test/acceptance/**/*.test.jsx']),
  ],
};
