import { Text as NativeText } from 'react-native';

import { useTheme } from '../../styles/theme';
import { MAX_FONT_SCALE } from './fontScale';

// Large text is already legible, and would otherwise break inside words.
const MAX_FONT_SCALES_BY_VARIANT = { display: 1.3, title: 1.3, section: 1.6, micro: 1.2 };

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
