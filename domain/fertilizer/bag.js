import * as z from 'zod';

import { NUTRIENTS } from '../soil/nutrients';
import { GRAMS_PER_POUND } from '../units';

const PERCENT_RANGE = { min: 0, max: 100 };
// In kilograms or pounds, as typed.
const SIZE_RANGE = { min: 0.1, max: 2500 };

const percentSchema = z.number().min(PERCENT_RANGE.min).max(PERCENT_RANGE.max);

export const bagSchema = z.object({
  n: percentSchema,
  p: percentSchema,
  k: percentSchema,
  massGrams: z.number().positive(),
  isSlowRelease: z.boolean(),
});

export function getGramsPerSizeUnit(unitSystem) {
  return unitSystem === 'imperial' ? GRAMS_PER_POUND : 1000;
}

/**
 * Reads the calculator's `form`: `{ n, p, k, size }` as typed, and `isSlowRelease`. An empty
 * percentage is 0. `parseText(text, range)` returns `{ value }` or `{ error }`.
 *
 * Returns `{ bag, errors, isOverFull }`; `bag` is null until the form is complete and valid.
 */
export function parseBagForm(form, unitSystem, parseText) {
  const parseField = (name, range) =>
    form[name].trim() === '' ? { value: 0 } : parseText(form[name], range);
  const [n, p, k] = NUTRIENTS.map((nutrient) => parseField(nutrient, PERCENT_RANGE));
  const size = parseField('size', SIZE_RANGE);
  const totalPercent = n.value + p.value + k.value;
  const isOverFull = totalPercent > PERCENT_RANGE.max;
  const isComplete = totalPercent > 0 && !isOverFull && size.value > 0;

  const bag = {
    n: n.value,
    p: p.value,
    k: k.value,
    massGrams: size.value * getGramsPerSizeUnit(unitSystem),
    isSlowRelease: form.isSlowRelease,
  };
  return {
    bag: isComplete ? bag : null,
    errors: { n: n.error, p: p.error, k: k.error, size: size.error },
    isOverFull,
  };
}
