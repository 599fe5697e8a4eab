import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PH_RANGE } from '../../../domain/soil/ph';
import { createStylesHook } from '../../../styles/theme';
import { PH_BAND_COLORS, RADIUS, SPACING } from '../../../styles/tokens';
import { useFormatters } from '../../common/hooks/useFormatters';
import { Text } from '../../ui';

const MARKER_SIZE = 18;
const BAND_HEIGHT = 8;

function getOffsetPercent(ph) {
  const ratio = (ph - PH_RANGE.min) / (PH_RANGE.max - PH_RANGE.min);
  return Math.min(1, Math.max(0, ratio)) * 100;
}

/** The range of pH in five bands around the ideal one, with a marker at `waterPh`. */
export function PhScale({ waterPh, idealPh }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const { min, max } = idealPh;
  const edges = [PH_RANGE.min, min - 1, min, max, max + 1, PH_RANGE.max].map(getOffsetPercent);
  const idealPercent = getOffsetPercent((min + max) / 2);

  return (
    <View style={styles.scale}>
      <View aria-hidden style={styles.track}>
        {PH_BAND_COLORS.map((backgroundColor, index) => (
          <View key={backgroundColor} style={{ width: `${edges[index + 1] - edges[index]}%` }}>
            <View style={[styles.band, { backgroundColor }]} />
          </View>
        ))}
        <View style={[styles.marker, { start: `${getOffsetPercent(waterPh)}%` }]} />
      </View>
      <View style={styles.labels}>
        <Text aria-hidden variant="caption" color="secondaryText" style={{ flex: idealPercent }}>
          {formatNumber(PH_RANGE.min)}
        </Text>
        <Text variant="caption" color="secondaryText">
          {t('soil.idealPh', { min: formatNumber(min, 1), max: formatNumber(max, 1) })}
        </Text>
        <View aria-hidden style={{ flex: 100 - idealPercent, alignItems: 'flex-end' }}>
          <Text variant="caption" color="secondaryText">
            {formatNumber(PH_RANGE.max)}
          </Text>
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  scale: { gap: SPACING.xs },
  track: { height: MARKER_SIZE, flexDirection: 'row', alignItems: 'center' },
  band: { height: BAND_HEIGHT, marginHorizontal: 1.5, borderRadius: RADIUS.pill },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginStart: -MARKER_SIZE / 2,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: colors.text,
    backgroundColor: colors.surface,
  },
  labels: { flexDirection: 'row' },
}));
