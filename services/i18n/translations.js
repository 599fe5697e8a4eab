// `require` defers evaluating a language until it is used.
const TRANSLATION_LOADERS = {
  ar: () => require('../../locales/ar.json'),
  ca: () => require('../../locales/ca.json'),
  cs: () => require('../../locales/cs.json'),
  da: () => require('../../locales/da.json'),
  de: () => require('../../locales/de.json'),
  en: () => require('../../locales/en.json'),
  es: () => require('../../locales/es.json'),
  fi: () => require('../../locales/fi.json'),
  fr: () => require('../../locales/fr.json'),
  he: () => require('../../locales/he.json'),
  hi: () => require('../../locales/hi.json'),
  hu: () => require('../../locales/hu.json'),
  id: () => require('../../locales/id.json'),
  it: () => require('../../locales/it.json'),
  ja: () => require('../../locales/ja.json'),
  ko: () => require('../../locales/ko.json'),
  ms: () => require('../../locales/ms.json'),
  nb: () => require('../../locales/nb.json'),
  nl: () => require('../../locales/nl.json'),
  pl: () => require('../../locales/pl.json'),
  'pt-BR': () => require('../../locales/pt-BR.json'),
  'pt-PT': () => require('../../locales/pt-PT.json'),
  ro: () => require('../../locales/ro.json'),
  ru: () => require('../../locales/ru.json'),
  sk: () => require('../../locales/sk.json'),
  sv: () => require('../../locales/sv.json'),
  th: () => require('../../locales/th.json'),
  tr: () => require('../../locales/tr.json'),
  uk: () => require('../../locales/uk.json'),
  'zh-Hans': () => require('../../locales/zh-Hans.json'),
  'zh-Hant': () => require('../../locales/zh-Hant.json'),
};

export function loadTranslations(languageTag) {
  return TRANSLATION_LOADERS[languageTag]?.() ?? {};
}
