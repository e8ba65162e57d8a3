// Test workers inherit these, so formatted dates and numbers are the same on every machine.
process.env.TZ = 'Europe/London';
process.env.LC_ALL = 'en_GB.UTF-8';

// Packages that are published as ES modules or untranspiled source.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'immer',
  'react-redux',
];

function defineProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src'],
    resolver: 'react-native-worklets/jest/resolver.js',
    // Jest would load the CommonJS build, whose worklets are not compiled. Metro loads the source.
    moduleNameMapper: {
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
      // Already compiled, and slow to transform with a cold cache.
      '/lib/commonjs/.+\\.js$',
      '/react-native/Libraries/Renderer/implementations/',
    ],
  };
}

module.exports = {
  projects: [
    defineProject('ios'),
    // The list sync tests start a real server and run no platform code, so one preset is enough.
    { ...defineProject('android'), testPathIgnorePatterns: ['/src/screens/lists/store/'] },
  ],
  maxWorkers: '100%',
  // With a limit set, Jest uses a worker even for one file. LC_ALL only affects a new process.
  workerIdleMemoryLimit: '1500MB',
};
