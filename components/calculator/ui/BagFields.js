import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NUTRIENTS } from '../../../domain/soil/nutrients';
import { useTheme } from '../../../styles/theme';
import { SPACING } from '../../../styles/tokens';
import { useFormatters } from '../../common/hooks/useFormatters';
import { NUTRIENT_SYMBOLS } from '../../soil/chemicalNames';
import { CardList, ErrorText, SwitchRow, Text, TextField, useFontScale } from '../../ui';

const MIN_PERCENT_WIDTH = 84;

export function BagFields({ form, errors, isOverFull, unitSystem, onChange }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const fontScale = useFontScale();
  const { isRightToLeft } = useTheme();

  return (
    <>
      <View style={[styles.percents, isRightToLeft && styles.leftToRight]}>
        {NUTRIENTS.map((nutrient) => (
          <TextField
            key={nutrient}
            label={t('calculator.percent', { symbol: NUTRIENT_SYMBOLS[nutrient].element })}
            placeholder={formatNumber(0)}
            error={errors[nutrient]}
            inputMode="decimal"
            selectTextOnFocus
            style={[styles.percent, { flexBasis: MIN_PERCENT_WIDTH * fontScale }]}
            value={form[nutrient]}
            onChangeText={(text) => onChange({ [nutrient]: text })}
          />
        ))}
      </View>
      {isOverFull ? (
        <ErrorText message={t('calculator.overFull')} style={styles.hint} />
      ) : (
        <Text variant="caption" color="secondaryText" style={styles.hint}>
          {t('calculator.bagHint')}
        </Text>
      )}
      <TextField
        label={t(`calculator.size.${unitSystem}`)}
        error={errors.size}
        inputMode="decimal"
        selectTextOnFocus
        value={form.size}
        onChangeText={(size) => onChange({ size })}
      />
      <CardList>
        <SwitchRow
          title={t('calculator.slowRelease')}
          subtitle={t('calculator.slowReleaseHint')}
          value={form.isSlowRelease}
          onValueChange={(isSlowRelease) => onChange({ isSlowRelease })}
        />
      </CardList>
    </>
  );
}

const styles = StyleSheet.create({
  percents: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  // A bag prints N-P-K from left to right in every language.
  leftToRight: { flexDirection: 'row-reverse' },
  percent: { flexGrow: 1 },
  hint: { marginTop: -6, paddingHorizontal: SPACING.xs },
});
