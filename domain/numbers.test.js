import * as fc from 'fast-check';

import { parseNumber } from './numbers';

describe('parseNumber', () => {
  it.each([
    ['9,000', '.', 9000],
    ['9.000', ',', 9000],
    ['9 000', ',', 9000],
    ['9\u202f000', ',', 9000],
    ["9'000", '.', 9000],
    ['1,00,000', '.', 100000],
    ['1,200,000', ',', 1200000],
    ['٩٬٠٠٠', '٫', 9000],
  ])('reads the grouping in %s where the decimal mark is %s', (text, separator, expected) => {
    expect(parseNumber(text, separator)).toEqual({ value: expected });
  });

  it.each([
    ['6,5', '.', 6.5],
    ['6,5', ',', 6.5],
    ['6.5', ',', 6.5],
    ['.5', '.', 0.5],
    ['6.', '.', 6],
    ['0,125', '.', 0.125],
    ['1,200.5', ',', 1200.5],
    ['1.200,5', '.', 1200.5],
    ['٦٫٥', '.', 6.5],
    ['۶.۵', '.', 6.5],
    ['６．５', '.', 6.5],
  ])('reads the fraction in %s where the decimal mark is %s', (text, separator, expected) => {
    expect(parseNumber(text, separator)).toEqual({ value: expected });
  });

  it('ignores surrounding spaces', () => {
    expect(parseNumber('  240 ', '.')).toEqual({ value: 240 });
  });

  it('reports the decimal mark before three digits as ambiguous', () => {
    expect(parseNumber('9,000', ',')).toEqual({ error: 'ambiguous' });
  });

  it('reports blank text as empty', () => {
    expect(parseNumber('  ', '.')).toEqual({ error: 'empty' });
  });

  it.each(['abc', '1.2.3', '6 5', '-4', '1e3', '.', '12,34,5'])('rejects %s', (text) => {
    expect(parseNumber(text, '.')).toEqual({ error: 'notANumber' });
  });

  it.each([
    ['en-US', '.'],
    ['de-DE', ','],
    ['fr-FR', ','],
    ['de-CH', '.'],
    ['en-IN', '.'],
    ['ar-EG', '٫'],
  ])('reads back any amount formatted for %s', (locale, separator) => {
    const property = fc.property(fc.nat(1e9), (hundredths) => {
      const value = hundredths / 100;
      expect(parseNumber(value.toLocaleString(locale), separator)).toEqual({ value });
    });
    fc.assert(property, { seed: 1 });
  });
});
