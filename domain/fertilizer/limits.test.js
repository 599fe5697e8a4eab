import { getNitrogenLimits } from './limits';

describe('getNitrogenLimits', () => {
  it.each([
    ['tallFescue', 'transition', 4.9, 20],
    ['bermuda', 'subtropical', 4.9, 29],
    ['centipede', 'subtropical', 2.5, 10],
    [null, 'cold', 4.9, 20],
    [null, 'tropical', 2.5, 10],
  ])(
    'allows %s in a %s zone %d g/m² at once and %d a year',
    (grassType, climateZone, singleGramsPerM2, annualGramsPerM2) => {
      expect(getNitrogenLimits({ grassType, climateZone })).toEqual({
        singleGramsPerM2,
        annualGramsPerM2,
      });
    },
  );
});
