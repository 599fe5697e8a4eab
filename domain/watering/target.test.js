import * as fc from 'fast-check';

import { convertToQuarterInches } from '../units';
import { convertTargetToMm } from './target';

describe('convertTargetToMm', () => {
  it.each([
    [0.5, 12],
    [1, 25],
    [1.5, 37],
    [1.3, 31],
  ])('stores %d in as %d mm, which whole waterings add up to', (inches, expected) => {
    expect(convertTargetToMm(inches, 'imperial')).toBe(expected);
  });

  it('shows every quarter-inch target as it was typed', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 16 }), (quarterCount) => {
        const targetMm = convertTargetToMm(quarterCount / 4, 'imperial');

        expect(convertToQuarterInches(targetMm)).toBe(quarterCount / 4);
      }),
      { seed: 1 },
    );
  });
});
