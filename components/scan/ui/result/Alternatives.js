import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { listSpeciesChoices } from '../../../../domain/scan/alternatives';
import { SPACING } from '../../../../styles/tokens';
import { Chip, Row, SectionLabel } from '../../../ui';
import { useSpeciesTitle } from '../../hooks/useSpeciesTitle';

/** The other species that a grass or weed could be. Renders nothing without any. */
export function Alternatives({ scan, onChoose }) {
  const { t } = useTranslation();
  const getSpeciesTitle = useSpeciesTitle();
  const choices = listSpeciesChoices(scan);

  if (choices.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel label={t('result.alternatives')} />
      <Row role="radiogroup" aria-label={t('result.alternatives')} style={styles.row}>
        {choices.map((alternative) => (
          <Chip
            key={alternative.name}
            label={getSpeciesTitle(scan.type, alternative)}
            isSelected={alternative.isSelected}
            style={styles.chip}
            onPress={() => onChoose(alternative)}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  chip: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: SPACING.md },
});
