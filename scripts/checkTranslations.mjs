// Checks the keys that the app uses, and the given languages (default: all) against English.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import {
  findTranslationProblems,
  findUsageProblems,
  flattenTranslations,
} from './translations/rules.js';

const SOURCE_DIRECTORIES = ['app', 'components', 'services', 'stores'];

function readTranslations(language) {
  return flattenTranslations(JSON.parse(readFileSync(`locales/${language}.json`, 'utf8')));
}

function readSourceText() {
  return SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true }).map((fileName) => path.join(directory, fileName)),
  )
    .filter((filePath) => filePath.endsWith('.js') && !filePath.endsWith('.test.js'))
    .map((filePath) => readFileSync(filePath, 'utf8'))
    .join('\n');
}

const requestedLanguages = process.argv.slice(2);
const languages =
  requestedLanguages.length > 0
    ? requestedLanguages
    : readdirSync('locales').map((fileName) => path.parse(fileName).name);
const english = readTranslations('en');
// config/permissionTexts.js reads the permission prompts at build time.
const appEntries = Object.entries(english).filter(([key]) => !key.startsWith('permissions.'));

const problems = [
  ...findUsageProblems(Object.fromEntries(appEntries), readSourceText()),
  ...languages.flatMap((language) =>
    findTranslationProblems(english, readTranslations(language), language).map(
      (problem) => `${language}: ${problem}`,
    ),
  ),
];

problems.forEach((problem) => console.error(problem));
console.log(`${problems.length} problems in ${languages.length} languages`);
process.exitCode = problems.length > 0 ? 1 : 0;
