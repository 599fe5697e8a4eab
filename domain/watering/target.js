import { LEVEL_AMOUNTS_MM } from './waterLog';

// Millimetres and inches.
export const TARGET_RANGES = { metric: { min: 6, max: 100 }, imperial: { min: 0.25, max: 4 } };

/**
 * Converts a typed target. Inches go to the nearest quarter and count as the levels do (6 mm a
 * quarter, 25 mm an inch), so that one Deep watering is 100% of "1 in".
 */
export function convertTargetToMm(value, unitSystem) {
  if (unitSystem === 'metric') return Math.round(value);
  const quarterCount = Math.round(value * 4);
  return (
    Math.floor(quarterCount / 4) * LEVEL_AMOUNTS_MM.deep +
    (quarterCount % 4) * LEVEL_AMOUNTS_MM.light
  );
}
