import { KeyboardAvoidingView, View } from 'react-native';

import { createStylesHook } from '../../styles/theme';
import { SCREEN_MARGIN, SPACING } from '../../styles/tokens';
import { useBottomInset } from './insets';

/** The background of a screen, with a `footer` that stays above the keyboard and the tab bar. */
export function ScreenFrame({ footer, children }) {
  const styles = useStyles();
  const bottomInset = useBottomInset();

  return (
    // Android draws edge to edge, so the window does not shrink for the keyboard there either.
    <KeyboardAvoidingView behavior="padding" style={styles.frame}>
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
