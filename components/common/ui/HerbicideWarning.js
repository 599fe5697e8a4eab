import { useTranslation } from 'react-i18next';

import { getHerbicideTolerance } from '../../../domain/herbicides';
import { Banner } from '../../ui';
import { useProfile } from '../hooks/useProfile';
import { useSpeciesNames } from '../hooks/useSpeciesNames';

/** Accompanies every result, reply and task that advises a herbicide. */
export function HerbicideWarning() {
  const { t } = useTranslation();
  const { grassType } = useProfile();
  const { getGrassName } = useSpeciesNames();
  const tolerance = getHerbicideTolerance(grassType);

  const message = tolerance
    ? t('herbicides.knownGrass', {
        grass: getGrassName(grassType),
        ingredients: tolerance.injurious
          .map((ingredient) => t(`herbicides.ingredients.${ingredient}`))
          .join(t('common.listSeparator')),
      })
    : t('herbicides.unknownGrass');

  return (
    <Banner tone="danger" icon="alert" message={message} detail={t('herbicides.childrenAndPets')} />
  );
}
