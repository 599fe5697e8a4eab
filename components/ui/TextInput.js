import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, useState } from 'react';
import { TextInput as NativeTextInput, Platform } from 'react-native';

import { createStylesHook, useTheme } from '../../styles/theme';
import { SPACING } from '../../styles/tokens';
import { MAX_FONT_SCALE } from './fontScale';
import { IsInsideSheetContext } from './Sheet';

/** A controlled input in the theme's type and colours, without a label or a border. */
export function TextInput({ value, style, onChangeText, ...props }) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  // The sheet's own input moves the sheet above the keyboard.
  const Input = useContext(IsInsideSheetContext) ? BottomSheetTextInput : NativeTextInput;

  // `value` passes through a sheet's portal one render late. React Native would restore the former
  // text in that render, which moves the cursor and ends an input method's composition.
  const [typed, setTyped] = useState(null);
  if (typed && typed.replacedValue !== value) {
    setTyped(null);
  }

  function handleChangeText(text) {
    setTyped({ text, replacedValue: value });
    onChangeText(text);
  }

  return (
    <Input
      cursorColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.secondaryText}
      // Android paints this colour opaque behind the text; iOS derives a pale highlight from it.
      selectionColor={Platform.OS === 'android' ? colors.primaryTint : colors.primary}
      selectionHandleColor={colors.primary}
      style={[styles.input, style]}
      value={typed?.text ?? value}
      onChangeText={handleChangeText}
      {...props}
    />
  );
}

const useStyles = createStylesHook(({ colors, typography, isRightToLeft }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: SPACING.md,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
    // Unlike Text, TextInput does not follow the layout direction.
    textAlign: isRightToLeft ? 'right' : 'left',
  },
}));
