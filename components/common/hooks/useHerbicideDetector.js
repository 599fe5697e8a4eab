import { useTranslation } from 'react-i18next';

import { HERBICIDE_INGREDIENTS, mentionsHerbicide } from '../../../domain/herbicides';

/** Returns a function that tells whether text in the user's language or English names a herbicide. */
export function useHerbicideDetector() {
  const { t } = useTranslation();

  return function detectHerbicide(text) {
    return mentionsHerbicide(text, [
      ...t('herbicides.terms').split(','),
      ...t('herbicides.terms', { lng: 'en' }).split(','),
      ...HERBICIDE_INGREDIENTS.map((ingredient) => t(`herbicides.ingredients.${ingredient}`)),
    ]);
  };
}
