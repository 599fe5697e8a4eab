const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER = /\{\{.*?\}\}/g;
const COUNT_PLACEHOLDER = '{{count, number}}';
// A quoted or template string that starts like a key: 'scan.title' or `scan.types.${type}`.
const KEY_LITERAL = /(['"`])([a-z]\w*(?:\.(?:\w|\$\{[^}]*\})+)+)\1/gi;
// Longer text that equals the English is a missed translation, not a shared word or unit.
const MAX_SHARED_WORD_COUNT = 3;

const getBaseKey = (key) => key.replace(PLURAL_SUFFIX, '');
const listPlaceholders = (text) => [...new Set(text.match(PLACEHOLDER))].sort();
const countWords = (text) => text.replace(PLACEHOLDER, '').match(/[a-z]{2,}/gi)?.length ?? 0;

/** Returns `{ 'a.b': text }` for `{ a: { b: text } }`. */
function flattenTranslations(tree, prefix = '') {
  return Object.fromEntries(
    Object.entries(tree).flatMap(([name, value]) =>
      typeof value === 'string'
        ? [[prefix + name, value]]
        : Object.entries(flattenTranslations(value, `${prefix}${name}.`)),
    ),
  );
}

function createKeyPattern(literal) {
  const escapedParts = literal.split(/\$\{[^}]*\}/).map((part) => part.replaceAll('.', '\\.'));
  return new RegExp(`^${escapedParts.join('[^.]+')}$`);
}

/** Finds keys that `sourceText` uses but `english` lacks, and the reverse. */
function findUsageProblems(english, sourceText) {
  const keys = [...new Set(Object.keys(english).map(getBaseKey))];
  const namespaces = new Set(keys.map((key) => key.split('.')[0]));
  const literals = [
    ...new Set([...sourceText.matchAll(KEY_LITERAL)].map((match) => match[2])),
  ].filter((literal) => namespaces.has(literal.split('.')[0]));
  const patterns = literals.map(createKeyPattern);

  return [
    ...literals
      .filter((_, index) => !keys.some((key) => patterns[index].test(key)))
      .map((literal) => `${literal}: missing`),
    ...keys
      .filter((key) => !patterns.some((pattern) => pattern.test(key)))
      .map((key) => `${key}: unused`),
  ];
}

/** Returns `[key, englishText, pluralCategory?]` for every key that `language` must have. */
function listExpectedEntries(english, pluralRules) {
  const { pluralCategories } = pluralRules.resolvedOptions();
  return [...new Set(Object.keys(english).map(getBaseKey))].flatMap((key) =>
    key in english
      ? [[key, english[key]]]
      : pluralCategories.map((category) => [
          `${key}_${category}`,
          english[`${key}_other`],
          category,
        ]),
  );
}

// A form may spell its number out only if it stands for one number: Russian `one` also covers 21.
function isSingleNumberCategory(pluralRules, category) {
  const counts = Array.from({ length: 200 }, (_, count) => count);
  return counts.filter((count) => pluralRules.select(count) === category).length === 1;
}

/** Compares a language's flattened translations with the English ones. */
function findTranslationProblems(english, translations, language) {
  const pluralRules = new Intl.PluralRules(language);
  const expectedEntries = listExpectedEntries(english, pluralRules);
  const expectedKeys = new Set(expectedEntries.map(([key]) => key));

  function findEntryProblem([key, englishText, category]) {
    const text = translations[key];
    if (!text?.trim()) {
      return `${key}: missing`;
    }
    const isCountOptional = category !== undefined && isSingleNumberCategory(pluralRules, category);
    const describePlaceholders = (value) =>
      listPlaceholders(value)
        .filter((name) => !(isCountOptional && name === COUNT_PLACEHOLDER))
        .join(' ');
    if (describePlaceholders(text) !== describePlaceholders(englishText)) {
      return `${key}: expected the placeholders [${listPlaceholders(englishText).join(' ')}]`;
    }
    const isUntranslated =
      language !== 'en' && text === englishText && countWords(text) > MAX_SHARED_WORD_COUNT;
    return isUntranslated ? `${key}: untranslated` : null;
  }

  return [
    ...expectedEntries.map(findEntryProblem).filter(Boolean),
    ...Object.keys(translations)
      .filter((key) => !expectedKeys.has(key))
      .map((key) => `${key}: unexpected`),
  ];
}

module.exports = { findTranslationProblems, findUsageProblems, flattenTranslations };
