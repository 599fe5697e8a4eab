import { createI18n } from './createI18n';
import { createDateFormatters } from './dateFormatters';
import { createQuantityFormatters } from './quantityFormatters';

const { t } = createI18n('en');
const metric = createQuantityFormatters({ t, locale: 'en-GB', unitSystem: 'metric' });
const imperial = createQuantityFormatters({ t, locale: 'en-US', unitSystem: 'imperial' });
const dates = createDateFormatters({ t, locale: 'en-GB' });

it.each([
  [6, '0.25\u00a0in'],
  [12, '0.5\u00a0in'],
  [25, '1\u00a0in'],
])('shows %d mm of water as %s', (depthMm, expected) => {
  expect(imperial.formatDepth(depthMm)).toBe(expected);
});

it('shows a mowing height in quarter inches', () => {
  expect(imperial.formatHeightRange({ min: 64, max: 89 })).toBe('2.5–3.5\u00a0in');
});

it('shows a rate in pounds per 1,000 square feet', () => {
  expect(imperial.formatRate(4.882)).toBe('1\u00a0lb per 1,000 sq ft');
});

it('shows a mass over 1,000 g in kilograms', () => {
  expect(metric.formatMass(57_600)).toBe('58\u00a0kg');
});

it('shows a mass under a pound in ounces', () => {
  expect(imperial.formatMass(226.8)).toBe('8\u00a0oz');
});

it('shows a temperature just below zero without a sign', () => {
  expect(metric.formatTemperature(-0.2)).toBe('0°');
});

it('uses the decimal mark of the locale', () => {
  const german = createQuantityFormatters({ t, locale: 'de-DE', unitSystem: 'metric' });

  expect(german.formatNumber(6.5, 1)).toBe('6,5');
});

it('names yesterday across a month boundary', () => {
  expect(dates.formatRelativeDay('2027-04-30', '2027-05-01')).toBe('Yesterday');
});

it('adds the year to a date in another year', () => {
  expect(dates.formatRelativeDay('2026-04-06', '2027-05-01')).toBe('6 April 2026');
});

it.each([
  [5_260, '12\u00a0lb', '24\u00a0lb'],
  [162, '5.7\u00a0oz', '11.4\u00a0oz'],
])('shows %d g as %s and twice that as %s', (massGrams, expectedDose, expectedTotal) => {
  expect([imperial.formatMass(massGrams), imperial.formatMassMultiple(massGrams, 2)]).toEqual([
    expectedDose,
    expectedTotal,
  ]);
});

it('isolates a temperature from right-to-left text', () => {
  const hebrew = createQuantityFormatters({
    t,
    locale: 'he',
    unitSystem: 'metric',
    isRightToLeft: true,
  });

  expect(hebrew.formatTemperature(-2)).toBe('\u2066−2°\u2069');
});
