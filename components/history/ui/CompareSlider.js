import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { createStylesHook, useTheme } from '../../../styles/theme';
import { FLOATING_SHADOW, MIN_TARGET_SIZE, RADIUS, SPACING } from '../../../styles/tokens';
import { StoredPhoto } from '../../common/ui/StoredPhoto';
import { Icon, Text } from '../../ui';
import { useScanDate } from '../hooks/useScanDate';

const STEPS_PCT = { increment: 10, decrement: -10 };
// A shorter horizontal movement may be the start of a scroll.
const DRAG_THRESHOLD = 4;

function DateLabel({ scan }) {
  const styles = useStyles();
  const getScanDate = useScanDate();

  return (
    <View style={styles.label}>
      <Text variant="captionStrong" color="onDark">
        {getScanDate(scan)}
      </Text>
    </View>
  );
}

/** Shows `before` from the start edge up to a divider that the user drags, and `after` beyond it. */
export function CompareSlider({ before, after }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isRightToLeft } = useTheme();
  const [width, setWidth] = useState(0);
  const [positionPct, setPositionPct] = useState(50);

  const moveDivider = (percent) => setPositionPct(Math.min(100, Math.max(0, percent)));
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => moveDivider((100 * (isRightToLeft ? width - x : x)) / width));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View
        accessible
        // `role="slider"` does not make a view adjustable on iOS.
        accessibilityRole="adjustable"
        aria-label={t('compare.title')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(positionPct)}
        accessibilityActions={Object.keys(STEPS_PCT).map((name) => ({ name }))}
        style={styles.frame}
        onAccessibilityAction={({ nativeEvent }) =>
          moveDivider(positionPct + STEPS_PCT[nativeEvent.actionName])
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <StoredPhoto fileName={after.imageFileName} style={StyleSheet.absoluteFill} />
        <View style={[styles.beforeClip, { width: `${positionPct}%` }]}>
          <StoredPhoto fileName={before.imageFileName} style={[styles.beforePhoto, { width }]} />
        </View>
        <View style={styles.labels}>
          <DateLabel scan={before} />
          <DateLabel scan={after} />
        </View>
        <View style={[styles.divider, { start: `${positionPct}%` }]}>
          <View style={styles.line} />
          <View style={styles.knob}>
            <Icon name="arrow-left-right" color="actionBar" />
          </View>
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    flexGrow: 1,
    minHeight: 260,
    borderRadius: RADIUS.tile,
    overflow: 'hidden',
    pointerEvents: 'box-only',
  },
  beforeClip: { position: 'absolute', top: 0, bottom: 0, start: 0, overflow: 'hidden' },
  beforePhoto: { position: 'absolute', top: 0, bottom: 0, start: 0 },
  labels: {
    padding: SPACING.md,
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
  label: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
    backgroundColor: colors.actionBar,
  },
  divider: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: MIN_TARGET_SIZE,
    marginStart: -MIN_TARGET_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  line: { position: 'absolute', top: 0, bottom: 0, width: 3, backgroundColor: colors.onDark },
  knob: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.onDark,
    boxShadow: FLOATING_SHADOW,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
