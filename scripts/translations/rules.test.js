import { findTranslationProblems, findUsageProblems } from './rules';

const SCAN_COUNT = {
  'scan.left_one': '{{count, number}} scan',
  'scan.left_other': '{{count, number}} scans',
};

describe('findUsageProblems', () => {
  it('reports a key that the source does not use', () => {
    expect(findUsageProblems({ 'scan.title': 'Scan' }, '')).toEqual(['scan.title: unused']);
  });

  it('reports a key that English lacks', () => {
    const sourceText = "t('scan.title'); t('scan.tip')";

    expect(findUsageProblems({ 'scan.title': 'Scan' }, sourceText)).toEqual(['scan.tip: missing']);
  });

  it('counts a template literal as a use of every key that it matches', () => {
    expect(findUsageProblems({ 'scan.types.weed': 'Weed' }, 't(`scan.types.${type}`)')).toEqual([]);
  });
});

describe('findTranslationProblems', () => {
  it('reports a missing key', () => {
    expect(findTranslationProblems({ 'scan.title': 'Scan' }, {}, 'de')).toEqual([
      'scan.title: missing',
    ]);
  });

  it('reports a key that English lacks', () => {
    expect(findTranslationProblems({}, { 'scan.title': 'Scan' }, 'de')).toEqual([
      'scan.title: unexpected',
    ]);
  });

  it('reports a wrong placeholder', () => {
    expect(findTranslationProblems({ mm: '{{value}} mm' }, { mm: '{{wert}} mm' }, 'de')).toEqual([
      'mm: expected the placeholders [{{value}}]',
    ]);
  });

  it('reports the plural forms that a language lacks', () => {
    expect(findTranslationProblems(SCAN_COUNT, SCAN_COUNT, 'pl')).toEqual([
      'scan.left_few: missing',
      'scan.left_many: missing',
    ]);
  });

  it('requires the count in a form that covers several numbers', () => {
    const croatian = {
      ...SCAN_COUNT,
      'scan.left_few': '{{count, number}}',
      'scan.left_one': 'Jedno',
    };

    expect(findTranslationProblems(SCAN_COUNT, croatian, 'hr')).toEqual([
      'scan.left_one: expected the placeholders [{{count, number}}]',
    ]);
  });

  it('reports a sentence left in English', () => {
    const english = { tip: 'Mow the lawn every week.' };

    expect(findTranslationProblems(english, english, 'de')).toEqual(['tip: untranslated']);
  });
});
