import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NUTRIENTS } from '../../../domain/soil/nutrients';
import { SPACING } from '../../../styles/tokens';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { NUTRIENT_SYMBOLS } from '../../soil/chemicalNames';
import { CardList, SwitchRow, Text, TextField } from '../../ui';

export function BagFields({ form, errors, isOverFull, unitSystem, onChange }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  return (
    <>
      <View style={styles.percents}>
        {NUTRIENTS.map((nutrient) => (
          <TextField
            key={nutrient}
            label={t('calculator.percent', { symbol: NUTRIENT_SYMBOLS[nutrient].element })}
            placeholder={formatNumber(0)}
            error={errors[nutrient]}
            inputMode="decimal"
            selectTextOnFocus
            style={styles.percent}
            value={form[nutrient]}
            onChangeText={(text) => onChange({ [nutrient]: text })}
          />
        ))}
      </View>
      <Text
        role={isOverFull ? 'alert' : undefined}
        variant="caption"
        color={isOverFull ? 'danger' : 'secondaryText'}
        style={styles.hint}
      >
        {t(isOverFull ? 'calculator.overFull' : 'calculator.bagHint')}
      </Text>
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
  percents: { flexDirection: 'row', gap: SPACING.sm },
  percent: { flex: 1 },
  hint: { marginTop: -6, paddingHorizontal: SPACING.xs },
});
