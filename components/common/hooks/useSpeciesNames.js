import { useTranslation } from 'react-i18next';

import { findGrass, findWeed } from '../../../domain/catalog';
import { useProfile } from './useProfile';

/** Names catalog species in the user's language and, in English, as the lawn's country does. */
export function useSpeciesNames() {
  const { t } = useTranslation();
  const { language, countryCode } = useProfile();

  const getRegionalName = (species) =>
    language === 'en' ? species?.regionalNames[countryCode] : undefined;

  return {
    getGrassName: (grassId) =>
      grassId
        ? (getRegionalName(findGrass(grassId)) ?? t(`species.grasses.${grassId}`))
        : t('species.unknownGrass'),
    getWeedName: (weedId) => getRegionalName(findWeed(weedId)) ?? t(`species.weeds.${weedId}`),
  };
}
