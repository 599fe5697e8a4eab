import { createStylesHook } from '../../styles/theme';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../styles/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** One choice of several. `role` is `radio` or `tab`. */
export function Chip({ label, icon, isSelected, role = 'radio', style, ...props }) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  const selectionState =
    role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected };

  return (
    <Touchable
      role={role}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...selectionState}
      {...props}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="bodyStrong" color={color} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  chip: {
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  selected: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
