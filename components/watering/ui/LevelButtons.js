import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { calculateSprinklerMinutes } from '../../../domain/watering/sprinkler';
import { LEVEL_AMOUNTS_MM, WATER_LEVELS } from '../../../domain/watering/waterLog';
import { createStylesHook } from '../../../styles/theme';
import { RADIUS, SPACING } from '../../../styles/tokens';
import { useFormatters } from '../../common/hooks/useFormatters';
import { Icon, Text, Touchable } from '../../ui';

const DROP_COUNTS = { light: 1, medium: 2, deep: 3 };

function LevelButton({ level, isAdvised, sprinklerRateMmPerHour, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDepth, formatNumber } = useFormatters();
  const amountMm = LEVEL_AMOUNTS_MM[level];

  return (
    <Touchable
      accessibilityHint={t('watering.logHint')}
      style={[styles.button, isAdvised && styles.advisedButton]}
      onPress={onPress}
    >
      <View style={styles.drops}>
        {Array.from({ length: DROP_COUNTS[level] }, (_, index) => (
          <Icon key={index} name="water" color="water" />
        ))}
      </View>
      <Text variant="row" isCentered>
        {t(`watering.levels.${level}`)}
      </Text>
      <Text color="secondaryText">{formatDepth(amountMm)}</Text>
      {sprinklerRateMmPerHour !== null && (
        <Text variant="captionStrong" color="info" isCentered>
          {t('watering.minutes', {
            minutes: formatNumber(calculateSprinklerMinutes(amountMm, sprinklerRateMmPerHour)),
          })}
        </Text>
      )}
    </Touchable>
  );
}

export function LevelButtons({ advisedLevel, sprinklerRateMmPerHour, onLog }) {
  const styles = useStyles();

  return (
    <View style={styles.row}>
      {WATER_LEVELS.map((level) => (
        <LevelButton
          key={level}
          level={level}
          isAdvised={level === advisedLevel}
          sprinklerRateMmPerHour={sprinklerRateMmPerHour}
          onPress={() => onLog(level)}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  button: {
    flexGrow: 1,
    minWidth: '30%',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
    alignItems: 'center',
  },
  advisedButton: { borderColor: colors.water },
  drops: { marginBottom: 2, flexDirection: 'row' },
}));
