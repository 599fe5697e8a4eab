// `require` defers evaluating a language until it is used.
const TRANSLATION_LOADERS = {
  en: () => require('../../locales/en.json'),
};

export function loadTranslations(languageTag) {
  return TRANSLATION_LOADERS[languageTag]?.() ?? {};
}
