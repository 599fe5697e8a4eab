import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SCANNER_COLORS, SPACING } from '../../../styles/tokens';
import { PhotoSourceButtons } from '../../shared/ui/PhotoSourceButtons';
import { Icon, ScannerIllustration, Sheet, Text } from '../../ui';

/** Says what to photograph for this scanner, and offers the camera and the library. */
export function PhotoSourceSheet({ type, onPicked, onClose }) {
  const { t } = useTranslation();

  return (
    <Sheet title={t(`scan.types.${type}`)} onClose={onClose}>
      <View style={[styles.tip, { backgroundColor: SCANNER_COLORS[type] }]}>
        <ScannerIllustration type={type} width={84} />
        <Text variant="bodyStrong" color="onDark" style={styles.text}>
          {t(`scan.tips.${type}`)}
        </Text>
      </View>
      <View style={styles.privacy}>
        <Icon name="lock-outline" size={18} color="secondaryText" />
        <Text variant="caption" color="secondaryText" style={styles.text}>
          {t('scan.privacy')}
        </Text>
      </View>
      <PhotoSourceButtons onPicked={onPicked} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tip: {
    padding: SPACING.lg,
    borderRadius: RADIUS.tile,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  privacy: { paddingHorizontal: SPACING.xs, flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 },
});
