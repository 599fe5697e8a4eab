import { StyleSheet, View } from 'react-native';

import { getTintColor, useTheme } from '../../styles/theme';
import { RADIUS } from '../../styles/tokens';
import { Icon } from './Icon';

export function IconBadge({ icon, tone = 'primary' }) {
  const { colors } = useTheme();

  return (
    <View style={[styles.badge, { backgroundColor: getTintColor(colors, tone) }]}>
      <Icon name={icon} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 40,
    height: 40,
    borderRadius: RADIUS.badge,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
