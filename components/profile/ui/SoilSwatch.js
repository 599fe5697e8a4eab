import { Path } from 'react-native-svg';

import { Swatch } from './Swatch';

// What a squeezed handful looks like: a roll, a cracked ball or a loose heap.
const DRAWINGS = {
  clay: {
    backgroundColor: '#F3D5C0',
    color: '#B25B34',
    shape: 'M6 31C8 12 38 10 42 29a5 5 0 0 1-10 2C30 23 18 24 16 32A5 5 0 0 1 6 31Z',
    grains: '',
  },
  loam: {
    backgroundColor: '#E4D5C3',
    color: '#5C4330',
    shape: 'M23 9A14 14 0 0 0 21 37l3-8-5-6 5-6ZM26 10l1 8-4 5 4 6-3 8A14 14 0 0 0 26 10Z',
    grains: 'M9 39h0M36 39h0M41 36h0M31 41h0',
  },
  sand: {
    backgroundColor: '#FAEFD0',
    color: '#C99A3F',
    shape: 'M5 40C15 38 19 25 24 25S33 38 43 40Z',
    grains: 'M24 8h0M21 13h0M27 15h0M23 20h0M12 31h0M36 30h0',
  },
};

export function SoilSwatch({ soilType }) {
  const { backgroundColor, color, shape, grains } = DRAWINGS[soilType];

  return (
    <Swatch backgroundColor={backgroundColor}>
      <Path d={shape} fill={color} />
      <Path d={grains} stroke={color} strokeWidth={3} strokeLinecap="round" />
    </Swatch>
  );
}
