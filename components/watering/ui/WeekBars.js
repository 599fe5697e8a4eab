import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { LEVEL_AMOUNTS_MM } from '../../../domain/watering/waterLog';
import { createStylesHook, useTheme } from '../../../styles/theme';
import { RADIUS, SPACING } from '../../../styles/tokens';
import { useFormatters } from '../../common/hooks/useFormatters';
import { Text } from '../../ui';

const MAX_BAR_HEIGHT = 60;
const EMPTY_BAR_HEIGHT = 4;
// Room for the watered and rain figures above the tallest bar.
const FIGURES_HEIGHT = 30;

function BarSegment({ height, color }) {
  const { colors } = useTheme();
  const heightStyle = useAnimatedStyle(() => ({ height: withTiming(height) }));
  return <Animated.View style={[{ backgroundColor: colors[color] }, heightStyle]} />;
}

function DayBar({ day: { dayKey, wateredMm, rainMm }, isToday, scaleMm }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDepth, formatDepthValue, formatRain, formatRainValue, formatWeekday } =
    useFormatters();
  const getHeight = (amountMm) =>
    amountMm > 0 ? Math.max(EMPTY_BAR_HEIGHT, (amountMm / scaleMm) * MAX_BAR_HEIGHT) : 0;
  const values = { day: formatWeekday(dayKey), amount: formatDepth(wateredMm) };
  const label =
    rainMm > 0
      ? t('watering.dayWithRainLabel', { ...values, rain: formatRain(rainMm) })
      : t('watering.dayLabel', values);

  return (
    <View accessible role="img" aria-label={label} style={styles.day}>
      <View style={styles.column}>
        {rainMm > 0 && (
          <Text variant="micro" color="secondaryText" isCentered>
            {formatRainValue(rainMm)}
          </Text>
        )}
        {wateredMm > 0 && (
          <Text variant="micro" color="info" isCentered>
            {formatDepthValue(wateredMm)}
          </Text>
        )}
        <View style={styles.bar}>
          <BarSegment height={getHeight(rainMm)} color="rain" />
          <BarSegment height={getHeight(wateredMm)} color="water" />
        </View>
      </View>
      <Text
        variant={isToday ? 'captionStrong' : 'caption'}
        color={isToday ? 'text' : 'secondaryText'}
        isCentered
      >
        {formatWeekday(dayKey, 'narrow')}
      </Text>
    </View>
  );
}

export function WeekBars({ days, todayKey }) {
  const styles = useStyles();
  const totalsMm = days.map(({ wateredMm, rainMm }) => wateredMm + (rainMm ?? 0));
  const scaleMm = Math.max(LEVEL_AMOUNTS_MM.medium, ...totalsMm);

  return (
    <View style={styles.week}>
      {days.map((day) => (
        <DayBar key={day.dayKey} day={day} isToday={day.dayKey === todayKey} scaleMm={scaleMm} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  week: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  day: { flex: 1, gap: SPACING.xs },
  column: { minHeight: MAX_BAR_HEIGHT + FIGURES_HEIGHT, justifyContent: 'flex-end' },
  bar: {
    minHeight: EMPTY_BAR_HEIGHT,
    marginTop: 2,
    borderRadius: RADIUS.badge / 2,
    overflow: 'hidden',
    backgroundColor: colors.divider,
  },
}));
