import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createStylesHook } from '../../../styles/theme';

const SWEEP_DURATION_MS = 1400;
const BAND_HEIGHT = 44;

/** A bright band that moves down and up an area of this `height`. */
export function ScanSweep({ height, style }) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  const bandStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: progress.get() * height - BAND_HEIGHT / 2 }],
  }));

  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: SWEEP_DURATION_MS }), -1, true));
  }, [progress]);

  if (isMotionReduced) {
    return null;
  }
  return (
    <View style={[styles.area, style]}>
      <Animated.View style={[styles.band, bandStyle]}>
        <View style={styles.line} />
      </Animated.View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  area: { overflow: 'hidden' },
  band: { height: BAND_HEIGHT, backgroundColor: colors.onDarkTint, justifyContent: 'center' },
  line: { height: 3, backgroundColor: colors.onDark, boxShadow: `0 0 16px 2px ${colors.onDark}` },
}));
