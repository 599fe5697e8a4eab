import { Path } from 'react-native-svg';

import { Swatch } from './Swatch';

const BACKGROUND_COLOR = '#123D28';
const SHADES = {
  green: ['#3F9A5E', '#6FC276'],
  mixed: ['#3F9A5E', '#B5DE7C'],
  dark: ['#2C7F4C', '#49A563'],
  blue: ['#358C75', '#5FB89A'],
  grey: ['#6C9877', '#9CBF9E'],
  lime: ['#7DB843', '#B5E061'],
};

// `spread` is how far the outer blades lean.
const BLADE_STYLES = {
  coolSeasonMix: { shade: 'mixed', width: 4, height: 38, spread: 6 },
  kentuckyBluegrass: { shade: 'blue', width: 4, height: 38, spread: 4, isBlunt: true },
  perennialRyegrass: { shade: 'green', width: 4, height: 40, spread: 3 },
  annualRyegrass: { shade: 'lime', width: 5, height: 44, spread: 5 },
  tallFescue: { shade: 'dark', width: 7, height: 44, spread: 8 },
  fineFescue: { shade: 'green', width: 2, height: 40, spread: 10 },
  bentgrass: { shade: 'green', width: 2.5, height: 20, spread: 2 },
  bermuda: { shade: 'grey', width: 3.5, height: 26, spread: 12 },
  zoysia: { shade: 'green', width: 4, height: 28, spread: 0 },
  stAugustine: { shade: 'dark', width: 9, height: 36, spread: 6, isBlunt: true },
  centipede: { shade: 'lime', width: 6, height: 26, spread: 6, isBlunt: true },
  bahia: { shade: 'green', width: 6, height: 46, spread: 14 },
  buffalograss: { shade: 'grey', width: 2, height: 32, spread: 20 },
  kikuyu: { shade: 'lime', width: 7, height: 36, spread: 12 },
  seashorePaspalum: { shade: 'blue', width: 4, height: 28, spread: 6 },
  carpetgrass: { shade: 'green', width: 9, height: 26, spread: 10, isBlunt: true },
};
const HEIGHT_RATIOS = [0.8, 1, 0.7, 0.92, 0.76];

function createBladePaths({ width, height, spread, isBlunt }) {
  const bladeCount = Math.round(38 / width);

  return Array.from({ length: bladeCount }, (_, index) => {
    const offset = (index / (bladeCount - 1)) * 2 - 1;
    const x = 24 + offset * 17;
    const length = height * HEIGHT_RATIOS[index % HEIGHT_RATIOS.length];
    const lean = offset * spread;
    const tipWidth = isBlunt ? width * 0.8 : 0;
    const taper = (width - tipWidth) / 2;
    return [
      `M${x - width / 2} 49`,
      `q0 ${-length * 0.6} ${lean + taper} ${-length}`,
      `q${tipWidth / 2} ${-tipWidth} ${tipWidth} 0`,
      `Q${x + width / 2} ${49 - length * 0.6} ${x + width / 2} 49Z`,
    ].join('');
  });
}

/** A sketch of a grass's blade width, tip and colour. */
export function GrassSwatch({ grassId }) {
  const bladeStyle = BLADE_STYLES[grassId];
  const bladePaths = createBladePaths(bladeStyle);

  return (
    <Swatch backgroundColor={BACKGROUND_COLOR}>
      {SHADES[bladeStyle.shade].map((color, layerIndex) => (
        <Path
          key={color}
          d={bladePaths.filter((_, index) => index % 2 === layerIndex).join('')}
          fill={color}
        />
      ))}
    </Swatch>
  );
}
