/** Compiles the app with Babel, as Metro does, and most dependencies with esbuild, which is many times faster. */
const { readFileSync } = require('node:fs');

const babelJest = require('babel-jest');
const { transformSync } = require('esbuild');

const TRANSFORMER_SOURCE = readFileSync(__filename, 'utf8');
const FLOW_PATH_PATTERN = /node_modules[\\/]@?react-native[\\/]/;
const REANIMATED_PATH_PATTERN = /node_modules[\\/]react-native-(?:reanimated|worklets)[\\/]/;
const WORKLET_SOURCE_PATTERN = /['"](?:worklet|react-native-reanimated)['"]/;

/** Flow needs Babel's parser, and worklets need its plugin. Under Jest, Reanimated's own code runs without it. */
function needsBabel(source, filePath) {
  if (!filePath.includes('node_modules') || FLOW_PATH_PATTERN.test(filePath) || source.includes('@flow'))
    return true;
  return WORKLET_SOURCE_PATTERN.test(source) && !REANIMATED_PATH_PATTERN.test(filePath);
}

function createTransformer(babelOptions) {
  const babelTransformer = babelJest.createTransformer(babelOptions);
  return {
    getCacheKey: (source, filePath, options) =>
      babelTransformer.getCacheKey(TRANSFORMER_SOURCE + source, filePath, options),
    process(source, filePath, options) {
      if (needsBabel(source, filePath)) return babelTransformer.process(source, filePath, options);
      const { code } = transformSync(source, {
        sourcefile: filePath,
        loader: /\.(tsx?)$/.exec(filePath)?.[1] ?? 'jsx',
        format: 'cjs',
        jsx: 'automatic',
        supported: { 'dynamic-import': false },
        define: { 'process.env.EXPO_OS': JSON.stringify(babelOptions.caller.platform) },
        tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
      });
      return { code };
    },
  };
}

module.exports = { createTransformer };
