import { StyleSheet, View } from 'react-native';

import { getTintColor, useTheme } from '../../styles/theme';
import { RADIUS, SPACING } from '../../styles/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

/** A small tinted label that is not interactive. */
export function Tag({ label, icon, tone = 'primary', style }) {
  const { colors } = useTheme();

  return (
    <View style={[styles.tag, { backgroundColor: getTintColor(colors, tone) }, style]}>
      {icon && <Icon name={icon} size={15} color={tone} />}
      <Text variant="captionStrong" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  label: { flexShrink: 1 },
});
