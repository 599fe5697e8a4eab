import { useState } from 'react';

import { isPhotoTooSmall } from '../../../domain/photos';
import { FULL_CROP, getCropPixels, getRotatedSize, rotateCrop } from '../../../domain/scan/crop';

const UNEDITED = { rotationDegrees: 0, crop: FULL_CROP };

/** Holds `edits`, the `{ rotationDegrees, crop }` that the user has chosen for `photo`. */
export function useCrop(photo) {
  const [edits, setEdits] = useState(UNEDITED);
  const cropPixels = getCropPixels(edits.crop, getRotatedSize(photo, edits.rotationDegrees));

  return {
    edits,
    cropPixels,
    isEdited: edits !== UNEDITED,
    isTooSmall: isPhotoTooSmall(cropPixels),
    setCrop: (crop) => setEdits(({ rotationDegrees }) => ({ rotationDegrees, crop })),
    rotatePhoto: () =>
      setEdits(({ rotationDegrees, crop }) => ({
        rotationDegrees: (rotationDegrees + 90) % 360,
        crop: rotateCrop(crop),
      })),
    resetEdits: () => setEdits(UNEDITED),
  };
}
