import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../../styles/tokens';
import { useScanTitle } from '../../scan/hooks/useScanTitle';
import { IconBadge, IconButton, Text } from '../../ui';

export function AttachmentPreview({ photoUri, scan, onRemove }) {
  const { t } = useTranslation();
  const getScanTitle = useScanTitle();

  return (
    <View style={styles.row}>
      {photoUri === null ? (
        <IconBadge icon="line-scan" />
      ) : (
        <Image cachePolicy="memory" source={{ uri: photoUri }} style={styles.photo} />
      )}
      <Text variant="bodyStrong" numberOfLines={2} style={styles.title}>
        {scan ? t('assistant.attachedScan', { title: getScanTitle(scan) }) : t('assistant.photo')}
      </Text>
      <IconButton
        variant="plain"
        icon="close"
        label={t('assistant.removeAttachment')}
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingStart: SPACING.sm,
    paddingTop: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  photo: { width: 52, height: 52, borderRadius: RADIUS.button },
  title: { flex: 1 },
});
