import { useRef, useState } from 'react';

import { isPhotoTooSmall } from '../../../domain/photos';
import { useServices } from '../../../stores/AppContext';

/**
 * Opens the camera or the library and calls `onPicked({ uri, width, height })`, which may be
 * asynchronous. `problem` is `cameraDenied`, `tooSmall`, `pickFailed` or null. `pendingSource`
 * stays set while the photo is downloaded from the cloud library or processed.
 */
export function usePhotoPicker(onPicked) {
  const { device, photoFiles, photoPicker } = useServices();
  const [problem, setProblem] = useState(null);
  const [pendingSource, setPendingSource] = useState(null);
  const isPickingRef = useRef(false);

  async function pickAndGetProblem(source) {
    const { status, photo } = await photoPicker.pickPhoto(source);
    if (status === 'denied') return 'cameraDenied';
    if (status === 'cancelled') return null;
    if (isPhotoTooSmall(photo)) {
      await photoFiles.deleteTemporaryPhoto(photo.uri);
      return 'tooSmall';
    }
    await onPicked(photo);
    return null;
  }

  async function pickPhoto(source) {
    if (isPickingRef.current) {
      return;
    }
    isPickingRef.current = true;
    setProblem(null);
    setPendingSource(source);
    setProblem(await pickAndGetProblem(source).catch(() => 'pickFailed'));
    setPendingSource(null);
    isPickingRef.current = false;
  }

  // The permission may have been granted by the time that the user returns.
  function openSettings() {
    setProblem(null);
    device.openSystemSettings();
  }

  return { pickPhoto, pendingSource, problem, openSettings };
}
