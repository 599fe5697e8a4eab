import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../../stores/AppContext';
import { createStylesHook } from '../../../styles/theme';
import { Icon } from '../../ui';

/** A stored photo that fills `style`'s size, or an icon if its file is missing. */
export function StoredPhoto({ fileName, label, contentFit = 'cover', style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { photoFiles } = useServices();
  const [missingFileName, setMissingFileName] = useState(null);

  if (missingFileName === fileName) {
    return (
      <View accessible role="img" aria-label={t('photos.missing')} style={[styles.frame, style]}>
        <Icon name="image-off-outline" size={28} color="secondaryText" />
      </View>
    );
  }
  return (
    <View style={[styles.frame, style]}>
      <Image
        accessible={Boolean(label)}
        accessibilityLabel={label}
        // A disk cache would keep a copy after the photo is deleted.
        cachePolicy="memory"
        contentFit={contentFit}
        recyclingKey={fileName}
        source={{ uri: photoFiles.getPhotoUri(fileName) }}
        style={StyleSheet.absoluteFill}
        onError={() => setMissingFileName(fileName)}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.neutralTint,
  },
}));
