import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, useState } from 'react';
import { TextInput, View } from 'react-native';

import { createStylesHook, useTheme } from '../../styles/theme';
import { RADIUS, SPACING } from '../../styles/tokens';
import { IsInsideSheetContext } from './Sheet';
import { Text } from './Text';

/** A labelled input. `error` replaces `hint` under it, and `suffix` shows a unit. */
export function TextField({ label, hint, error, suffix, style, onFocus, onBlur, ...inputProps }) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // The sheet's own input moves the sheet above the keyboard.
  const Input = useContext(IsInsideSheetContext) ? BottomSheetTextInput : TextInput;

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[styles.field, style]}>
      <Text aria-hidden variant="captionStrong" color="secondaryText" style={styles.note}>
        {label}
      </Text>
      <View
        style={[styles.box, isFocused && styles.focusedBox, Boolean(error) && styles.invalidBox]}
      >
        <Input
          aria-label={label}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.secondaryText}
          selectionColor={colors.primary}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
          onFocus={handleFocus}
          onBlur={handleBlur}
          {...inputProps}
        />
        {Boolean(suffix) && <Text color="secondaryText">{suffix}</Text>}
      </View>
      {Boolean(error || hint) && (
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'danger' : 'secondaryText'}
          style={styles.note}
        >
          {error || hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, typography, isRightToLeft }) => ({
  field: { gap: 6 },
  note: { paddingHorizontal: SPACING.xs },
  box: {
    paddingHorizontal: 14,
    borderRadius: RADIUS.button,
    borderWidth: 1.5,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 49,
    paddingVertical: SPACING.md,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
    // Unlike Text, TextInput does not follow the layout direction.
    textAlign: isRightToLeft ? 'right' : 'left',
  },
  multilineInput: { minHeight: 96, textAlignVertical: 'top' },
}));
