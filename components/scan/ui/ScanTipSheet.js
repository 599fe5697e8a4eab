import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SCANNER_COLORS, SPACING } from '../../../styles/tokens';
import { PhotoSourceSheet } from '../../common/ui/PhotoSourceSheet';
import { Icon, ScannerIllustration, Text, useIsTextLarge } from '../../ui';

/** Says what to photograph for this scanner, and offers the camera and the library. */
export function ScanTipSheet({ type, onPicked, onClose }) {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();

  return (
    <PhotoSourceSheet title={t(`scan.types.${type}`)} onPicked={onPicked} onClose={onClose}>
      <View style={[styles.tip, { backgroundColor: SCANNER_COLORS[type] }]}>
        {!isTextLarge && <ScannerIllustration type={type} width={84} />}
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
    </PhotoSourceSheet>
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
