// `require` defers evaluating a language until it is used.
const TRANSLATION_LOADERS = {
  ar: () => require('../../locales/ar.json'),
  de: () => require('../../locales/de.json'),
  en: () => require('../../locales/en.json'),
  es: () => require('../../locales/es.json'),
  pl: () => require('../../locales/pl.json'),
};

export function loadTranslations(languageTag) {
  return TRANSLATION_LOADERS[languageTag]?.() ?? {};
}
