import { useState } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { createStylesHook } from '../../styles/theme';
import { SCREEN_MARGIN, SPACING } from '../../styles/tokens';
import { useBottomInset } from './insets';

/** The background of a screen, with a `footer` that stays above the keyboard and the tab bar. */
export function ScreenFrame({ footer, children }) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const { height: windowHeight } = useSafeAreaFrame();
  const [height, setHeight] = useState(windowHeight);

  return (
    // Android draws edge to edge, so the window does not shrink for the keyboard there either.
    <KeyboardAvoidingView
      behavior="padding"
      // A storage notice moves the screen down from the top of the window.
      keyboardVerticalOffset={windowHeight - height}
      style={styles.frame}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {children}
      {footer && (
        <View style={[styles.footer, { paddingBottom: bottomInset + SPACING.md }]}>{footer}</View>
      )}
    </KeyboardAvoidingView>
  );
}

/** The style of a screen's scrolling content. Without a footer, it clears the bottom inset itself. */
export function useScreenContentStyle({ hasFooter = false } = {}) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  return [styles.content, { paddingBottom: SPACING.lg + (hasFooter ? 0 : bottomInset) }];
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.xs,
    gap: SPACING.md,
  },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.md, gap: SPACING.sm },
}));
