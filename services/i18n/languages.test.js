import { matchLanguage } from './languages';

it.each([
  ['de-AT', 'de'],
  ['zh-TW', 'zh-Hant'],
  ['zh-Hant-HK', 'zh-Hant'],
  ['zh-Hans-HK', 'zh-Hans'],
  ['zh', 'zh-Hans'],
  ['no', 'nb'],
  ['pt', 'pt-BR'],
  ['pt-PT', 'pt-PT'],
  ['iw-IL', 'he'],
])('matches the device language %s to %s', (deviceTag, expected) => {
  expect(matchLanguage([deviceTag])).toBe(expected);
});

it('takes the next device language when the first is not supported', () => {
  expect(matchLanguage(['eu-ES', 'es-ES'])).toBe('es');
});

it('falls back to English', () => {
  expect(matchLanguage(['sw-KE'])).toBe('en');
});
