import { DARK_COLORS, LIGHT_COLORS } from './colors';

const TONES = ['primary', 'info', 'warning', 'danger', 'premium', 'neutral'];
const BACKGROUNDS = ['background', 'surface', 'elevatedSurface', 'sheet'];

const COLOR_PAIRS = [
  ...['text', 'secondaryText', ...TONES].flatMap((color) =>
    BACKGROUNDS.map((background) => [color, background]),
  ),
  ...TONES.map((tone) => [tone, `${tone}Tint`]),
  ['onPrimary', 'primary'],
  ['onDarkSecondary', 'actionBar'],
];

// Relative luminance and contrast as WCAG 2 defines them.
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('keeps text at a contrast of 4.5 in the %s theme', (_theme, colors) => {
  const failingPairs = COLOR_PAIRS.filter(
    ([color, background]) => getContrast(colors[color], colors[background]) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});
