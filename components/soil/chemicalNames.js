// Formulas and the names of laboratory methods are the same in every language.
export const NUTRIENT_SYMBOLS = {
  n: { element: 'N', oxide: 'NO₃' },
  p: { element: 'P', oxide: 'P₂O₅' },
  k: { element: 'K', oxide: 'K₂O' },
};

export const EXTRACTANT_NAMES = { mehlich3: 'Mehlich-3', bray1: 'Bray-1', olsen: 'Olsen' };
