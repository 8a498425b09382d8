// A zone with DST and a non-zero offset exposes code that confuses local time with UTC. `TZ=… jest` overrides it.
process.env.TZ ??= 'Europe/Berlin';

const SOURCE_FILE_PATTERN = '\\.[jt]sx?$';
const MODULE_FILE_PATTERN = '\\.mjs$';
const DEVICE_DIRECTORY = '<rootDir>/src/device/';

/** Name prefixes of the packages that ship ES modules, JSX or Flow. */
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@marceloterreiro/flash-calendar',
  'burnt',
  'fast-check',
  'pure-rand',
  'lucide-react-native',
  'uuid',
];

const sharedOptions = {
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  modulePathIgnorePatterns: ['<rootDir>/(dist|ios|android|\\.expo)/'],
};

function buildTransform(caller) {
  const transformer = ['babel-jest', { caller: { name: 'metro', bundler: 'jest', ...caller } }];
  return { [SOURCE_FILE_PATTERN]: transformer, [MODULE_FILE_PATTERN]: transformer };
}

function buildPhoneProject(platform) {
  const otherPlatform = platform === 'ios' ? 'android' : 'ios';
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx', `${DEVICE_DIRECTORY}**/*.test.ts`],
    testPathIgnorePatterns: ['/node_modules/', `\\.${otherPlatform}\\.test\\.tsx?$`],
    transform: buildTransform({ platform, supportsReactCompiler: true }),
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setUpPhoneEnvironment.ts'],
  };
}

const nodeProject = {
  ...sharedOptions,
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/**/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/', DEVICE_DIRECTORY],
  transform: buildTransform({ platform: 'web', isServer: true }),
};

module.exports = {
  projects: [nodeProject, buildPhoneProject('ios'), buildPhoneProject('android')],
  // The first test of a file also pays for transforming React Native, which takes over a minute on two busy cores.
  testTimeout: 180_000,
  workerIdleMemoryLimit: '1GB',
};
