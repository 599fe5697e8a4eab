import { StyleSheet, View } from 'react-native';

import { getTintColor, useTheme } from '../../styles/theme';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../styles/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

/**
 * A tinted notice, with an optional second paragraph (`detail`) and action. `isAnnounced` is for
 * the outcome of something that the user has just done.
 */
export function Banner({
  message,
  detail,
  icon = 'information-outline',
  tone = 'info',
  isAnnounced = false,
  actionLabel,
  onAction,
  style,
}) {
  const { colors } = useTheme();
  useAnnouncement(isAnnounced && message);

  return (
    <View style={[styles.banner, { backgroundColor: getTintColor(colors, tone) }, style]}>
      <Icon name={icon} size={20} color={tone} />
      <View style={styles.content}>
        <Text role="alert" variant="bodyStrong" color={tone}>
          {message}
        </Text>
        {Boolean(detail) && (
          <Text variant="caption" color={tone}>
            {detail}
          </Text>
        )}
        {Boolean(actionLabel) && (
          <Touchable onPress={onAction} style={styles.action}>
            <Text variant="bodyStrong" color={tone} style={styles.actionLabel}>
              {actionLabel}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    padding: SPACING.md,
    borderRadius: RADIUS.button,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
  },
  content: { flex: 1, gap: SPACING.xs },
  action: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    marginVertical: -SPACING.sm,
    alignSelf: 'flex-start',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
