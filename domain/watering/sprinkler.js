import { MM_PER_INCH } from '../units';

// The instructions in `watering.sprinkler.steps.run` state this duration.
const CONTAINER_TEST_MINUTES = 15;
// Millimetres and inches: about 4 to 200 mm an hour.
export const CONTAINER_DEPTH_RANGES = {
  metric: { min: 1, max: 50 },
  imperial: { min: 0.04, max: 2 },
};

export function convertDepthToMm(value, unitSystem) {
  return unitSystem === 'imperial' ? value * MM_PER_INCH : value;
}

export function calculateSprinklerRateMmPerHour(containerDepthMm) {
  return (containerDepthMm * 60) / CONTAINER_TEST_MINUTES;
}

export function calculateSprinklerMinutes(amountMm, rateMmPerHour) {
  return Math.round((amountMm / rateMmPerHour) * 60);
}
