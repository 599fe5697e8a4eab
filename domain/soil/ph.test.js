import { assessPh } from './ph';

describe('assessPh', () => {
  it.each([
    ['tallFescue', 5.9, 'tooAcidic'],
    ['tallFescue', 6, 'ideal'],
    ['tallFescue', 7, 'ideal'],
    ['tallFescue', 7.5, 'acceptable'],
    ['tallFescue', 7.6, 'tooAlkaline'],
    ['centipede', 5.2, 'ideal'],
    ['centipede', 6.8, 'tooAlkaline'],
    ['seashorePaspalum', 8, 'ideal'],
    [null, 5.9, 'tooAcidic'],
  ])('rates %s at pH %d as %s', (grassType, ph, expectedStatus) => {
    expect(assessPh({ ph, grassType }).status).toBe(expectedStatus);
  });

  it.each([null, undefined, 2.9, 10.1, NaN])('returns null for pH %s', (ph) => {
    expect(assessPh({ ph, grassType: null })).toBeNull();
  });

  it.each([
    ['water', 5],
    ['cacl2', 5.62],
    ['kcl', 6.14],
  ])('converts pH 5 measured in %s to %d in water', (phMethod, expectedPh) => {
    expect(assessPh({ ph: 5, phMethod, grassType: null }).waterPh).toBe(expectedPh);
  });
});
