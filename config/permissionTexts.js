const { readdirSync } = require('node:fs');
const path = require('node:path');

const LOCALES_DIRECTORY = path.join(__dirname, '../locales');

/** Returns the iOS permission prompts in `language`, by Info.plist key. */
function getPermissionTexts(language) {
  const { permissions } = require(path.join(LOCALES_DIRECTORY, `${language}.json`));
  return {
    NSCameraUsageDescription: permissions.camera,
    NSPhotoLibraryUsageDescription: permissions.photos,
    NSLocationWhenInUseUsageDescription: permissions.location,
  };
}

/** Returns the app config's `locales`: the prompts in every language. */
function getNativeLocales() {
  const languages = readdirSync(LOCALES_DIRECTORY).map((fileName) => path.parse(fileName).name);
  return Object.fromEntries(
    languages.map((language) => [language, { ios: getPermissionTexts(language) }]),
  );
}

module.exports = { getNativeLocales, getPermissionTexts };
