import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../../styles/theme';

const DAY_PALETTE = {
  sky: '#CDEBF5',
  sun: '#FFD466',
  cloud: '#FFFFFF',
  hill: '#A3D3B4',
  trunk: '#5C4330',
  tree: '#3F9A5E',
  shrub: '#62B36F',
  roof: '#C8623B',
  wall: '#FFF8EC',
  window: '#8CC5DA',
  hedge: '#1F6B42',
  lawn: '#176C3C',
  stripe: '#1D7A45',
};
const NIGHT_PALETTE = {
  sky: '#0E2233',
  sun: '#F3EFD9',
  cloud: '#1B3548',
  hill: '#143A36',
  trunk: '#5C4330',
  tree: '#12452F',
  shrub: '#17573A',
  roof: '#1A2A35',
  wall: '#2E4655',
  window: '#FFD477',
  hedge: '#0D3524',
  lawn: '#0F4029',
  stripe: '#124A30',
};

const SCENE_WIDTH = 390;
const HORIZON_Y = 186;
// The lawn extends this far so that a tall container stays covered.
const LAWN_BOTTOM_Y = 828;

/** Landmarks in the scene's own units, for laying out text over it. */
export const LAWN_SCENE = { width: SCENE_WIDTH, roofY: 104, horizonY: HORIZON_Y };

const HEDGE_RADII = [15, 17, 19, 16, 18];
const HEDGE_CIRCLES = Array.from({ length: 17 }, (_, index) => ({
  cx: index * 26 - 10,
  cy: 184 + (index % 3),
  r: HEDGE_RADII[index % HEDGE_RADII.length],
}));

const STRIPES_PATH = Array.from({ length: 7 }, (_, index) => {
  const topX = index * 68 - 56;
  const bottomX = index * 524 - 2108;
  return `M${topX} ${HORIZON_Y}h34L${bottomX + 262} ${LAWN_BOTTOM_Y}H${bottomX}Z`;
}).join('');

/** A house and a striped lawn that fill their container. `skyOffset` adds sky above the scene. */
export function LawnScene({ skyOffset = 0 }) {
  const palette = useTheme().isDark ? NIGHT_PALETTE : DAY_PALETTE;

  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 ${-skyOffset} ${SCENE_WIDTH} ${LAWN_BOTTOM_Y}`}
      preserveAspectRatio="xMidYMin slice"
    >
      <Rect y={-skyOffset} width={SCENE_WIDTH} height={LAWN_BOTTOM_Y} fill={palette.sky} />
      <Circle cx={196} cy={112} r={36} fill={palette.sun} opacity={0.22} />
      <Circle cx={196} cy={112} r={23} fill={palette.sun} />
      <G fill={palette.cloud}>
        <Rect x={196} y={118} width={64} height={17} rx={8.5} />
        <Rect x={210} y={107} width={34} height={22} rx={11} />
      </G>
      <Path d="M0 160Q70 122 150 150T390 138V200H0Z" fill={palette.hill} />
      <Rect x={47} y={150} width={6} height={34} fill={palette.trunk} />
      <Circle cx={50} cy={140} r={28} fill={palette.tree} />
      <Circle cx={80} cy={156} r={20} fill={palette.shrub} />
      <Circle cx={372} cy={146} r={30} fill={palette.tree} />
      <Rect x={272} y={140} width={72} height={44} fill={palette.wall} />
      <Path d="M263 142L308 110L322 120V112H331V126L353 142Z" fill={palette.roof} />
      <G fill={palette.window}>
        <Rect x={283} y={148} width={15} height={14} rx={2} />
        <Rect x={318} y={148} width={15} height={14} rx={2} />
      </G>
      <G fill={palette.hedge}>
        {HEDGE_CIRCLES.map((circle) => (
          <Circle key={circle.cx} {...circle} />
        ))}
      </G>
      <Rect y={HORIZON_Y} width={SCENE_WIDTH} height={LAWN_BOTTOM_Y} fill={palette.lawn} />
      <Path d={STRIPES_PATH} fill={palette.stripe} />
    </Svg>
  );
}
