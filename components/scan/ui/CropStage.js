import { Image } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';

import { fitBox, getRotatedSize } from '../../../domain/scan/crop';
import { createStylesHook } from '../../../styles/theme';
import { RADIUS, SPACING } from '../../../styles/tokens';
import { CropOverlay } from './CropOverlay';

// Keeps the corner handles inside the stage, where Android delivers their touches.
const STAGE_PADDING = SPACING.xl;

/** The photo, rotated and fitted to the space that is left, under its crop frame. */
export function CropStage({ photo, rotationDegrees, ...overlayProps }) {
  const styles = useStyles();
  const [stageSize, setStageSize] = useState(null);
  const photoBox =
    stageSize && fitBox(getRotatedSize(photo, rotationDegrees), stageSize, STAGE_PADDING);

  return (
    <View
      testID="crop-stage"
      style={styles.stage}
      onLayout={({ nativeEvent }) => setStageSize(nativeEvent.layout)}
    >
      {photoBox && (
        <>
          <Image
            // A disk cache would keep a copy after the photo is deleted.
            cachePolicy="memory"
            source={{ uri: photo.uri }}
            style={[
              styles.photo,
              getRotatedSize(photoBox, rotationDegrees),
              { transform: [{ rotate: `${rotationDegrees}deg` }] },
            ]}
          />
          <CropOverlay stageSize={stageSize} photoBox={photoBox} {...overlayProps} />
        </>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  stage: {
    flex: 1,
    minHeight: 200,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.photoBackground,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  photo: { position: 'absolute' },
}));
