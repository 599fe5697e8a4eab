import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { getUploadSize } from '../../domain/photos';
import { FULL_CROP, getCropPixels } from '../../domain/scan/crop';

const JPEG_QUALITY = 0.8;

export function createPhotoEditor() {
  return {
    /**
     * Rotates, crops, then resizes a photo for upload. Resolves to `{ uri, width, height }` of an
     * upright JPEG in the cache. Encoding again drops the EXIF data, the GPS position included.
     *
     * `crop` is as in domain/scan/crop.js.
     */
    async preparePhoto(photo, { rotationDegrees = 0, crop = FULL_CROP } = {}) {
      const context = ImageManipulator.manipulate(photo.uri);
      const images = [];

      async function renderImage() {
        images.push(await context.renderAsync());
        return images.at(-1);
      }

      try {
        if (rotationDegrees !== 0) {
          context.rotate(rotationDegrees);
        }
        // The decoded image gives the size, with the EXIF orientation applied.
        const cropPixels = getCropPixels(crop, await renderImage());
        context.crop(cropPixels).resize(getUploadSize(cropPixels));
        const resizedImage = await renderImage();
        const { uri, width, height } = await resizedImage.saveAsync({
          format: SaveFormat.JPEG,
          compress: JPEG_QUALITY,
        });
        return { uri, width, height };
      } finally {
        [context, ...images].forEach((nativeObject) => nativeObject.release());
      }
    },
  };
}
