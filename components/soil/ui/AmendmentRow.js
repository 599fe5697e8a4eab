import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../styles/tokens';
import { useFormatters } from '../../common/hooks/useFormatters';
import { Button, IconBadge, Text } from '../../ui';

/** A calculated amendment. `firstDay` is the day key of its first application. */
export function AmendmentRow({ amendment, firstDay, areaM2, onCalculate }) {
  const { t } = useTranslation();
  const { formatDay, formatMass, formatMassMultiple, formatNumber, formatRate } = useFormatters();
  const { productId, nutrient, applicationCount, applicationGramsPerM2 } = amendment;
  const applicationGrams = applicationGramsPerM2 * areaM2;
  const mass = formatMass(applicationGrams);
  const isSplit = applicationCount > 1;

  return (
    <View style={styles.row}>
      <IconBadge icon="sack" tone={nutrient ? 'premium' : 'warning'} />
      <View style={styles.content}>
        <View style={styles.headline}>
          <Text variant="row">{t(`soil.products.${productId}`)}</Text>
          <Text variant="section">
            {isSplit
              ? t('soil.amendments.repeatedMass', { times: formatNumber(applicationCount), mass })
              : mass}
          </Text>
        </View>
        <Text color="secondaryText">
          {t('soil.amendments.rateFromDate', {
            rate: formatRate(applicationGramsPerM2),
            date: formatDay(firstDay),
          })}
        </Text>
        {isSplit && (
          <Text variant="caption" color="secondaryText">
            {t('soil.amendments.split', {
              mass: formatMassMultiple(applicationGrams, applicationCount),
              count: amendment.intervalMonths,
            })}
          </Text>
        )}
        {nutrient ? (
          <Button
            variant="text"
            label={t('soil.amendments.calculate')}
            style={styles.link}
            onPress={() => onCalculate({ nutrient, gramsPerM2: applicationGramsPerM2 })}
          />
        ) : (
          <Text variant="caption" color="secondaryText">
            {t(`soil.tips.${productId}`)}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 14, flexDirection: 'row', gap: SPACING.md },
  content: { flex: 1, gap: SPACING.xs },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  link: {
    alignSelf: 'flex-start',
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.sm,
    marginStart: -SPACING.xs,
  },
});
