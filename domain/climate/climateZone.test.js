import * as fc from 'fast-check';

import { CLIMATE_ZONES } from '../profile';
import { suggestClimateZone } from './climateZone';

describe('with a position', () => {
  it.each([
    ['Columbus', 39.96, -83, 'cold'],
    ['Dallas', 32.78, -96.81, 'subtropical'],
    ['Minneapolis', 44.98, -93.26, 'cold'],
    ['Seattle', 47.61, -122.33, 'maritime'],
    ['Los Angeles', 34.05, -118.24, 'mediterranean'],
    ['Miami', 25.77, -80.19, 'tropical'],
    ['London', 51.51, -0.13, 'maritime'],
    ['Calgary', 51.05, -114.09, 'cold'],
    ['Berlin', 52.52, 13.41, 'maritime'],
    ['Madrid', 40.42, -3.7, 'mediterranean'],
    ['Stockholm', 59.33, 18.07, 'cold'],
    ['Sydney', -33.87, 151.21, 'subtropical'],
    ['Melbourne', -37.81, 144.96, 'maritime'],
    ['Perth', -31.95, 115.86, 'mediterranean'],
    ['Tokyo', 35.69, 139.69, 'transition'],
    ['São Paulo', -23.55, -46.64, 'subtropical'],
    ['Singapore', 1.29, 103.85, 'tropical'],
  ])('gives the reference city %s (%d, %d) the zone %s', (_name, lat, lon, expectedZone) => {
    expect(suggestClimateZone({ lat, lon, countryCode: null })).toBe(expectedZone);
  });

  it.each([
    ['Richmond', 37.55, -77.46, 'transition'],
    ['Memphis', 35.15, -90.05, 'transition'],
    ['Buffalo', 42.89, -78.88, 'cold'],
    ['New Orleans', 29.95, -90.08, 'subtropical'],
    ['San Diego', 32.72, -117.16, 'mediterranean'],
    ['Ottawa', 45.41, -75.7, 'cold'],
    ['Hamburg', 53.55, 9.99, 'maritime'],
    ['Plymouth', 50.37, -4.14, 'maritime'],
    ['Kraków', 50.06, 19.94, 'cold'],
    ['Naples', 40.85, 14.27, 'mediterranean'],
    ['Wellington', -41.29, 174.78, 'maritime'],
    ['Nagoya', 35.18, 136.91, 'transition'],
    ['Colombo', 6.94, 79.85, 'tropical'],
  ])(
    'gives %s (%d, %d), which is not in the table, the zone %s',
    (_name, lat, lon, expectedZone) => {
      expect(suggestClimateZone({ lat, lon, countryCode: null })).toBe(expectedZone);
    },
  );

  it('prefers the position to the country', () => {
    expect(suggestClimateZone({ lat: 1.29, lon: 103.85, countryCode: 'GB' })).toBe('tropical');
  });

  it('gives every position a zone', () => {
    const position = fc.record({
      lat: fc.double({ min: -90, max: 90, noNaN: true }),
      lon: fc.double({ min: -180, max: 180, noNaN: true }),
    });

    fc.assert(
      fc.property(position, (value) => {
        expect(CLIMATE_ZONES).toContain(suggestClimateZone(value));
      }),
      { seed: 1 },
    );
  });
});

describe('without a position', () => {
  it.each([
    ['GB', 'maritime'],
    ['DE', 'maritime'],
    ['FI', 'cold'],
    ['SG', 'tropical'],
  ])('gives %s its only zone, %s', (countryCode, expectedZone) => {
    expect(suggestClimateZone({ lat: null, lon: null, countryCode })).toBe(expectedZone);
  });

  it.each(['US', 'AU', 'AQ', null])('suggests nothing for country %s', (countryCode) => {
    expect(suggestClimateZone({ lat: null, lon: null, countryCode })).toBeNull();
  });
});
