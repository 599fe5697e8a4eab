import { Text, Touchable } from '../../components/ui';
import { createStylesHook } from '../../styles/theme';
import { SCREEN_MARGIN, SPACING } from '../../styles/tokens';

const LENGTH = 104;
// Narrower than the screen margin, so that it covers no control.
const THICKNESS = SCREEN_MARGIN - 1;

/** A tab on the edge of the screen. */
export function DevMarker({ label, onPress }) {
  const styles = useStyles();

  return (
    <Touchable aria-label="Dev menu" style={styles.marker} onPress={onPress}>
      <Text variant="micro" color="warning" isCentered numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  marker: {
    position: 'absolute',
    top: '44%',
    end: 0,
    width: THICKNESS,
    height: LENGTH,
    borderTopStartRadius: SPACING.sm,
    borderBottomStartRadius: SPACING.sm,
    backgroundColor: colors.warningTint,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  label: { minWidth: LENGTH, transform: [{ rotate: '-90deg' }] },
}));
