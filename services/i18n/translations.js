// `require` defers evaluating a language until it is used.
const TRANSLATION_LOADERS = {
  ar: () => require('../../locales/ar.json'),
  de: () => require('../../locales/de.json'),
  en: () => require('../../locales/en.json'),
  es: () => require('../../locales/es.json'),
  fi: () => require('../../locales/fi.json'),
  he: () => require('../../locales/he.json'),
  it: () => require('../../locales/it.json'),
  ja: () => require('../../locales/ja.json'),
  pl: () => require('../../locales/pl.json'),
  ru: () => require('../../locales/ru.json'),
  th: () => require('../../locales/th.json'),
  'zh-Hans': () => require('../../locales/zh-Hans.json'),
};

export function loadTranslations(languageTag) {
  return TRANSLATION_LOADERS[languageTag]?.() ?? {};
}
