// Code points of zero in the Arabic-Indic, Persian, Devanagari and Thai digit blocks.
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x0e50];
const DIRECTION_MARKS = /[\u061c\u200e\u200f]/g;
// Marks that only ever group digits: spaces, apostrophes and the Arabic thousands separator.
const GROUPING_MARKS = /[\s'’\u066c]/g;

// Groups of two digits occur in India: 1,00,000.
const GROUPED_INTEGER = /^[1-9]\d{0,2}([., ]\d{2,3})*[., ]\d{3}$/;
const DECIMAL_NUMBER = /^(.*)([.,\u066b])(\d*)$/;

function normalizeDigit(character) {
  const codePoint = character.codePointAt(0);
  const zeroCodePoint = ZERO_CODE_POINTS.find((zero) => codePoint >= zero && codePoint <= zero + 9);
  return zeroCodePoint === undefined ? character : String(codePoint - zeroCodePoint);
}

function normalizeText(text) {
  return [...text.normalize('NFKC')]
    .map(normalizeDigit)
    .join('')
    .replace(DIRECTION_MARKS, '')
    .trim()
    .replace(GROUPING_MARKS, ' ');
}

function isGroupedInteger(text) {
  return GROUPED_INTEGER.test(text) && new Set(text.match(/\D/g)).size === 1;
}

function isInteger(text) {
  return /^\d+$/.test(text) || isGroupedInteger(text);
}

function removeMarks(text) {
  return text.replace(/\D/g, '');
}

/**
 * Reads a non-negative number as people type it. `decimalSeparator` is that of the user's region.
 *
 * Returns `{ value }`, or `{ error }` with `empty`, `notANumber` or `ambiguous`. The region's
 * decimal mark before exactly three digits is ambiguous: "9,000" in Germany may mean 9 or 9000.
 */
export function parseNumber(typedText, decimalSeparator) {
  const text = normalizeText(typedText);
  if (text === '') {
    return { error: 'empty' };
  }
  if (isInteger(text)) {
    const marks = text.replace(/\d/g, '');
    return marks === decimalSeparator
      ? { error: 'ambiguous' }
      : { value: Number(removeMarks(text)) };
  }

  const [, integerPart, decimalMark, fractionPart] = text.match(DECIMAL_NUMBER) ?? [];
  const isValid =
    decimalMark !== undefined &&
    (integerPart === '' ? fractionPart !== '' : isInteger(integerPart)) &&
    !integerPart.includes(decimalMark);
  return isValid
    ? { value: Number(`${removeMarks(integerPart)}.${fractionPart}`) }
    : { error: 'notANumber' };
}
