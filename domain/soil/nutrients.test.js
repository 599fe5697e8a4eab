import * as fc from 'fast-check';
import { NUTRIENTS, rateNutrient } from './nutrients';

function rateValue(nutrient, value, details, soilType = 'loam') {
  return rateNutrient({ nutrient, value, details, soilType });
}

describe('rateNutrient', () => {
  it('keeps a level given in words', () => {
    expect(rateValue('p', 'low')).toBe('low');
  });

  it('prefers a printed rating to the thresholds', () => {
    expect(rateValue('k', '20', { unit: 'ppm', rating: 'high' })).toBe('high');
  });

  it('gives no level to a number with neither unit nor rating', () => {
    expect(rateValue('k', '20', { unit: null, rating: null })).toBeNull();
  });

  it('gives no level to an absent value', () => {
    expect(rateValue('k', null, { unit: 'ppm' })).toBeNull();
  });

  it.each([
    ['mehlich3', '26', 'low'],
    ['mehlich3', '27', 'medium'],
    ['mehlich3', '55', 'high'],
    ['bray1', '14', 'low'],
    ['bray1', '31', 'high'],
    ['olsen', '11', 'low'],
    ['olsen', '28', 'medium'],
    [null, '11', 'low'],
    [null, '20', null],
    [null, '60', 'high'],
  ])('rates phosphorus by %s at %s ppm as %s', (extractant, value, expectedLevel) => {
    expect(rateValue('p', value, { unit: 'ppm', extractant })).toBe(expectedLevel);
  });

  it.each([
    ['15', 'low'],
    ['16', 'medium'],
    ['26', 'high'],
  ])('rates Olsen phosphorus at %s mg/L as %s on the UK scale', (value, expectedLevel) => {
    expect(rateValue('p', value, { unit: 'mgPerL', extractant: 'olsen' })).toBe(expectedLevel);
  });

  it.each([
    ['sand', 'medium'],
    ['clay', 'low'],
  ])('rates 60 ppm of potassium in %s as %s', (soilType, expectedLevel) => {
    expect(rateValue('k', '60', { unit: 'ppm' }, soilType)).toBe(expectedLevel);
  });

  it.each([
    ['140', { unit: 'lbPerAcre' }, 'low'],
    ['160', { unit: 'kgPerHa' }, 'low'],
    ['10', { unit: 'mgPer100g' }, 'medium'],
    ['0.5', { unit: 'cmolPerKg' }, 'high'],
    ['85', { unit: 'ppm', form: 'oxide' }, 'low'],
  ])('converts potassium of %s %j before rating it %s', (value, details, expectedLevel) => {
    expect(rateValue('k', value, details)).toBe(expectedLevel);
  });

  it.each([
    ['1', 'low'],
    ['2', 'medium'],
    ['3', 'high'],
    ['45', null],
  ])('rates index %s as %s', (value, expectedLevel) => {
    expect(rateValue('p', value, { unit: 'index' })).toBe(expectedLevel);
  });

  it('gives no level to phosphorus in cmol/kg', () => {
    expect(rateValue('p', '0.01', { unit: 'cmolPerKg' })).toBeNull();
  });

  it('rates the same concentration equally in ppm and lb/acre', () => {
    fc.assert(
      fc.property(fc.constantFrom(...NUTRIENTS), fc.nat(400), (nutrient, ppm) => {
        expect(rateValue(nutrient, ppm * 2, { unit: 'lbPerAcre' })).toBe(
          rateValue(nutrient, ppm, { unit: 'ppm' }),
        );
      }),
      { seed: 1 },
    );
  });
});
