import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

const WIDTH = 130;
const HEIGHT = 110;

const TEST_TUBES = [
  { x: 24, liquidY: 44, color: '#F09A4A' },
  { x: 54, liquidY: 62, color: '#D982C4' },
  { x: 84, liquidY: 34, color: '#8CD0F0' },
];

function GrassDrawing() {
  return (
    <>
      <Path
        d="M22 104Q23 67 12 42Q32 73 38 104ZM92 104Q100 64 118 38Q111 71 108 104Z"
        fill="#58B368"
      />
      <Path d="M38 104Q40 51 32 16Q49 60 54 104ZM76 104Q84 49 98 12Q94 58 92 104Z" fill="#8FDB8A" />
      <Path d="M57 104Q62 43 68 2Q72 53 73 104Z" fill="#C9F2A8" />
      <Rect x={14} y={101} width={102} height={7} rx={3.5} fill="#0A3F28" />
    </>
  );
}

function PetalRing({ petalCount, petalLength, color }) {
  return Array.from({ length: petalCount }, (_, index) => (
    <Rect
      key={index}
      x={63.2}
      y={34 - petalLength}
      width={5.6}
      height={petalLength}
      rx={2.8}
      fill={color}
      transform={`rotate(${(index * 360) / petalCount + 8} 66 34)`}
    />
  ));
}

function WeedDrawing() {
  return (
    <>
      <Path d="M65 104Q60 70 66 40" stroke="#9AD17B" strokeWidth={5} fill="none" />
      <Path
        d="M63 104L44 98L46 92L32 88L35 82L16 68L42 74L43 68L53 80L57 77ZM67 104L86 98L84 92L98 88L95 82L114 68L88 74L87 68L77 80L73 77Z"
        fill="#7FC065"
      />
      <PetalRing petalCount={22} petalLength={31} color="#F5B81C" />
      <PetalRing petalCount={16} petalLength={22} color="#FFD23F" />
      <Circle cx={66} cy={34} r={6.2} fill="#E59A0C" />
      <Rect x={24} y={101} width={82} height={7} rx={3.5} fill="#5A2C0C" />
    </>
  );
}

function HealthDrawing() {
  return (
    <>
      <Path d="M21 104Q23 69 16 46Q31 75 35 104Z" fill="#6FC47A" />
      <Path d="M37 104Q40 56 36 24Q48 64 51 104ZM71 104Q77 54 88 20Q86 62 85 104Z" fill="#8FDB8A" />
      <Path d="M55 104Q60 62 64 34Q68 69 69 104Z" fill="#E2C56B" />
      <Circle cx={78} cy={48} r={27} fill="#F6F1FF" stroke="#C9BCF5" strokeWidth={7} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d="M61 49H70L75 36L82 60L86 49H95" stroke="#E0524D" strokeWidth={4} />
        <Path d="M99 70L115 88" stroke="#C9BCF5" strokeWidth={10} />
      </G>
      <Rect x={14} y={101} width={82} height={7} rx={3.5} fill="#281F52" />
    </>
  );
}

function SoilDrawing() {
  return (
    <>
      {TEST_TUBES.map(({ x, liquidY, color }) => (
        <G key={x}>
          <Path d={`M${x} 14h22v78a11 11 0 0 1-22 0Z`} fill="#E8F6FC" />
          <Path d={`M${x + 3} ${liquidY}h16V92a8 8 0 0 1-16 0Z`} fill={color} />
          <Rect x={x - 3} y={8} width={28} height={10} rx={4} fill="#FFFFFF" />
        </G>
      ))}
      <Rect x={12} y={72} width={106} height={8} rx={4} fill="#0B3550" />
    </>
  );
}

const DRAWINGS = {
  grass: GrassDrawing,
  weed: WeedDrawing,
  health: HealthDrawing,
  soil: SoilDrawing,
};

/** Drawn for the background `SCANNER_COLORS[type]`. */
export function ScannerIllustration({ type, width = WIDTH }) {
  const Drawing = DRAWINGS[type];

  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * HEIGHT) / WIDTH}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
    >
      <Drawing />
    </Svg>
  );
}
