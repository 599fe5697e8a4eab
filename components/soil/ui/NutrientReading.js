import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NUTRIENT_LEVELS } from '../../../domain/soil/nutrients';
import { isNumericValue } from '../../../domain/soil/soilForm';
import { createStylesHook } from '../../../styles/theme';
import { RADIUS } from '../../../styles/tokens';
import { useFormatters } from '../../common/hooks/useFormatters';
import { Text } from '../../ui';
import { EditableValue } from './EditableValue';

function LevelMeter({ level }) {
  const styles = useStyles();
  const filledCount = NUTRIENT_LEVELS.indexOf(level) + 1;
  const filledStyle = level === 'low' ? styles.lowSegment : styles.filledSegment;

  return (
    <View style={styles.meter}>
      {NUTRIENT_LEVELS.map((segmentLevel, index) => (
        <View key={segmentLevel} style={[styles.segment, index < filledCount && filledStyle]} />
      ))}
    </View>
  );
}

export function NutrientReading({ nutrient, value, unit, level, onEdit }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const name = t(`soil.fields.${nutrient}`);
  const missingLevelKey = value === null ? 'soil.noValue' : 'soil.notRated';
  const levelText = t(level ? `soil.levels.${level}` : missingLevelKey);

  function formatAmount() {
    const number = formatNumber(Number(value), 3);
    return unit
      ? t('soil.amountWithUnit', { value: number, unit: t(`soil.units.${unit}`) })
      : number;
  }
  const amountText = isNumericValue(value) ? formatAmount() : null;
  const valueText = [amountText, levelText].filter(Boolean).join(t('common.listSeparator'));

  return (
    <EditableValue name={name} valueText={valueText} onEdit={onEdit}>
      <View style={styles.columns}>
        <View style={styles.name}>
          <Text variant="row">{name}</Text>
          {amountText && (
            <Text variant="caption" color="secondaryText">
              {amountText}
            </Text>
          )}
        </View>
        <View style={styles.rating}>
          {level && <LevelMeter level={level} />}
          <View style={styles.level}>
            <Text color={level ? 'text' : 'secondaryText'}>{levelText}</Text>
          </View>
        </View>
      </View>
    </EditableValue>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  columns: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  name: { flexGrow: 1, paddingEnd: 6 },
  rating: { marginStart: 'auto', flexDirection: 'row', alignItems: 'center' },
  level: { minWidth: 70, paddingStart: 6, alignItems: 'flex-end' },
  meter: { flexDirection: 'row', gap: 3 },
  segment: { width: 18, height: 7, borderRadius: RADIUS.pill, backgroundColor: colors.neutralTint },
  filledSegment: { backgroundColor: colors.primary },
  lowSegment: { backgroundColor: colors.sun },
}));
