import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';

export const FONTS = { Inter_400Regular, Inter_600SemiBold, Inter_800ExtraBold };

const FONT_FAMILIES = {
  400: 'Inter_400Regular',
  600: 'Inter_600SemiBold',
  800: 'Inter_800ExtraBold',
};

const TEXT_VARIANTS = {
  display: { fontSize: 36, lineHeight: 42, weight: 800, letterSpacing: -1 },
  title: { fontSize: 28, lineHeight: 34, weight: 800, letterSpacing: -0.7 },
  section: { fontSize: 20, lineHeight: 26, weight: 800, letterSpacing: -0.4 },
  row: { fontSize: 16, lineHeight: 22, weight: 600, letterSpacing: -0.2 },
  body: { fontSize: 15, lineHeight: 21, weight: 400, letterSpacing: -0.1 },
  bodyItalic: { fontSize: 15, lineHeight: 21, weight: 400, letterSpacing: 0, isItalic: true },
  bodyStrong: { fontSize: 15, lineHeight: 21, weight: 600, letterSpacing: -0.1 },
  caption: { fontSize: 13, lineHeight: 18, weight: 400, letterSpacing: 0 },
  captionStrong: { fontSize: 13, lineHeight: 18, weight: 600, letterSpacing: 0 },
  micro: { fontSize: 11, lineHeight: 14, weight: 600, letterSpacing: -0.1 },
};

// Thai, Devanagari and Arabic marks extend beyond Latin line heights.
const SYSTEM_FONT_LINE_HEIGHT_RATIO = 1.45;

function createTextStyle({ weight, isItalic, ...metrics }, needsSystemFont) {
  // Inter's italic is not bundled, and iOS does not slant a font that has none.
  if (isItalic) {
    return { ...metrics, fontStyle: 'italic' };
  }
  if (!needsSystemFont) {
    return { ...metrics, fontFamily: FONT_FAMILIES[weight] };
  }
  // Letter spacing would break the joins of cursive scripts.
  const { fontSize } = metrics;
  const lineHeight = Math.round(fontSize * SYSTEM_FONT_LINE_HEIGHT_RATIO);
  return { fontSize, lineHeight, fontWeight: String(weight) };
}

export function createTypography(needsSystemFont) {
  return Object.fromEntries(
    Object.entries(TEXT_VARIANTS).map(([name, variant]) => [
      name,
      createTextStyle(variant, needsSystemFont),
    ]),
  );
}
