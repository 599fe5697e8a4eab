// TexasET's bands: the first 0.1 in evaporates, and rain beyond 2 in runs off or drains.
const RAIN_BANDS = [
  { fromMm: 2.54, toMm: 25.4, share: 1 },
  { fromMm: 25.4, toMm: 50.8, share: 2 / 3 },
];

/** Returns the part of one day's rain that the roots can use. */
export function calculateEffectiveRainMm(rainMm) {
  return RAIN_BANDS.reduce(
    (sum, { fromMm, toMm, share }) => sum + Math.max(0, Math.min(rainMm, toMm) - fromMm) * share,
    0,
  );
}
