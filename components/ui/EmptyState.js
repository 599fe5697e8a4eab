import { StyleSheet, View } from 'react-native';

import { getTintColor, useTheme } from '../../styles/theme';
import { RADIUS, SCANNER_COLORS, SPACING } from '../../styles/tokens';
import { Icon } from './Icon';
import { ScannerIllustration } from './illustrations/ScannerIllustration';
import { Text } from './Text';

/**
 * An empty or error state. It shows a scanner's `illustration`, or else `icon` in `tone`.
 * `children` are the buttons for the next step.
 */
export function EmptyState({ illustration, icon, tone = 'primary', title, message, children }) {
  const { colors } = useTheme();
  const backgroundColor = illustration ? SCANNER_COLORS[illustration] : getTintColor(colors, tone);

  return (
    <View style={styles.container}>
      <View style={[styles.circle, illustration && styles.largeCircle, { backgroundColor }]}>
        {illustration ? (
          <ScannerIllustration type={illustration} width={116} />
        ) : (
          <Icon name={icon} size={48} color={tone} />
        )}
      </View>
      <Text role="heading" variant="section" isCentered>
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="secondaryText" isCentered>
          {message}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    padding: SPACING.xl,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  circle: {
    width: 104,
    height: 104,
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  largeCircle: { width: 172, height: 172 },
  actions: { minWidth: 190, maxWidth: '100%', marginTop: SPACING.md, gap: SPACING.sm },
});
