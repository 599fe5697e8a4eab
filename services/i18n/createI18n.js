// Hermes lacks Intl.PluralRules, without which i18next applies English plurals to every language.
import 'intl-pluralrules';
import { createInstance } from 'i18next';

import { loadTranslations } from './translations';

/** `locale` formats the numbers in `{{count, number}}`. */
export function createI18n(language, locale = language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    resources: {
      en: { translation: loadTranslations('en') },
      [language]: { translation: loadTranslations(language) },
    },
    saveMissing: true,
    missingKeyHandler: (_languages, _namespace, key) => console.warn(`Missing translation: ${key}`),
    // React Native renders strings as text, so escaping would show HTML entities.
    interpolation: { escapeValue: false },
  });
  const numberFormat = new Intl.NumberFormat(locale);
  i18n.services.formatter.add('number', (value) => numberFormat.format(value));
  return i18n;
}
