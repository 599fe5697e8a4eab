import { StyleSheet } from 'react-native';

import { useTheme } from '../../styles/theme';
import { MIN_TARGET_SIZE, RADIUS } from '../../styles/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  surface: { background: 'surface', foreground: 'text' },
  primary: { background: 'primary', foreground: 'onPrimary' },
  plain: { foreground: 'secondaryText' },
};

/** A round button. `label` is what a screen reader announces. */
export function IconButton({ icon, label, variant = 'surface', style, ...props }) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
      {...props}
    >
      <Icon name={icon} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
