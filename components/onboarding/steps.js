/** The profile fields that onboarding asks for, in order. Each is also the name of its route. */
export const QUESTION_STEPS = [
  'unitSystem',
  'location',
  'climateZone',
  'grassType',
  'soilType',
  'area',
];

export const STEPS = [...QUESTION_STEPS, 'disclaimer'];
