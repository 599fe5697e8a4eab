import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { createStylesHook, useTheme } from '../../../styles/theme';
import { RADIUS, SPACING } from '../../../styles/tokens';
import { Icon } from '../../ui';

const RULER_WIDTH = 100;
const SCALES = {
  metric: { icon: 'temperature-celsius', intervalCount: 20, majorTickInterval: 5 },
  imperial: { icon: 'temperature-fahrenheit', intervalCount: 12, majorTickInterval: 4 },
};

function createTicksPath({ intervalCount, majorTickInterval }) {
  return Array.from({ length: intervalCount + 1 }, (_, index) => {
    const length = index % majorTickInterval === 0 ? 14 : 7;
    return `M${(index * RULER_WIDTH) / intervalCount} 0v${length}`;
  }).join('');
}

/** A unit system's temperature symbol above its ruler. */
export function UnitsPreview({ unitSystem }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const scale = SCALES[unitSystem];

  return (
    <View style={styles.preview}>
      <Icon name={scale.icon} size={56} color="primary" />
      <Svg aria-hidden width="80%" height={32} viewBox="-6 0 112 26">
        <Rect x={-6} width={112} height={26} rx={5} fill={colors.primary} />
        <Path d={createTicksPath(scale)} stroke={colors.primaryTint} strokeWidth={1.5} />
      </Svg>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  preview: {
    alignSelf: 'stretch',
    paddingVertical: SPACING.xl,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.primaryTint,
    alignItems: 'center',
    gap: SPACING.md,
  },
}));
