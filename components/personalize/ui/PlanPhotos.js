import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_PLAN_PHOTO_COUNT } from '../../../domain/treatments/personalizedTasks';
import { createStylesHook } from '../../../styles/theme';
import { RADIUS, SPACING } from '../../../styles/tokens';
import { useFormatters } from '../../common/hooks/useFormatters';
import { PhotoSourceSheet } from '../../common/ui/PhotoSourceSheet';
import { Icon, IconButton, Text, Touchable } from '../../ui';

export function PlanPhotos({ photoUris, onAddPhoto, onRemovePhoto }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const [isChoosingSource, setIsChoosingSource] = useState(false);

  return (
    <View style={styles.field}>
      <Text variant="captionStrong" color="secondaryText" style={styles.label}>
        {t('personalize.photos', { max: formatNumber(MAX_PLAN_PHOTO_COUNT) })}
      </Text>
      <View style={styles.tiles}>
        {photoUris.map((uri, index) => (
          <View key={index} style={styles.tile}>
            <Image source={{ uri }} cachePolicy="memory" style={styles.photo} />
            <IconButton
              icon="close"
              label={t('personalize.removePhoto', { number: formatNumber(index + 1) })}
              style={styles.remove}
              onPress={() => onRemovePhoto(index)}
            />
          </View>
        ))}
        {photoUris.length < MAX_PLAN_PHOTO_COUNT && (
          <Touchable
            aria-label={t('personalize.addPhoto')}
            style={[styles.tile, styles.addTile]}
            onPress={() => setIsChoosingSource(true)}
          >
            <Icon name="camera-plus-outline" size={30} color="primary" />
          </Touchable>
        )}
      </View>
      {isChoosingSource && (
        <PhotoSourceSheet
          title={t('personalize.addPhoto')}
          onPicked={onAddPhoto}
          onClose={() => setIsChoosingSource(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: { gap: 6 },
  label: { paddingHorizontal: SPACING.xs },
  tiles: { flexDirection: 'row', columnGap: '2%' },
  tile: { width: '32%', aspectRatio: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
  addTile: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.primaryTint },
  photo: { flex: 1 },
  remove: { position: 'absolute', top: SPACING.xs, end: SPACING.xs },
}));
