import { useEffect, useEffectEvent, useRef } from 'react';

import { useServices } from '../../../stores/AppContext';

// Lets the screen's transition, or a run of quick edits, finish first.
const PREPARE_DELAY_MS = 400;

/**
 * Prepares the upload while the user looks at the crop. Returns `getPreparedUri()`, which resolves
 * to its URI, or to null if the photo cannot be edited. The file is deleted when `edits` change and
 * on unmount.
 */
export function usePreparedPhoto(photo, edits) {
  const { photoEditor, photoFiles } = useServices();
  const uriPromiseRef = useRef(null);

  function getPreparedUri() {
    const uriPromise =
      uriPromiseRef.current ??
      photoEditor.preparePhoto(photo, edits).then(
        ({ uri }) => uri,
        () => {
          // A failure may be temporary, such as a full disk, so Retry starts again.
          if (uriPromiseRef.current === uriPromise) {
            uriPromiseRef.current = null;
          }
          return null;
        },
      );
    uriPromiseRef.current = uriPromise;
    return uriPromise;
  }

  const startPreparation = useEffectEvent(getPreparedUri);

  useEffect(() => {
    const timeoutId = setTimeout(() => startPreparation(), PREPARE_DELAY_MS);
    return () => {
      clearTimeout(timeoutId);
      uriPromiseRef.current?.then((uri) => uri && photoFiles.deleteTemporaryPhoto(uri));
      uriPromiseRef.current = null;
    };
  }, [photoFiles, photo, edits]);

  return getPreparedUri;
}
