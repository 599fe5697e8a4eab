import { useState } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../../styles/theme';
import { RADIUS, SPACING } from '../../styles/tokens';
import { ErrorText } from './ErrorText';
import { Text } from './Text';
import { TextInput } from './TextInput';

/** A labelled input. `error` replaces `hint` under it, and `suffix` shows a unit. */
export function TextField({ label, hint, error, suffix, style, ...inputProps }) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.field, style]}>
      <Text aria-hidden variant="captionStrong" color="secondaryText" style={styles.note}>
        {label}
      </Text>
      <View
        style={[styles.box, isFocused && styles.focusedBox, Boolean(error) && styles.invalidBox]}
      >
        <TextInput
          aria-label={label}
          style={inputProps.multiline ? styles.multilineInput : styles.input}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...inputProps}
        />
        {Boolean(suffix) && <Text color="secondaryText">{suffix}</Text>}
      </View>
      {Boolean(error) && <ErrorText message={error} style={styles.note} />}
      {!error && Boolean(hint) && (
        <Text variant="caption" color="secondaryText" style={styles.note}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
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
  input: { minHeight: 49 },
  multilineInput: { minHeight: 96, textAlignVertical: 'top' },
}));
