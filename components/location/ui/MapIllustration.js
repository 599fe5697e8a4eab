import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../../styles/theme';
import { RADIUS } from '../../../styles/tokens';

const DAY_PALETTE = {
  ground: '#BFE3C6',
  river: '#9FD4E8',
  road: '#FFF8EC',
  tree: '#62B36F',
  lawn: '#176C3C',
  stripe: '#1D7A45',
  roof: '#C8623B',
  pin: '#FFD466',
};
const NIGHT_PALETTE = {
  ground: '#12301F',
  river: '#17405A',
  road: '#2E4655',
  tree: '#17573A',
  lawn: '#176C3C',
  stripe: '#1D7A45',
  roof: '#7A4430',
  pin: '#FFD477',
};

const TREES = [
  { cx: 84, cy: 28, r: 13 },
  { cx: 98, cy: 44, r: 9 },
  { cx: 280, cy: 62, r: 12 },
  { cx: 298, cy: 76, r: 9 },
  { cx: 334, cy: 22, r: 15 },
  { cx: 92, cy: 136, r: 11 },
];
const ROOFS = [
  { x: 268, y: 12 },
  { x: 318, y: 68 },
  { x: 76, y: 76 },
  { x: 148, y: 134 },
  { x: 196, y: 130 },
];

/** A neighbourhood from above, with a pin on one lawn. */
export function MapIllustration() {
  const palette = useTheme().isDark ? NIGHT_PALETTE : DAY_PALETTE;

  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 0 360 150" preserveAspectRatio="xMidYMid slice">
        <Rect width={360} height={150} fill={palette.ground} />
        <G fill="none">
          <Path d="M44-10C60 40 4 80 30 160" stroke={palette.river} strokeWidth={24} />
          <Path d="M0 116H360M124 0V150M250 0V116" stroke={palette.road} strokeWidth={10} />
        </G>
        {TREES.map((tree) => (
          <Circle key={tree.cx} {...tree} fill={palette.tree} />
        ))}
        {ROOFS.map((roof) => (
          <Rect key={roof.x} {...roof} width={30} height={22} rx={4} fill={palette.roof} />
        ))}
        <Rect x={138} y={44} width={98} height={58} rx={10} fill={palette.lawn} />
        <Path d="M152 44h14v58h-14ZM180 44h14v58h-14ZM208 44h14v58h-14Z" fill={palette.stripe} />
        <Ellipse cx={187} cy={82} rx={12} ry={4} fill="#0D3524" />
        <Path
          d="M187 82C178 68 165 56 165 40a22 22 0 0 1 44 0C209 56 196 68 187 82Z"
          fill={palette.pin}
        />
        <Circle cx={187} cy={39} r={8} fill={palette.lawn} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: 360 / 150, borderRadius: RADIUS.card, overflow: 'hidden' },
});
