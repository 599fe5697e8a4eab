import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isScanUncertain, isSpeciesChosenByUser } from '../../../../domain/scan/scan';
import { SPACING } from '../../../../styles/tokens';
import { useScanDate } from '../../../history/hooks/useScanDate';
import { useFormatters } from '../../../shared/hooks/useFormatters';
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
  const isTyped = scan.imageFileName === null;
  // The soil and health sections begin with the finding that would be the title.
  const hasSpecies = scan.type === 'grass' || scan.type === 'weed';

  return (
    <View style={styles.heading}>
      <View>
        <Text role="heading" variant="title">
          {hasSpecies ? getScanTitle(scan) : t(`scan.types.${scan.type}`)}
        </Text>
        {Boolean(scientificName) && (
          <Text color="secondaryText" style={styles.scientificName}>
            {scientificName}
          </Text>
        )}
      </View>
      {(!isTyped || hasDate) && (
        <Row style={styles.tags}>
          {season && <Tag tone="info" label={t(`species.seasons.${season}`)} />}
          {weedClass && <Tag tone="warning" label={t(`result.weedClasses.${weedClass}`)} />}
          {lifeCycle && <Tag tone="neutral" label={t(`result.lifeCycles.${lifeCycle}`)} />}
          {!isTyped && <ConfidenceTag scan={scan} />}
          {hasDate && <Tag tone="neutral" icon="calendar-blank" label={getScanDate(scan)} />}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.sm },
  scientificName: { fontStyle: 'italic' },
  tags: { gap: 6 },
});
