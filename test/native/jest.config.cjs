const path = require('node:path');

const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

const SOURCE_PATTERN = '\\.[jt]sx?$';

/** Prefixes of the packages that ship ES modules, JSX or Flow. */
const UNCOMPILED_PACKAGES = [
  '@expo',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  'dinero.js',
  'expo',
  'gifted-charts-core',
  'kdbush',
  'react-freeze',
  'react-native',
  'sonner-native',
  'standard-navigation',
  'supercluster',
  'uuid',
];

const COMMON_OPTIONS = { rootDir: path.join(__dirname, '../..'), cacheDirectory: '<rootDir>/.cache/jest' };
const BABEL_OPTIONS = { presets: ['babel-preset-expo'] };
const BUILD_TEST_DIRECTORY = '<rootDir>/test/native/build';

function createPlatformProject(preset) {
  const [, presetBabelOptions] = preset.transform[SOURCE_PATTERN];
  // Jest accepts watch plugins only at the top level.
  const { watchPlugins: _watchPlugins, ...presetOptions } = preset;
  return {
    ...presetOptions,
    ...COMMON_OPTIONS,
    roots: ['<rootDir>/test/native'],
    resolver: require.resolve('./resolver.cjs'),
    testPathIgnorePatterns: [BUILD_TEST_DIRECTORY],
    transform: {
      ...preset.transform,
      [SOURCE_PATTERN]: [require.resolve('./transformer.cjs'), { ...presetBabelOptions, ...BABEL_OPTIONS }],
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['hermesGlobals', 'nativeModules', 'consoleGuard'].map(
      (name) => `<rootDir>/test/native/support/${name}.ts`,
    ),
  };
}

const buildProject = {
  ...COMMON_OPTIONS,
  displayName: 'build',
  roots: [BUILD_TEST_DIRECTORY],
  transform: { [SOURCE_PATTERN]: ['babel-jest', BABEL_OPTIONS] },
};

module.exports = {
  projects: [createPlatformProject(iosPreset), createPlatformProject(androidPreset), buildProject],
  maxWorkers: 2,
  testTimeout: 120_000,
};
