import { useEffect, useEffectEvent, useState } from 'react';

import { MAX_PLAN_PHOTO_COUNT } from '../../../domain/treatments/personalizedTasks';
import { useServices } from '../../../stores/AppContext';

/** The photos for a plan request. They are cache files, deleted on removal and on unmount. */
export function usePlanPhotos() {
  const { photoEditor, photoFiles } = useServices();
  const [photoUris, setPhotoUris] = useState([]);

  const deletePhotos = useEffectEvent(() =>
    photoUris.forEach((uri) => photoFiles.deleteTemporaryPhoto(uri)),
  );
  useEffect(() => () => deletePhotos(), []);

  async function addPhoto(pickedPhoto) {
    const { uri } = await photoEditor.preparePhoto(pickedPhoto);
    // The picked file still has its EXIF data, the GPS position included.
    await photoFiles.deleteTemporaryPhoto(pickedPhoto.uri);
    setPhotoUris((uris) => [...uris, uri].slice(0, MAX_PLAN_PHOTO_COUNT));
  }

  function removePhoto(removedIndex) {
    photoFiles.deleteTemporaryPhoto(photoUris[removedIndex]);
    setPhotoUris(photoUris.filter((_uri, index) => index !== removedIndex));
  }

  return { photoUris, addPhoto, removePhoto };
}
