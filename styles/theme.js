import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS } from './colors';
import { createTypography } from './typography';

export function createTheme({ isDark, needsSystemFont = false, isRightToLeft = false }) {
  return {
    isDark,
    isRightToLeft,
    colors: isDark ? DARK_COLORS : LIGHT_COLORS,
    typography: createTypography(needsSystemFont),
  };
}

export const ThemeContext = createContext(null);

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook for the styles that `getStyles(theme)` describes, created once for each theme. */
export function createStylesHook(getStyles) {
  const stylesByTheme = new WeakMap();

  return function useStyles() {
    const theme = useTheme();
    if (!stylesByTheme.has(theme)) {
      stylesByTheme.set(theme, StyleSheet.create(getStyles(theme)));
    }
    return stylesByTheme.get(theme);
  };
}

/** `tone` is `primary`, `info`, `warning`, `danger`, `premium` or `neutral`. */
export function getTintColor(colors, tone) {
  return colors[`${tone}Tint`];
}
