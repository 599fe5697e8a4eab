import { MM_PER_INCH } from '../units';

export const CONTAINER_TEST_MINUTES = 15;
// 4 to 200 mm an hour, which spans oscillating sprinklers and fixed spray heads.
export const CONTAINER_DEPTH_RANGE_MM = { min: 1, max: 50.8 };

export function convertDepthToMm(value, unitSystem) {
  return unitSystem === 'imperial' ? value * MM_PER_INCH : value;
}

export function isContainerDepthInRange(depthMm) {
  return depthMm >= CONTAINER_DEPTH_RANGE_MM.min && depthMm <= CONTAINER_DEPTH_RANGE_MM.max;
}

export function calculateSprinklerRateMmPerHour(containerDepthMm) {
  return (containerDepthMm * 60) / CONTAINER_TEST_MINUTES;
}

export function calculateSprinklerMinutes(amountMm, rateMmPerHour) {
  return Math.round((amountMm / rateMmPerHour) * 60);
}
