import { useWindowDimensions } from 'react-native';

export const MAX_FONT_SCALE = 2;
const LARGE_FONT_SCALE = 1.5;

/** The scale of body text, for sizes that grow with it. The system's own reaches 3.6 on iOS. */
export function useFontScale() {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

/** Whether text is so large that decoration beside it should give up its width. */
export function useIsTextLarge() {
  return useFontScale() >= LARGE_FONT_SCALE;
}
