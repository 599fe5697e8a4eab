import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '../../styles/theme';
import { FLOATING_SHADOW, RADIUS, SCREEN_MARGIN, SPACING } from '../../styles/tokens';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** `tone` is `primary` for success and `danger` for failure. */
export function Toast({ message, tone = 'primary', actionLabel, onAction }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  useAnnouncement(message);

  return (
    <Animated.View
      entering={FadeInUp}
      exiting={FadeOutUp}
      style={[styles.toast, { top: top + SPACING.xs }]}
    >
      <Icon name={tone === 'danger' ? 'alert-circle' : 'check-circle'} color={tone} />
      <Text role="status" variant="bodyStrong" style={styles.message}>
        {message}
      </Text>
      {Boolean(actionLabel) && <Button variant="text" label={actionLabel} onPress={onAction} />}
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  toast: {
    position: 'absolute',
    start: SCREEN_MARGIN,
    end: SCREEN_MARGIN,
    minHeight: 56,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.elevatedSurface,
    boxShadow: FLOATING_SHADOW,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    // Touches outside the action reach the header underneath.
    pointerEvents: 'box-none',
  },
  message: { flex: 1, pointerEvents: 'none' },
}));
