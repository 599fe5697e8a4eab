import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, SPACING } from '../../../styles/tokens';
import { CREDITS } from '../../settings/credits';
import { useNow } from '../../common/hooks/useEnvironment';
import { useOpenLink } from '../../common/hooks/useOpenLink';
import { Tag, Text, Touchable } from '../../ui';

function getAge(minuteCount) {
  const hourCount = Math.floor(minuteCount / 60);
  if (minuteCount < 1) return { unit: 'now' };
  if (hourCount < 1) return { unit: 'minutes', count: minuteCount };
  if (hourCount < 48) return { unit: 'hours', count: hourCount };
  return { unit: 'days', count: Math.floor(hourCount / 24) };
}

function CreditLink({ label, url }) {
  const openLink = useOpenLink();

  return (
    <Touchable role="link" style={styles.link} onPress={() => openLink(url)}>
      <Text variant="micro" color="secondaryText" style={styles.linkLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

/** The forecast's age, and the credit that its licence requires beside the data. */
export function ForecastFooter({ forecast }) {
  const { t } = useTranslation();
  const { unit, count } = getAge(differenceInMinutes(useNow(), new Date(forecast.fetchedAt)));

  return (
    <View style={styles.footer}>
      <View style={styles.group}>
        {forecast.isStale && (
          <Tag icon="clock-alert-outline" tone="warning" label={t('weather.stale')} />
        )}
        <Text variant="micro" color="secondaryText" style={styles.age}>
          {t(`weather.age.${unit}`, { count })}
        </Text>
      </View>
      <View style={styles.group}>
        <CreditLink label={t('weather.credit')} url={CREDITS.weather.url} />
        <CreditLink label={CREDITS.weather.license.name} url={CREDITS.weather.license.url} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  group: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  age: { flexShrink: 1 },
  link: {
    flexShrink: 1,
    minHeight: MIN_TARGET_SIZE,
    marginVertical: -SPACING.md,
    justifyContent: 'center',
  },
  linkLabel: { textDecorationLine: 'underline' },
});
