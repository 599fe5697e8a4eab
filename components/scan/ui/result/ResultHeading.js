import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isScanUncertain, isSpeciesChosenByUser } from '../../../../domain/scan/scan';
import { SPACING } from '../../../../styles/tokens';
import { useScanDate } from '../../../history/hooks/useScanDate';
import { useFormatters } from '../../../common/hooks/useFormatters';
import { Row, Tag, Text } from '../../../ui';
import { useScanTitle } from '../../hooks/useScanTitle';

function ConfidenceTag({ scan }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();

  if (isSpeciesChosenByUser(scan)) {
    return <Tag icon="account-check" label={t('result.chosenByUser')} />;
  }
  const label = t('result.confidence', { percent: formatPercent(scan.confidence) });
  return isScanUncertain(scan) ? (
    <Tag tone="warning" icon="help-circle" label={label} />
  ) : (
    <Tag icon="check-decagram" label={label} />
  );
}

export function ResultHeading({ scan, hasDate }) {
  const { t } = useTranslation();
  const getScanTitle = useScanTitle();
  const getScanDate = useScanDate();
  const { scientificName, season, weedClass, lifeCycle } = scan.result;
  const hasSpecies = scan.type === 'grass' || scan.type === 'weed';
  // Typed soil values have no confidence.
  const confidenceTag = scan.imageFileName !== null && <ConfidenceTag scan={scan} />;

  return (
    <View>
      <Row style={styles.line}>
        <Text role="heading" variant="title" style={styles.text}>
          {hasSpecies ? getScanTitle(scan) : t(`scan.types.${scan.type}`)}
        </Text>
        {!hasSpecies && confidenceTag}
      </Row>
      <Row style={styles.line}>
        {Boolean(scientificName) && (
          <Text variant="bodyItalic" color="secondaryText" style={styles.text}>
            {scientificName}
          </Text>
        )}
        {hasDate && <Text color="secondaryText">{getScanDate(scan)}</Text>}
      </Row>
      {hasSpecies && (
        <Row style={styles.tags}>
          {season && <Tag tone="info" label={t(`species.seasons.${season}`)} />}
          {weedClass && <Tag tone="warning" label={t(`result.weedClasses.${weedClass}`)} />}
          {lifeCycle && <Tag tone="neutral" label={t(`result.lifeCycles.${lifeCycle}`)} />}
          {confidenceTag}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: 'space-between', rowGap: SPACING.xs },
  text: { flexShrink: 1 },
  tags: { marginTop: SPACING.sm, gap: 6 },
});
