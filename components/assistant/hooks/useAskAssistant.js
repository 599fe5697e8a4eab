import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';

import { useServices } from '../../../stores/AppContext';

/**
 * Returns a function that opens the assistant with a scan attached. The attachment is a copy of the
 * result and the photo, so it outlasts the scan being discarded or deleted.
 */
export function useAskAssistant() {
  const navigation = useNavigation();
  const { photoEditor, photoFiles } = useServices();
  const isCopyingRef = useRef(false);

  // The result is worth asking about even if its photo file is missing.
  const copyPhoto = (fileName) =>
    photoEditor.preparePhoto({ uri: photoFiles.getPhotoUri(fileName) }).then(
      (photo) => photo.uri,
      () => null,
    );

  return async function askAssistant({ type, result, imageFileName }) {
    if (isCopyingRef.current) {
      return;
    }
    isCopyingRef.current = true;
    const photoUri = imageFileName === null ? null : await copyPhoto(imageFileName);
    isCopyingRef.current = false;
    const params = { attachment: { scan: { type, result }, photoUri } };
    navigation.navigate('Main', { screen: 'Assistant', params }, { pop: true });
  };
}
