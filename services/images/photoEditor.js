import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { getUploadSize } from '../../domain/photos';

const JPEG_QUALITY = 0.8;

export function createPhotoEditor() {
  return {
    /**
     * Rotates, crops, then resizes a photo for upload. Resolves to `{ uri, width, height }` of an
     * upright JPEG. Encoding again drops the EXIF data, the GPS position included.
     *
     * `crop` is `{ originX, originY, width, height }` in pixels of the rotated photo.
     */
    async preparePhoto(photo, { rotationDegrees = 0, crop } = {}) {
      const context = ImageManipulator.manipulate(photo.uri);
      if (rotationDegrees !== 0) {
        context.rotate(rotationDegrees);
      }
      if (crop) {
        context.crop(crop);
      }
      const croppedImage = await context.renderAsync();
      const resizedImage = await context.resize(getUploadSize(croppedImage)).renderAsync();
      const { uri, width, height } = await resizedImage.saveAsync({
        format: SaveFormat.JPEG,
        compress: JPEG_QUALITY,
      });
      [context, croppedImage, resizedImage].forEach((nativeObject) => nativeObject.release());
      return { uri, width, height };
    },
  };
}
