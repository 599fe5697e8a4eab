import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useTheme } from '../../styles/theme';
import { RADIUS } from '../../styles/tokens';

/** `ratio` is shown capped at 1. */
export function ProgressBar({
  ratio,
  label,
  color = 'primary',
  trackColor = 'primaryTint',
  height = 14,
}) {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, ratio) * 100);
  const fillStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%`) }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={{
        height,
        borderRadius: RADIUS.pill,
        overflow: 'hidden',
        backgroundColor: colors[trackColor],
      }}
    >
      <Animated.View
        style={[{ height, borderRadius: RADIUS.pill, backgroundColor: colors[color] }, fillStyle]}
      />
    </View>
  );
}
