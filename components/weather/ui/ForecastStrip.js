import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { hasFrost, hasHeat } from '../../../domain/weather/warnings';
import { SPACING } from '../../../styles/tokens';
import { useFormatters } from '../../common/hooks/useFormatters';
import { Icon, Text } from '../../ui';

const SUMMARY_ICONS = {
  clear: { name: 'weather-sunny', color: 'sun' },
  partlyCloudy: { name: 'weather-partly-cloudy', color: 'sun' },
  overcast: { name: 'weather-cloudy', color: 'secondaryText' },
  fog: { name: 'weather-fog', color: 'secondaryText' },
  drizzle: { name: 'weather-rainy', color: 'water' },
  rain: { name: 'weather-pouring', color: 'water' },
  freezingRain: { name: 'weather-snowy-rainy', color: 'water' },
  snow: { name: 'weather-snowy', color: 'water' },
  showers: { name: 'weather-partly-rainy', color: 'water' },
  thunderstorm: { name: 'weather-lightning-rainy', color: 'premium' },
  unknown: { name: 'cloud-question-outline', color: 'outline' },
};
const UNKNOWN_VALUE = '–';

function ForecastDay({ day, isToday }) {
  const { t } = useTranslation();
  const { formatTemperature, formatWeekday } = useFormatters();
  const summary = day.summary ?? 'unknown';
  const [high, low] = [day.maxC, day.minC].map((temperatureC) =>
    temperatureC === null ? UNKNOWN_VALUE : formatTemperature(temperatureC),
  );
  const label = t('weather.dayLabel', {
    day: isToday ? t('dates.today') : formatWeekday(day.date),
    summary: t(`weather.summaries.${summary}`),
    high,
    low,
  });

  return (
    <View accessible role="img" aria-label={label} style={styles.day}>
      <Text variant="caption" color="secondaryText">
        {isToday ? t('dates.today') : formatWeekday(day.date, 'short')}
      </Text>
      <Icon size={26} {...SUMMARY_ICONS[summary]} />
      <Text variant="bodyStrong" color={hasHeat(day) ? 'danger' : 'text'}>
        {high}
      </Text>
      <Text
        variant={hasFrost(day) ? 'captionStrong' : 'caption'}
        color={hasFrost(day) ? 'info' : 'secondaryText'}
      >
        {low}
      </Text>
    </View>
  );
}

/** Scrolls only when large text or long weekday names need it. */
export function ForecastStrip({ forecast }) {
  return (
    <ScrollView horizontal alwaysBounceHorizontal={false} contentContainerStyle={styles.strip}>
      {forecast.days.map((day) => (
        <ForecastDay key={day.date} day={day} isToday={day.date === forecast.todayKey} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 1, gap: SPACING.xs },
  day: { flexGrow: 1, alignItems: 'center', gap: 2 },
});
