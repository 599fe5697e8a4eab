import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStylesHook } from '../../../styles/theme';
import { RADIUS, SPACING } from '../../../styles/tokens';
import { useFormatters } from '../../common/hooks/useFormatters';
import { Icon, Row, Text } from '../../ui';

function Amounts({ totalGrams, gramsPerM2, bagCount, leftOverGrams }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMass, formatRate } = useFormatters();

  return (
    <>
      <Row style={styles.headline}>
        <Text variant="display" color="onDark">
          {formatMass(totalGrams)}
        </Text>
        <Text color="onDarkSecondary">{formatRate(gramsPerM2)}</Text>
      </Row>
      <Row style={styles.bags}>
        <Icon name="sack" size={20} color="onDark" />
        <Text variant="row" color="onDark" style={styles.bagCount}>
          {t('calculator.bagCount', { count: bagCount })}
        </Text>
        {leftOverGrams >= 1 && (
          <Text variant="caption" color="onDarkSecondary">
            {t('calculator.leftOver', { mass: formatMass(leftOverGrams) })}
          </Text>
        )}
      </Row>
    </>
  );
}

/** The amount to spread, or what is still needed to calculate it. */
export function ApplicationCard({ application, missingNutrient, areaM2 }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatArea } = useFormatters();

  return (
    <View accessible aria-live="polite" style={styles.card}>
      <Text variant="bodyStrong" color="onDarkSecondary">
        {t('soil.amendments.title', { area: formatArea(areaM2) })}
      </Text>
      {application ? (
        <Amounts {...application} />
      ) : (
        <View style={styles.prompt}>
          <Icon name="sack" size={44} color="onDarkSecondary" />
          <Text variant="row" color="onDark" style={styles.promptText}>
            {t(missingNutrient ? `calculator.missing.${missingNutrient}` : 'calculator.prompt')}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    // As tall as with amounts, so that the fields below stay in place while the user types.
    minHeight: 156,
    padding: SPACING.lg,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.actionBar,
    gap: SPACING.xs,
  },
  headline: { alignItems: 'baseline', rowGap: 0 },
  bags: {
    marginTop: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.button,
    backgroundColor: colors.onDarkTint,
  },
  prompt: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  promptText: { flex: 1 },
  bagCount: { flexGrow: 1 },
}));
