const path = require('node:path');
const { version } = require('./package.json');

/** The app's name on the home screen. */
const APP_NAMES = { en: 'Inkgrid', 'zh-Hans': '墨格' };
const APP_IDENTIFIER = 'app.inkgrid';
/** `colors.page` of src/theme/tokens.ts, which Node cannot load. */
const PAGE_COLOR = '#FAF9F5';
/** Android clips the splash image to a circle of 192 dp, which holds a square of 135 dp. */
const SPLASH_IMAGE_WIDTH = 128;

/** Requested by the template, expo-file-system or expo-network, for features that the app does not use. */
const BLOCKED_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

const LOCALES = Object.fromEntries(
  Object.entries(APP_NAMES).map(([locale, name]) => [
    locale,
    { ios: { CFBundleDisplayName: name }, android: { app_name: name } },
  ]),
);

/**
 * @param {import('expo/config').ConfigContext} context
 * @returns {import('expo/config').ExpoConfig}
 */
module.exports = function createAppConfig({ projectRoot }) {
  // Expo resolves a path from `projectRoot`, which is dev/ under `npm run dev`.
  const resolvePath = (file) => `./${path.relative(projectRoot, require.resolve(file))}`;

  return {
    name: APP_NAMES.en,
    slug: 'inkgrid',
    version,
    platforms: ['ios', 'android'],
    icon: resolvePath('./assets/icons/icon.png'),
    backgroundColor: PAGE_COLOR,
    userInterfaceStyle: 'light',
    locales: LOCALES,
    ios: {
      bundleIdentifier: APP_IDENTIFIER,
      supportsTablet: true,
      // An iPad has its own key, with every orientation. On Android, RootStack locks the orientation.
      infoPlist: { UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'] },
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APP_IDENTIFIER,
      adaptiveIcon: {
        foregroundImage: resolvePath('./assets/icons/adaptiveIcon.png'),
        monochromeImage: resolvePath('./assets/icons/monochromeIcon.png'),
        backgroundColor: PAGE_COLOR,
      },
      // Auto Backup would copy a child's records to Google Drive.
      allowBackup: false,
      blockedPermissions: BLOCKED_PERMISSIONS,
    },
    plugins: [
      resolvePath('./plugins/withAsyncStorageSize'),
      ['expo-localization', { supportedLocales: Object.keys(APP_NAMES), supportsRTL: false }],
      [
        'expo-splash-screen',
        {
          image: resolvePath('./assets/icons/splash.png'),
          imageWidth: SPLASH_IMAGE_WIDTH,
          backgroundColor: PAGE_COLOR,
        },
      ],
      ['expo-status-bar', { style: 'dark' }],
    ],
  };
};
