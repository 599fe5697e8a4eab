import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '../../styles/theme';
import { RADIUS } from '../../styles/tokens';

const PULSE_DURATION_MS = 800;

/** A pulsing block that stands where content is loading. */
export function Skeleton({ height, style }) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[
        { height, borderRadius: RADIUS.badge, backgroundColor: colors.neutralTint },
        style,
        pulseStyle,
      ]}
    />
  );
}
