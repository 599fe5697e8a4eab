import { calculateEffectiveRainMm } from './effectiveRain';

it.each([
  [2, 0],
  [10, 7.46],
  [38.1, 31.33],
  [76.2, 39.79],
])('counts %d mm of rain as %d mm', (rainMm, expected) => {
  expect(calculateEffectiveRainMm(rainMm)).toBeCloseTo(expected, 2);
});
