import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../styles/tokens';
import { Button } from './Button';
import { Text } from './Text';

/** A section title, with an optional link such as "See all". */
export function SectionHeader({ title, actionLabel, onAction }) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="section" style={styles.title}>
        {title}
      </Text>
      {Boolean(actionLabel) && (
        <Button variant="text" label={actionLabel} onPress={onAction} style={styles.action} />
      )}
    </View>
  );
}

/** The small uppercase label above a card. */
export function SectionLabel({ label }) {
  return (
    <Text role="heading" variant="captionStrong" color="secondaryText" style={styles.label}>
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  header: {
    marginTop: SPACING.sm,
    paddingStart: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  title: { flex: 1 },
  action: { maxWidth: '50%', marginVertical: -SPACING.sm },
  label: {
    marginTop: SPACING.sm,
    marginBottom: -SPACING.xs,
    paddingHorizontal: SPACING.xs,
    textTransform: 'uppercase',
  },
});
