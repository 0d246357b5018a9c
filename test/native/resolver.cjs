const { resolver } = require('jest-expo/jest-preset');

const resolveWithPreset = require(resolver);

/** Prefers a package's "react-native" entry to its "main", as Metro does. */
module.exports = function resolveModule(request, options) {
  return resolveWithPreset(request, {
    ...options,
    packageFilter: (manifest) =>
      typeof manifest['react-native'] === 'string'
        ? { ...manifest, main: manifest['react-native'] }
        : manifest,
  });
};
