import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../styles/tokens';
import { useIsTextLarge } from './fontScale';
import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A row of a CardList. With `onPress` and no `trailing` element it ends in a chevron.
 * `children` go under the subtitle. `isTopAligned` suits a subtitle of several lines.
 */
export function ListRow({
  icon,
  tone,
  leading,
  title,
  subtitle,
  trailing,
  isTopAligned = false,
  onPress,
  children,
  ...props
}) {
  const isTextLarge = useIsTextLarge();
  const Container = onPress ? Touchable : View;

  return (
    <Container onPress={onPress} style={[styles.row, isTopAligned && styles.topAligned]} {...props}>
      {icon && !isTextLarge && <IconBadge icon={icon} tone={tone} />}
      {leading}
      <View style={styles.text}>
        <Text variant="row">{title}</Text>
        {Boolean(subtitle) && <Text color="secondaryText">{subtitle}</Text>}
        {children}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-right" color="secondaryText" />)}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    paddingVertical: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  topAligned: { alignItems: 'flex-start' },
  text: { flex: 1, gap: 1 },
});
