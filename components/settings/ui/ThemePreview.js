import { View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, Rect } from 'react-native-svg';

import { DARK_COLORS, LIGHT_COLORS } from '../../../styles/colors';
import { createStylesHook } from '../../../styles/theme';
import { RADIUS } from '../../../styles/tokens';

const SIZE = 90;
const ROW_TOPS = [35, 61];

function MiniatureScreen({ colors, clipPath }) {
  return (
    <G clipPath={clipPath}>
      <Rect width={SIZE} height={SIZE} fill={colors.background} />
      <Rect x={8} y={9} width={74} height={20} rx={6} fill={colors.primary} />
      {ROW_TOPS.map((y) => (
        <G key={y}>
          <Rect x={8} y={y} width={74} height={20} rx={6} fill={colors.surface} />
          <Circle cx={18} cy={y + 10} r={4} fill={colors.primary} />
          <Rect x={27} y={y + 8} width={44} height={4} rx={2} fill={colors.outline} />
        </G>
      ))}
    </G>
  );
}

/** A miniature screen in a theme's colours. `system` is half light and half dark. */
export function ThemePreview({ preference }) {
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${SIZE} ${SIZE}`}>
        <MiniatureScreen colors={preference === 'dark' ? DARK_COLORS : LIGHT_COLORS} />
        {preference === 'system' && (
          <>
            <Defs>
              <ClipPath id="darkHalf">
                <Rect x={SIZE / 2} width={SIZE / 2} height={SIZE} />
              </ClipPath>
            </Defs>
            <MiniatureScreen colors={DARK_COLORS} clipPath="url(#darkHalf)" />
          </>
        )}
      </Svg>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    width: '100%',
    aspectRatio: 1,
    borderRadius: RADIUS.badge,
    borderWidth: 1,
    borderColor: colors.divider,
    overflow: 'hidden',
  },
}));
