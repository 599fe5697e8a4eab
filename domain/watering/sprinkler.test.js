import * as fc from 'fast-check';

import {
  calculateSprinklerMinutes,
  calculateSprinklerRateMmPerHour,
  convertDepthToMm,
} from './sprinkler';
import { LEVEL_AMOUNTS_MM } from './waterLog';

function listLevelMinutes(depth, unitSystem) {
  const rate = calculateSprinklerRateMmPerHour(convertDepthToMm(depth, unitSystem));
  return Object.values(LEVEL_AMOUNTS_MM).map((mm) => calculateSprinklerMinutes(mm, rate));
}

it('turns 5 mm in 15 minutes into minutes for each level', () => {
  expect(listLevelMinutes(5, 'metric')).toEqual([18, 36, 75]);
});

it('gives the same minutes for a depth measured in millimetres or inches', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 32 }), (sixteenthCount) => {
      const depthMm = (sixteenthCount * 15875) / 10000;

      expect(listLevelMinutes(sixteenthCount / 16, 'imperial')).toEqual(
        listLevelMinutes(depthMm, 'metric'),
      );
    }),
    { seed: 1 },
  );
});
