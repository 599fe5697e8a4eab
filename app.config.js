const { getNativeLocales, getPermissionTexts } = require('./config/permissionTexts');
const { version } = require('./package.json');

const BUNDLE_ID = 'app.sward.mobile';
const BRAND_COLOR = '#14603C';

module.exports = {
  name: 'Sward',
  slug: 'sward',
  description: 'Lawn care scanner',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: getNativeLocales(),
  ios: {
    bundleIdentifier: BUNDLE_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...getPermissionTexts('en'), NSLocationDefaultAccuracyReduced: true },
  },
  android: {
    package: BUNDLE_ID,
    // Android would otherwise copy the lawn's data and photos to the user's cloud account.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    // Plugins apply in reverse order, so this one runs after expo-notifications.
    './config/withoutPushEntitlement',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 140, backgroundColor: BRAND_COLOR },
    ],
    [
      'expo-image-picker',
      {
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
  ],
  extra: { apiBaseUrl: process.env.API_BASE_URL },
};
