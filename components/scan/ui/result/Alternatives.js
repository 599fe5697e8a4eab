import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { SPACING } from '../../../../styles/tokens';
import { Chip, Row, SectionLabel } from '../../../ui';
import { useSpeciesTitle } from '../../hooks/useSpeciesTitle';

// Two chips share a row unless the text is enlarged.
const MIN_CHIP_WIDTH = 136;

/** The other `species` that a grass or weed could be. */
export function Alternatives({ type, species, onChoose }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const getSpeciesTitle = useSpeciesTitle();

  return (
    <>
      <SectionLabel label={t('result.alternatives')} />
      <Row style={styles.row}>
        {species.map((alternative) => (
          <Chip
            key={alternative.name}
            label={getSpeciesTitle(type, alternative)}
            role="button"
            style={[styles.chip, { flexBasis: MIN_CHIP_WIDTH * fontScale }]}
            onPress={() => onChoose(alternative)}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  chip: { flexGrow: 1, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
});
