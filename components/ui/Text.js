import { Text as NativeText, useWindowDimensions } from 'react-native';

import { useTheme } from '../../styles/theme';

export const MAX_FONT_SCALE = 2;
// Large text is already legible, and would otherwise break inside words.
const MAX_FONT_SCALES_BY_VARIANT = { display: 1.3, title: 1.3, section: 1.6, micro: 1.2 };

/** The scale of body text, for sizes that grow with it. The system's own reaches 3.6 on iOS. */
export function useFontScale() {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

/** `variant` names a text style in styles/typography.js, and `color` a theme colour. */
export function Text({ variant = 'body', color = 'text', isCentered = false, style, ...props }) {
  const { colors, typography, isRightToLeft } = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES_BY_VARIANT[variant] ?? MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color], writingDirection: isRightToLeft ? 'rtl' : 'ltr' },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
