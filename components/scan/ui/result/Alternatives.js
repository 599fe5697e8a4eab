import { useTranslation } from 'react-i18next';

import { useSpeciesNames } from '../../../shared/hooks/useSpeciesNames';
import { Chip, Row, SectionLabel } from '../../../ui';

/** The other `species` that a grass or weed could be. */
export function Alternatives({ type, species, onChoose }) {
  const { t } = useTranslation();
  const { getGrassName, getWeedName } = useSpeciesNames();
  const getCatalogName = type === 'grass' ? getGrassName : getWeedName;

  return (
    <>
      <SectionLabel label={t('result.alternatives')} />
      <Row role="radiogroup" aria-label={t('result.alternatives')}>
        {species.map((alternative) => (
          <Chip
            key={alternative.name}
            label={alternative.speciesId ? getCatalogName(alternative.speciesId) : alternative.name}
            isSelected={false}
            onPress={() => onChoose(alternative)}
          />
        ))}
      </Row>
    </>
  );
}
