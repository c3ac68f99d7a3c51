const resolveWithWorklets = require('react-native-worklets/jest/resolver');

/** Loads gesture-handler from its source, as Metro does: Babel finds no worklets in its CommonJS build. */
function preferNativeEntry(packageJson, directory) {
  const isGestureHandler = directory.includes('react-native-gesture-handler');
  return isGestureHandler
    ? { ...packageJson, main: packageJson['react-native'] ?? packageJson.main }
    : packageJson;
}

module.exports = (request, options) =>
  resolveWithWorklets(request, { ...options, packageFilter: preferNativeEntry });
