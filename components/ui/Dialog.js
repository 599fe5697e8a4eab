import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '../../styles/theme';
import { RADIUS, SPACING } from '../../styles/tokens';
import { Button } from './Button';
import { DoubleTapGuard } from './DoubleTapGuard';
import { Text } from './Text';

/** Calls `onClose` with the chosen action's id, or with null on Cancel. */
export function Dialog({ title, message, actions, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={() => onClose(null)}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.container}>
        <View
          role="alertdialog"
          aria-label={title}
          style={[styles.dialog, { marginTop: top, marginBottom: bottom }]}
          onAccessibilityEscape={() => onClose(null)}
        >
          <Text role="heading" variant="section" isCentered>
            {title}
          </Text>
          {Boolean(message) && (
            <Text color="secondaryText" isCentered>
              {message}
            </Text>
          )}
          <View style={styles.actions}>
            {actions.map(({ id, label, variant }) => (
              <Button key={id} label={label} variant={variant} onPress={() => onClose(id)} />
            ))}
            <Button variant="text" label={t('common.cancel')} onPress={() => onClose(null)} />
          </View>
        </View>
      </ScrollView>
      <DoubleTapGuard />
    </Modal>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  container: { flexGrow: 1, padding: SPACING.xl, alignItems: 'center', justifyContent: 'center' },
  dialog: {
    width: '100%',
    maxWidth: 360,
    padding: SPACING.xl,
    paddingBottom: SPACING.md,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    gap: SPACING.sm,
  },
  actions: { marginTop: SPACING.md, gap: SPACING.sm },
}));
