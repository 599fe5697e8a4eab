import { reloadAppAsync } from 'expo';
import Constants from 'expo-constants';
import * as Linking from 'expo-linking';
import { getLocales } from 'expo-localization';
import { I18nManager } from 'react-native';

export function createDevice() {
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

    /** React Native reads the layout direction once at start, so a change reloads the app. */
    async setLayoutDirection(isRightToLeft) {
      I18nManager.allowRTL(isRightToLeft);
      I18nManager.forceRTL(isRightToLeft);
      if (I18nManager.isRTL !== isRightToLeft) {
        await reloadAppAsync('Layout direction changed');
      }
    },

    openSystemSettings: () => Linking.openSettings(),
    openUrl: (url) => Linking.openURL(url),
  };
}
