/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Inkgrid',
  slug: 'inkgrid',
  version: require('./package.json').version,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  platforms: ['ios', 'android'],
  ios: { bundleIdentifier: 'app.inkgrid', supportsTablet: true },
  android: { package: 'app.inkgrid' },
  plugins: [require.resolve('./plugins/withAsyncStorageSize')],
};
