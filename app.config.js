const { version } = require('./package.json');

const BUNDLE_ID = 'app.sward.mobile';

module.exports = {
  name: 'Sward',
  slug: 'sward',
  description: 'Lawn care scanner',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: BUNDLE_ID },
  android: { package: BUNDLE_ID },
  extra: { apiBaseUrl: process.env.API_BASE_URL },
};
