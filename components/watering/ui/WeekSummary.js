import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../../styles/theme';
import { RADIUS, SPACING } from '../../../styles/tokens';
import { useFormatters } from '../../common/hooks/useFormatters';
import { Card, ProgressBar, Row, Text } from '../../ui';
import { WeekBars } from './WeekBars';

function LegendItem({ color, label }) {
  const { colors } = useTheme();

  return (
    <View style={styles.legendItem}>
      <View style={[styles.dot, { backgroundColor: colors[color] }]} />
      <Text variant="caption" color="secondaryText" style={styles.legendLabel}>
        {label}
      </Text>
    </View>
  );
}

export function WeekSummary({ progress, days, todayKey }) {
  const { t } = useTranslation();
  const { formatDepth, formatPercent, formatRain } = useFormatters();
  const rainMm = days.reduce((sum, day) => sum + (day.rainMm ?? 0), 0);

  return (
    <Card>
      <Row style={styles.figures}>
        <Text variant="display">{formatDepth(progress.totalMm)}</Text>
        <Text color="secondaryText" style={styles.target}>
          {t('watering.ofTarget', { target: formatDepth(progress.targetMm) })}
        </Text>
        <Text variant="row" color="info">
          {formatPercent(progress.ratio)}
        </Text>
      </Row>
      <ProgressBar
        ratio={progress.ratio}
        label={t('watering.target.title')}
        color="water"
        trackColor="infoTint"
      />
      <WeekBars days={days} todayKey={todayKey} />
      <Row>
        <LegendItem color="water" label={t('watering.watered')} />
        {rainMm > 0 && (
          <LegendItem color="rain" label={t('watering.rain', { rain: formatRain(rainMm) })} />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'baseline', rowGap: 0 },
  target: { flexGrow: 1 },
  legendItem: { marginEnd: SPACING.xs, flexDirection: 'row', alignItems: 'center', gap: 6 },
  legendLabel: { flexShrink: 1 },
  dot: { width: 10, height: 10, borderRadius: RADIUS.pill },
});
