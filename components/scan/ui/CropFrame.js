import { StyleSheet } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../../styles/theme';

const CORNER_LENGTH = 18;

function getCornersPath({ x, y, width, height }) {
  const length = CORNER_LENGTH;
  return [
    `M${x} ${y + length}v${-length}h${length}`,
    `M${x + width - length} ${y}h${length}v${length}`,
    `M${x + width} ${y + height - length}v${length}h${-length}`,
    `M${x + length} ${y + height}h${-length}v${-length}`,
  ].join('');
}

function getGridPath({ x, y, width, height }) {
  return [1 / 3, 2 / 3]
    .map((ratio) => `M${x + width * ratio} ${y}v${height}M${x} ${y + height * ratio}h${width}`)
    .join('');
}

const getBoxPath = ({ x, y, width, height }) => `M${x} ${y}h${width}v${height}h${-width}Z`;

/** Dims the stage outside `cropBox`, and draws its outline, corners and rule-of-thirds grid. */
export function CropFrame({ stageSize, cropBox, hasGrid }) {
  const { colors } = useTheme();
  const { width, height } = stageSize;
  const shadePath = getBoxPath({ x: 0, y: 0, width, height }) + getBoxPath(cropBox);

  return (
    <Svg aria-hidden width={width} height={height} style={styles.frame}>
      <Path d={shadePath} fill={colors.scrim} fillRule="evenodd" />
      <G fill="none" stroke={colors.onDark}>
        {hasGrid && <Path d={getGridPath(cropBox)} opacity={0.35} />}
        <Rect {...cropBox} opacity={0.8} />
        <Path
          d={getCornersPath(cropBox)}
          strokeWidth={5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </G>
    </Svg>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', pointerEvents: 'none' },
});
