import { NUTRIENT_LEVELS, NUTRIENTS } from './nutrients';
import { PH_RANGE } from './ph';

export const SOIL_FIELDS = ['ph', ...NUTRIENTS];

const AMOUNT_RANGE = { min: 0, max: 100000 };
const EMPTY_DETAILS = { unit: null, rating: null, form: null, extractant: null };

export const EMPTY_SOIL_RESULT = {
  type: 'soil',
  confidence: 1,
  ph: null,
  phMethod: null,
  n: null,
  p: null,
  k: null,
  nutrientDetails: { n: EMPTY_DETAILS, p: EMPTY_DETAILS, k: EMPTY_DETAILS },
  amendments: [],
};

export function isNumericValue(value) {
  return value !== null && !NUTRIENT_LEVELS.includes(value);
}

/**
 * Returns the editable state of one field. A nutrient's `choice` is a level, 'number' or null.
 * `formatValue` turns a number into the text of an input.
 */
export function createSoilDraft(result, field, formatValue) {
  if (field === 'ph') {
    return {
      text: result.ph === null ? '' : formatValue(result.ph),
      method: result.phMethod ?? 'water',
    };
  }
  const value = result[field];
  const { unit, form, extractant } = result.nutrientDetails[field];
  return isNumericValue(value)
    ? { choice: 'number', text: formatValue(Number(value)), unit, form, extractant }
    : { choice: value, text: '', unit, form, extractant };
}

function applyPhDraft(result, { text, method }, parseText) {
  if (text.trim() === '') return { result: { ...result, ph: null, phMethod: null } };
  const { value, error } = parseText(text, PH_RANGE);
  return error ? { error } : { result: { ...result, ph: value, phMethod: method } };
}

function setNutrient(result, nutrient, value, details) {
  // A printed rating described the previous value, so it is not kept.
  const nutrientDetails = {
    ...result.nutrientDetails,
    [nutrient]: { ...EMPTY_DETAILS, ...details },
  };
  return { ...result, [nutrient]: value, nutrientDetails };
}

/**
 * Returns `{ result }` with the draft of `field` applied, or `{ error }`.
 * `parseText(text, range)` returns `{ value }` or `{ error }`.
 */
export function applySoilDraft(result, field, draft, parseText) {
  if (field === 'ph') return applyPhDraft(result, draft, parseText);
  const { choice, text, ...details } = draft;
  if (choice !== 'number') return { result: setNutrient(result, field, choice) };
  const { value, error } = parseText(text, AMOUNT_RANGE);
  if (error) return { error };
  return { result: setNutrient(result, field, String(Number(value.toFixed(3))), details) };
}
