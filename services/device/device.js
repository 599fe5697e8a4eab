import { reloadAppAsync } from 'expo';
import Constants from 'expo-constants';
import * as Linking from 'expo-linking';
import { getLocales } from 'expo-localization';
import { Appearance, I18nManager } from 'react-native';

export function createDevice() {
  let hasSetLayoutDirection = false;

  return {
    appVersion: Constants.expoConfig.version,

    getLocale() {
      const locales = getLocales();
      const { regionCode, decimalSeparator } = locales[0];
      return {
        languageTags: locales.map((locale) => locale.languageTag),
        // Numeric regions such as 419 (Latin America) name no country.
        regionCode: /^[A-Z]{2}$/.test(regionCode) ? regionCode : null,
        decimalSeparator: decimalSeparator ?? '.',
      };
    },

    /**
     * React Native reads the layout direction once at start, so a change reloads the app. The call
     * at launch never reloads: a host that resets the direction, such as Expo Go, would loop.
     */
    async setLayoutDirection(isRightToLeft) {
      const needsReload = hasSetLayoutDirection && I18nManager.isRTL !== isRightToLeft;
      hasSetLayoutDirection = true;
      I18nManager.allowRTL(isRightToLeft);
      I18nManager.forceRTL(isRightToLeft);
      if (needsReload) {
        await reloadAppAsync('Layout direction changed');
      }
    },

    /** Applies the theme to system UI too, such as the date and photo pickers. */
    setThemePreference: (preference) =>
      Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),

    openSystemSettings: () => Linking.openSettings(),
    openUrl: (url) => Linking.openURL(url),
  };
}
