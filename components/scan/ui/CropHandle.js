import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { CORNER_EDGES } from '../../../domain/scan/crop';

// The distance in points that one accessibility action moves a handle.
const STEP = 24;
const MOVE_OFFSETS = {
  up: { x: 0, y: -STEP },
  down: { x: 0, y: STEP },
  left: { x: -STEP, y: 0 },
  right: { x: STEP, y: 0 },
};

// A screen reader's adjust gesture moves a corner outward or inward.
function getResizeOffsets([xEdge, yEdge]) {
  const x = xEdge === 'left' ? -STEP : STEP;
  const y = yEdge === 'top' ? -STEP : STEP;
  return { increment: { x, y }, decrement: { x: -x, y: -y } };
}

const getOffset = ({ translationX, translationY }) => ({ x: translationX, y: translationY });

/**
 * The touch and screen reader target of the frame or a corner. `onDrag` reports the offset so far,
 * and `onMove` the final one, both `{ x, y }` in points.
 */
export function CropHandle({ handle, valueText, style, onDrag, onMove }) {
  const { t } = useTranslation();
  const isCorner = handle !== 'frame';
  // `role="slider"` does not make a view adjustable on iOS.
  const roleProps = isCorner ? { accessibilityRole: 'adjustable' } : { role: 'group' };
  const resizeOffsets = isCorner ? getResizeOffsets(CORNER_EDGES[handle]) : {};
  const actionOffsets = { ...MOVE_OFFSETS, ...resizeOffsets };

  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onUpdate((event) => onDrag(getOffset(event)))
    .onEnd((event) => onMove(getOffset(event)));

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        collapsable={false}
        {...roleProps}
        aria-label={t(`crop.handles.${handle}`)}
        aria-valuetext={valueText}
        accessibilityActions={[
          ...Object.keys(resizeOffsets).map((name) => ({ name })),
          ...Object.keys(MOVE_OFFSETS).map((name) => ({ name, label: t(`crop.moves.${name}`) })),
        ]}
        style={style}
        onAccessibilityAction={({ nativeEvent }) => onMove(actionOffsets[nativeEvent.actionName])}
      />
    </GestureDetector>
  );
}
