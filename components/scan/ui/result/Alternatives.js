import { useTranslation } from 'react-i18next';

import { Chip, Row, SectionLabel } from '../../../ui';
import { useSpeciesTitle } from '../../hooks/useSpeciesTitle';

/** The other `species` that a grass or weed could be. */
export function Alternatives({ type, species, onChoose }) {
  const { t } = useTranslation();
  const getSpeciesTitle = useSpeciesTitle();

  return (
    <>
      <SectionLabel label={t('result.alternatives')} />
      <Row role="radiogroup" aria-label={t('result.alternatives')}>
        {species.map((alternative) => (
          <Chip
            key={alternative.name}
            label={getSpeciesTitle(type, alternative)}
            isSelected={false}
            onPress={() => onChoose(alternative)}
          />
        ))}
      </Row>
    </>
  );
}
