const DEFAULT_LANGUAGE = 'en';

/** Each `name` is the language's own. `needsSystemFont` marks scripts that Inter lacks. */
export const LANGUAGES = [
  { tag: 'ca', name: 'Català' },
  { tag: 'cs', name: 'Čeština' },
  { tag: 'da', name: 'Dansk' },
  { tag: 'de', name: 'Deutsch' },
  { tag: 'en', name: 'English' },
  { tag: 'es', name: 'Español' },
  { tag: 'fr', name: 'Français' },
  { tag: 'hr', name: 'Hrvatski' },
  { tag: 'id', name: 'Indonesia' },
  { tag: 'it', name: 'Italiano' },
  { tag: 'hu', name: 'Magyar' },
  { tag: 'ms', name: 'Melayu' },
  { tag: 'nl', name: 'Nederlands' },
  { tag: 'nb', name: 'Norsk bokmål' },
  { tag: 'pl', name: 'Polski' },
  { tag: 'pt-BR', name: 'Português (Brasil)' },
  { tag: 'pt-PT', name: 'Português (Portugal)' },
  { tag: 'ro', name: 'Română' },
  { tag: 'sk', name: 'Slovenčina' },
  { tag: 'fi', name: 'Suomi' },
  { tag: 'sv', name: 'Svenska' },
  { tag: 'vi', name: 'Tiếng Việt' },
  { tag: 'tr', name: 'Türkçe' },
  { tag: 'el', name: 'Ελληνικά' },
  { tag: 'ru', name: 'Русский' },
  { tag: 'uk', name: 'Українська' },
  { tag: 'he', name: 'עברית', needsSystemFont: true, isRightToLeft: true },
  { tag: 'ar', name: 'العربية', needsSystemFont: true, isRightToLeft: true },
  { tag: 'hi', name: 'हिन्दी', needsSystemFont: true },
  { tag: 'th', name: 'ไทย', needsSystemFont: true },
  { tag: 'ko', name: '한국어', needsSystemFont: true },
  { tag: 'ja', name: '日本語', needsSystemFont: true },
  { tag: 'zh-Hans', name: '简体中文', needsSystemFont: true },
  { tag: 'zh-Hant', name: '繁體中文', needsSystemFont: true },
];

// Older Android versions report the retired codes iw and in.
const LANGUAGE_ALIASES = { no: 'nb', nn: 'nb', iw: 'he', in: 'id' };
const TRADITIONAL_CHINESE_SUBTAGS = ['hant', 'tw', 'hk', 'mo'];
const EUROPEAN_PORTUGUESE_REGIONS = ['pt', 'ao', 'ch', 'cv', 'gw', 'lu', 'mo', 'mz', 'st', 'tl'];

export function findLanguage(tag) {
  return LANGUAGES.find((language) => language.tag === tag);
}

function normalizeLanguageTag(languageTag) {
  const [languageCode, ...subtags] = languageTag.toLowerCase().split(/[-_]/);
  if (languageCode === 'zh') {
    // A script subtag precedes the region and takes priority: zh-Hans-HK is simplified.
    return TRADITIONAL_CHINESE_SUBTAGS.includes(subtags[0]) ? 'zh-Hant' : 'zh-Hans';
  }
  if (languageCode === 'pt') {
    return EUROPEAN_PORTUGUESE_REGIONS.includes(subtags[0]) ? 'pt-PT' : 'pt-BR';
  }
  return LANGUAGE_ALIASES[languageCode] ?? languageCode;
}

/** Returns the tag of the first supported language among the device's, or English. */
export function matchLanguage(deviceLanguageTags) {
  return deviceLanguageTags.map(normalizeLanguageTag).find(findLanguage) ?? DEFAULT_LANGUAGE;
}
