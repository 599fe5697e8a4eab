import { getHemisphere } from './hemisphere';

it.each([
  [-33.9, 'GB', 'south'],
  [2.8, 'BR', 'north'],
  [0, 'EC', 'north'],
])('uses latitude %d ahead of country %s', (lat, countryCode, expected) => {
  expect(getHemisphere({ lat, countryCode })).toBe(expected);
});

it.each([
  ['AU', 'south'],
  ['BR', 'south'],
  ['ZA', 'south'],
  ['US', 'north'],
  [null, 'north'],
])('without a latitude, puts country %s in the %s', (countryCode, expected) => {
  expect(getHemisphere({ lat: null, countryCode })).toBe(expected);
});
