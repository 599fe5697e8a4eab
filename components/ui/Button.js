import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '../../styles/theme';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../styles/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'primaryTint', foreground: 'primary' },
  danger: { background: 'dangerTint', foreground: 'danger' },
  text: { foreground: 'primary' },
};

export function Button({
  label,
  icon,
  variant = 'primary',
  isLoading = false,
  disabled = false,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        background && [styles.filled, { backgroundColor: colors[background] }],
        style,
      ]}
      {...props}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={foreground} />}
      <Text variant="row" color={foreground} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  filled: {
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  label: { flexShrink: 1 },
});
