import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MONTHS } from '../../../domain/schedule/months';
import { createStylesHook } from '../../../styles/theme';
import { SPACING } from '../../../styles/tokens';
import { PersonalizeChip } from '../../personalize/PersonalizeChip';
import { useFormatters } from '../../common/hooks/useFormatters';
import { Card, Row, Text } from '../../ui';

const MIN_BAR_HEIGHT = 5;
const MAX_BAR_HEIGHT = 44;
const MAX_LABEL_LENGTH = 2;

/** `growth` holds 12 values from 0 to 1. */
export function GrowthCard({ month, growth, phase, completedCount, taskCount }) {
  const { t } = useTranslation();
  const { formatMonth, formatNumber } = useFormatters();
  const styles = useStyles();
  const narrowNames = MONTHS.map((barMonth) => formatMonth(barMonth, 'narrow'));
  // Narrow month names are wider than a bar in some languages, such as Thai and Japanese.
  const labels = narrowNames.every((name) => name.length <= MAX_LABEL_LENGTH)
    ? narrowNames
    : MONTHS.map((barMonth) => formatNumber(barMonth));

  return (
    <Card style={styles.card}>
      <Row>
        <View style={styles.heading}>
          <Text variant="row">{t(`schedule.phases.${phase}`)}</Text>
          {taskCount > 0 && (
            <Text variant="caption" color="secondaryText">
              {t('schedule.progress', {
                completed: formatNumber(completedCount),
                total: formatNumber(taskCount),
              })}
            </Text>
          )}
        </View>
        <PersonalizeChip />
      </Row>
      <View accessible role="img" aria-label={t('schedule.growthChart')} style={styles.chart}>
        {MONTHS.map((barMonth) => (
          <View key={barMonth} style={styles.column}>
            <View
              style={[
                styles.bar,
                barMonth === month && styles.selectedBar,
                { height: Math.max(MIN_BAR_HEIGHT, growth[barMonth - 1] * MAX_BAR_HEIGHT) },
              ]}
            />
            <Text
              isCentered
              numberOfLines={1}
              variant="micro"
              color={barMonth === month ? 'text' : 'secondaryText'}
            >
              {labels[barMonth - 1]}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { paddingTop: SPACING.md, gap: SPACING.sm },
  heading: { flexGrow: 1, flexBasis: 130 },
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xs },
  column: { flex: 1, gap: 6 },
  bar: { borderRadius: 6, backgroundColor: colors.primaryTint },
  selectedBar: { backgroundColor: colors.primary },
}));
