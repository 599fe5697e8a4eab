import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../../../styles/theme';
import { useFormatters } from '../../common/hooks/useFormatters';
import { Text } from '../../ui';

const SIZE = 64;
const STROKE_WIDTH = 7;
const RING_RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const CIRCLE_PROPS = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: RING_RADIUS,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** The ring stops at a `ratio` of 1; the figure shows the overage. */
export function ProgressRing({ ratio }) {
  const { colors } = useTheme();
  const { formatPercent } = useFormatters();
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: withTiming(CIRCUMFERENCE * (1 - Math.min(1, ratio))),
  }));

  return (
    <View style={styles.ring}>
      <Svg aria-hidden width={SIZE} height={SIZE} style={styles.drawing}>
        <Circle {...CIRCLE_PROPS} stroke={colors.infoTint} />
        <AnimatedCircle
          {...CIRCLE_PROPS}
          animatedProps={arcProps}
          stroke={colors.water}
          strokeDasharray={CIRCUMFERENCE}
          strokeLinecap={ratio > 0 ? 'round' : 'butt'}
        />
      </Svg>
      <Text variant="captionStrong" maxFontSizeMultiplier={1.2}>
        {formatPercent(ratio)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
