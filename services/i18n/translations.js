// `require` defers evaluating a language until it is used.
const TRANSLATION_LOADERS = {
  en: () => ({
    ...require('../../locales/en/common.json'),
    ...require('../../locales/en/species.json'),
    ...require('../../locales/en/scan.json'),
    ...require('../../locales/en/soil.json'),
    ...require('../../locales/en/treatments.json'),
    ...require('../../locales/en/schedule.json'),
    ...require('../../locales/en/watering.json'),
    ...require('../../locales/en/home.json'),
    ...require('../../locales/en/assistant.json'),
    ...require('../../locales/en/premium.json'),
    ...require('../../locales/en/settings.json'),
  }),
};

export function loadTranslations(languageTag) {
  return TRANSLATION_LOADERS[languageTag]?.() ?? {};
}
